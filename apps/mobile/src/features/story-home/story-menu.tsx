import { canAddContent, canManageStory } from '@storytelling/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useMessages } from '../../i18n';
import { routes, useStory, useStoryId } from '../../shell';
import { Menu } from '../../ui';
import { askMessages } from '../ask';
import { messages } from './messages';

export function StoryMenu() {
  const t = useMessages(messages);
  const tAsk = useMessages(askMessages);
  const storyId = useStoryId();
  const isOwner = useStory((view) => canManageStory(view.actor));
  const canAsk = useStory((view) => canAddContent(view.actor));
  return (
    <Menu
      label={t('menu')}
      items={[
        isOwner && {
          label: t('invite'),
          icon: UserPlus,
          onPress: () => router.push(routes.members(storyId, { action: 'invite' })),
        },
        { label: t('members'), icon: Users, onPress: () => router.push(routes.members(storyId)) },
        canAsk && {
          label: tAsk('sentQuestions'),
          icon: MailCheck,
          onPress: () => router.push(routes.sentQuestions(storyId)),
        },
        { label: t('export'), icon: Download, onPress: () => router.push(routes.export(storyId)) },
        {
          label: t('storySettings'),
          icon: Settings,
          onPress: () => router.push(routes.storySettings(storyId)),
        },
      ]}
    />
  );
}
