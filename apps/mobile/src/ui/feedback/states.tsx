import { NetworkError } from '@storytelling/client';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { defineMessages, sharedMessages, useDescribeError, useMessages } from '../../i18n';
import { Button } from '../controls/button';
import { Card } from '../layout/card';
import { Column } from '../layout/flex';
import { Text } from '../text';
import { createStyles, radii, spacing, useTheme } from '../theme';
import { Illustration, type IllustrationName } from './illustration';

const messages = defineMessages('states', {
  en: { offlineTitle: 'No connection', errorTitle: "That didn't work" },
  es: { offlineTitle: 'Sin conexión', errorTitle: 'No funcionó' },
});

/** Gives a title the size of body text at 200%, which keeps the button under it on screen. */
const MAX_NARROW_TITLE_SCALE = 1.65;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  /** What to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const messageText = message !== undefined && (
    <Text color="textMuted" align="center">
      {message}
    </Text>
  );
  // In a narrow window the message fills the screen, so the buttons precede it.
  const isMessageLast = isNarrow && Boolean(children);
  return (
    <Column justify="center" style={styles.emptyState}>
      {!isMessageLast && <Illustration name={illustration} />}
      <Column gap="sm">
        <Text
          variant="title"
          align="center"
          headingLevel={2}
          maxScale={isNarrow ? MAX_NARROW_TITLE_SCALE : undefined}
        >
          {title}
        </Text>
        {!isMessageLast && messageText}
      </Column>
      {children ? (
        <Column gap="md" style={styles.actions}>
          {children}
        </Column>
      ) : null}
      {isMessageLast && messageText}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const describeError = useDescribeError();
  return (
    <EmptyState
      illustration="cloud"
      title={t(error instanceof NetworkError ? 'offlineTitle' : 'errorTitle')}
      message={describeError(error)}
    >
      <Button label={tShared('retry')} icon={RotateCw} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

export function Skeleton({ width = '100%', height }: { width?: DimensionValue; height: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii.image, backgroundColor: colors.surfaceMuted }}
    />
  );
}

/** Skeleton cards in the place of a list that is loading. */
export function LoadingState({ cardCount = 3 }: { cardCount?: number }) {
  const t = useMessages(sharedMessages);
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: cardCount }, (_value, index) => (
        <Card key={index}>
          <Skeleton width="55%" height={22} />
          <Skeleton width="35%" height={16} />
          <Skeleton height={64} />
        </Card>
      ))}
    </Column>
  );
}

/** Stands in a `ListGroup` for the rows that are loading. */
export function LoadingRow() {
  const t = useMessages(sharedMessages);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={{ padding: spacing.lg }}
    >
      <Skeleton width="55%" height={18} />
      <Skeleton width="35%" height={14} />
    </Column>
  );
}

const useStyles = createStyles(({ isCompact, textScale }) => ({
  emptyState: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400 * textScale,
    marginHorizontal: 'auto',
    paddingHorizontal: isCompact ? spacing.xs : spacing.lg,
    paddingVertical: isCompact ? spacing.sm : spacing.xl,
  },
  actions: { paddingTop: spacing.sm },
}));
