import type { ReactNode } from 'react';
import {
  Column,
  Illustration,
  MAX_PINNED_TEXT_SCALE,
  Screen,
  spacing,
  Text,
  useLiveRegion,
  useTheme,
  type IllustrationName,
} from '../../ui';

interface StatusScreenProps {
  illustration: IllustrationName | null;
  title: string;
  message: string;
  children: ReactNode;
}

export function StatusScreen({ illustration, title, message, children }: StatusScreenProps) {
  const hasLargeText = useTheme().textScale > MAX_PINNED_TEXT_SCALE;
  const liveRegionProps = useLiveRegion(`${title} ${message}`);
  return (
    <Screen title={title} header="none">
      <Column gap="xl" justify="center" style={{ flexGrow: 1, paddingTop: spacing.xl }}>
        {illustration && (
          <Illustration name={illustration} width={hasLargeText ? 140 : undefined} />
        )}
        <Column gap="sm" {...liveRegionProps}>
          <Text variant={hasLargeText ? 'title' : 'display'} align="center" headingLevel={1}>
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
        </Column>
        {children}
      </Column>
    </Screen>
  );
}
