import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { routes, useAccount, useStoryId } from '../../shell';
import { Banner, getContentColumnStyle, spacing } from '../../ui';
import { messages } from './messages';

/** Shows while the open story has items under "Not saved". */
export function NotSavedBanner() {
  const t = useMessages(messages);
  const storyId = useStoryId();
  const count = useStore(
    useAccount().unsavedItems,
    (items) => items.filter((item) => item.storyId === storyId).length,
  );
  if (count === 0) return null;
  return (
    <View style={[getContentColumnStyle(), { paddingBottom: spacing.sm }]}>
      <Banner
        icon={TriangleAlert}
        message={t('banner', { count })}
        action={{ label: t('review'), onPress: () => router.push(routes.notSaved) }}
      />
    </View>
  );
}
