import LogOut from 'lucide-react-native/icons/log-out';
import { useMessages } from '../../i18n';
import { useClient, useConfirmedAction } from '../../shell';
import { ListRow } from '../../ui';
import { messages } from './messages';
import { useLocalWorkSummary } from './use-local-work-summary';

export function SignOutRow() {
  const t = useMessages(messages);
  const client = useClient();
  const localWork = useLocalWorkSummary();
  const question =
    localWork.length === 0
      ? { title: t('signOutTitle'), message: t('signOutMessage'), confirmLabel: t('signOut') }
      : {
          title: t('signOutLossTitle'),
          message: t('signOutLossMessage'),
          items: localWork,
          confirmLabel: t('signOutAndErase'),
          isDestructive: true,
        };
  const signOut = useConfirmedAction(
    () => ({ ...question, cancelLabel: t('staySignedIn'), onConfirm: client.signOut }),
    { hasErrorToast: true },
  );
  return <ListRow icon={LogOut} title={t('signOut')} trailing={null} onPress={signOut.run} />;
}
