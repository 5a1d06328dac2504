import { router } from 'expo-router';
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
        {
          label: t('storySettings'),
          icon: Settings,
          onPress: () => router.push(routes.storySettings(storyId)),
        },
      ]}
    />
  );
}
