import { membersApi } from '@storytelling/domain';
import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useMessages } from '../../i18n';
import { routes, useAction, useEndpointMutation, useStory, useUser } from '../../shell';
import { ListRow, useConfirm, useToast } from '../../ui';
import { useIsOnline } from '../connection';
import { messages } from './messages';

export function LeaveStoryRow() {
  const t = useMessages(messages);
  const confirm = useConfirm();
  const showToast = useToast();
  const { id: userId } = useUser();
  const { id: storyId, subjectName } = useStory((view) => view.story);
  const hasPendingItems = useStory((view) => view.syncStates.size > 0);
  const removeMember = useEndpointMutation(membersApi.removeMember);
  const leave = useAction(
    async () => {
      const isConfirmed = await confirm({
        title: t('leaveTitle', { subjectName }),
        message: hasPendingItems ? `${t('leaveMessage')} ${t('leavePending')}` : t('leaveMessage'),
        confirmLabel: t('leaveConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await removeMember.mutateAsync({ params: { storyId, userId } });
      router.dismissTo(routes.stories);
      showToast({ message: t('left') });
    },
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
