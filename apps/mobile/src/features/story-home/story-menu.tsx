import { canManageStory } from '@storytelling/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useMessages } from '../../i18n';
import { routes, useStory, useStoryId } from '../../shell';
import { Menu } from '../../ui';
import { messages } from './messages';

export function StoryMenu() {
  const t = useMessages(messages);
  const storyId = useStoryId();
  const isOwner = useStory((view) => canManageStory(view.actor));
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
