import { membersApi } from '@storytelling/domain';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useMessages } from '../../i18n';
import { routes, useConfirmedAction, useEndpointMutation, useStory, useUser } from '../../shell';
import { ListRow } from '../../ui';
import { useIsOnline } from '../connection';
import { messages } from './messages';

export function LeaveStoryRow() {
  const t = useMessages(messages);
  const { id: userId } = useUser();
  const { id: storyId, subjectName } = useStory((view) => view.story);
  const hasPendingItems = useStory((view) => view.syncStates.size > 0);
  const removeMember = useEndpointMutation(membersApi.removeMember, {
    onSuccess: () => router.dismissTo(routes.stories),
  });
  const leave = useConfirmedAction(
    () => ({
      title: t('leaveTitle', { subjectName }),
      message: hasPendingItems ? `${t('leaveMessage')} ${t('leavePending')}` : t('leaveMessage'),
      confirmLabel: t('leaveConfirm'),
      isDestructive: true,
      onConfirm: () => removeMember.mutateAsync({ params: { storyId, userId } }),
      successMessage: t('left'),
    }),
    { hasErrorToast: true },
  );
  return (
    <ListRow
      icon={DoorOpen}
      title={t('leave')}
      isDestructive
      isDisabled={!useIsOnline()}
      onPress={leave.run}
    />
  );
}
