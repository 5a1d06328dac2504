import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';
import { defineMessages, useMessages } from '../../i18n';
import { useAccount } from '../../shell';
import { Button, FieldError, Icon, Row, Text, useLiveRegion, useTheme } from '../../ui';

const messages = defineMessages('connection', {
  en: { connectionRequired: "You can do this when you're back online." },
  es: { connectionRequired: 'Podrás hacerlo cuando vuelvas a tener conexión.' },
});

export function useIsOnline(): boolean {
  return useStore(useAccount().syncStatus, (status) => status.isOnline);
}

/** Explains, while the server is unreachable, why the controls beside it are disabled. */
export function OfflineNote({ message }: { message?: string }) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const text = useIsOnline() ? null : (message ?? t('connectionRequired'));
  const liveRegionProps = useLiveRegion(text);
  if (text === null) return null;
  return (
    <Row justify="center" {...liveRegionProps}>
      {!isNarrow && <Icon icon={WifiOff} color="textMuted" size={18} />}
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

interface OnlineButtonProps extends ComponentProps<typeof Button> {
  /** Why the last attempt failed. */
  error?: string | null;
  offlineMessage?: string;
}

/** The button of an action that is never queued. */
export function OnlineButton({ error, offlineMessage, ...buttonProps }: OnlineButtonProps) {
  const isOnline = useIsOnline();
  // The note and the screen's offline banner together would leave no room for content.
  const { isNarrow } = useTheme();
  return (
    <>
      {isOnline ? (
        <FieldError message={error} />
      ) : (
        !isNarrow && <OfflineNote message={offlineMessage} />
      )}
      <Button {...buttonProps} isDisabled={!isOnline || buttonProps.isDisabled} />
    </>
  );
}
