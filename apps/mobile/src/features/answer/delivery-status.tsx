import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n';
import { Button, ProgressBar } from '../../ui';
import { messages } from './messages';
import { StatusScreen } from './status-screen';
import type { OutboxView } from './use-answer-outbox';

const ILLUSTRATIONS = { sending: 'letter', waiting: 'cloud', sent: 'done', refused: null } as const;

interface DeliveryStatusProps {
  outbox: OutboxView;
  hasRefusal: boolean;
  onContinue: () => void;
  children: ReactNode;
}

export function DeliveryStatus({ outbox, hasRefusal, onContinue, children }: DeliveryStatusProps) {
  const t = useMessages(messages);
  const pendingStatus = outbox.isWaiting ? 'waiting' : 'sending';
  const finalStatus = hasRefusal ? 'refused' : 'sent';
  const status = outbox.pendingEntries.length > 0 ? pendingStatus : finalStatus;
  return (
    <StatusScreen
      illustration={ILLUSTRATIONS[status]}
      title={t(status)}
      message={t(`${status}Message`)}
    >
      {children}
      {status === 'sending' ? (
        <ProgressBar label={t('sending')} fraction={outbox.sentFraction} />
      ) : (
        <Button
          label={t('addMore')}
          icon={Plus}
          variant="secondary"
          style={{ alignSelf: 'center' }}
          onPress={onContinue}
        />
      )}
    </StatusScreen>
  );
}
