import { ApiError, NetworkError } from '@storytelling/client';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { sharedMessages, useDescribeError, useMessages } from '../../i18n';
import {
  Banner,
  Button,
  Column,
  FieldError,
  Illustration,
  Screen,
  Text,
  useTheme,
  type IllustrationName,
} from '../../ui';
import { messages } from './messages';

/** Below this window height, divided by the text scale, the full-size layout would push the button out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 700;

interface SignInStepProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  field: ReactNode;
  submitLabel: string;
  submit: { run: () => void; isPending: boolean };
  /** A failure that `field` does not show, or null. */
  error: unknown;
  /** Secondary buttons. */
  children?: ReactNode;
}

export function SignInStep({
  illustration,
  title,
  message,
  field,
  submitLabel,
  submit,
  error,
  children,
}: SignInStepProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const describeError = useDescribeError();
  const { isNarrow, textScale } = useTheme();
  const isWindowShort = useWindowDimensions().height / textScale < MIN_FULL_LAYOUT_HEIGHT;
  const isUnreachable =
    error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
  return (
    <Screen title={t('signIn')} header="none" width="form">
      <Column gap={isWindowShort ? 'lg' : 'xl'} justify="center" style={{ flexGrow: 1 }}>
        {!isNarrow && <Illustration name={illustration} width={isWindowShort ? 140 : 260} />}
        <Column gap="sm">
          <Text variant="captionStrong" color="accent" align="center">
            {tShared('appName')}
          </Text>
          <Text variant="display" align="center" headingLevel={1}>
            {title}
          </Text>
          <Text variant={isNarrow ? 'caption' : 'body'} color="textMuted" align="center">
            {message}
          </Text>
        </Column>
        {field}
        <Column gap="md">
          {isUnreachable ? (
            <Banner tone="danger" icon={CloudOff} message={t('unreachable')} />
          ) : (
            error !== null && <FieldError message={describeError(error)} />
          )}
          {error instanceof NetworkError && (
            <Text variant="caption" color="textMuted">
              {t('checkConnection')}
            </Text>
          )}
          <Button
            label={isUnreachable ? tShared('retry') : submitLabel}
            isBusy={submit.isPending}
            onPress={submit.run}
          />
          {children}
        </Column>
      </Column>
    </Screen>
  );
}
