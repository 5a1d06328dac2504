import { router, useIsFocused, usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n';
import { Banner, spacing, useTheme } from '../../ui';
import { useSyncStatus } from '../account/account-context';
import { routes } from '../navigation/routes';
import { useSession } from '../services';
import { messages } from './messages';

function useMostUrgentNotice(): ComponentProps<typeof Banner> | null {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const session = useSession();
  const pathname = usePathname();
  const { isOnline, storageProblem, heldItemCount } = useSyncStatus();
  if (session.status === 'expired') {
    return {
      message: t('sessionExpired'),
      action: { label: t('signIn'), onPress: () => router.push(routes.signIn) },
    };
  }
  if (storageProblem) return { message: t(`storage.${storageProblem}`), icon: TriangleAlert };
  if (!isOnline) return { message: t(isNarrow ? 'offlineShort' : 'offline'), icon: CloudOff };
  if (heldItemCount > 0 && pathname !== routes.paywall) {
    return {
      message: t('held', { count: heldItemCount }),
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
