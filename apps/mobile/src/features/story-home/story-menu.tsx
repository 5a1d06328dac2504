import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useMessages } from '../../i18n';
import { routes, useStoryId } from '../../shell';
import { Menu } from '../../ui';
import { messages } from './messages';

export function StoryMenu() {
  const t = useMessages(messages);
  const storyId = useStoryId();
  return (
    <Menu
      label={t('menu')}
      items={[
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
