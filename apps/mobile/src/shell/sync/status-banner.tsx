import { canAddContent } from '@storytelling/domain';
import { router, useIsFocused, usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, type ComponentProps } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { Banner, spacing, useTheme } from '../../ui';
import { useAccount, useSyncStatus } from '../account/account-context';
import { routes } from '../navigation/routes';
import { useSession } from '../services';
import { StoryContext } from '../story/story-context';
import { messages } from './messages';

/** Whether the user is a viewer of the open story or, with none open, of all their stories. */
function useIsViewer(): boolean {
  const storyId = use(StoryContext)?.storyId;
  return useStore(useAccount().storyList, ({ summaries }) => {
    const stories = summaries.filter(({ story }) => storyId === undefined || story.id === storyId);
    return stories.length > 0 && !stories.some(canAddContent);
  });
}

function useMostUrgentNotice(): ComponentProps<typeof Banner> | null {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const session = useSession();
  const isViewer = useIsViewer();
  const pathname = usePathname();
  const { isOnline, storageProblem, heldItemCount } = useSyncStatus();
  if (session.status === 'expired') {
    return {
      message: t(isNarrow ? 'sessionExpiredShort' : 'sessionExpired'),
      action: { label: t('signIn'), onPress: () => router.push(routes.signIn) },
    };
  }
  if (storageProblem) return { message: t(`storage.${storageProblem}`), icon: TriangleAlert };
  if (!isOnline) {
    const key = isViewer ? 'offlineViewer' : 'offline';
    return { message: t(isNarrow ? `${key}Short` : key), icon: CloudOff };
  }
  if (heldItemCount > 0 && pathname !== routes.paywall) {
    return {
      message: t(isNarrow ? 'heldShort' : 'held', { count: heldItemCount }),
      action: { label: t('seePlans'), onPress: () => router.push(routes.paywall) },
    };
  }
  return null;
}

/** Says why work is not reaching the server. Every signed-in screen shows it under its header. */
export function StatusBanner() {
  const notice = useMostUrgentNotice();
  const isFocused = useIsFocused();
  if (!notice || !isFocused) return null;
  return (
    <View style={{ paddingBottom: spacing.sm }}>
      <Banner {...notice} />
    </View>
  );
}
