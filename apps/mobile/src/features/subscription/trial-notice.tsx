import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useStore } from 'zustand';
import { useMessages } from '../../i18n';
import { routes, useAccount } from '../../shell';
import { Banner } from '../../ui';
import { messages } from './messages';
import { useAccessStatus } from './use-access-status';

const NOTICE_DAYS = 5;

/** Shows in the trial's last days, except to someone who only views and so loses nothing. */
export function TrialNotice() {
  const t = useMessages(messages);
  const status = useAccessStatus();
  const canContribute = useStore(useAccount().storyList, ({ summaries }) =>
    summaries.some(({ role }) => role !== 'viewer'),
  );
  if (status.kind !== 'trial' || status.daysLeft > NOTICE_DAYS || !canContribute) return null;
  return (
    <Banner
      tone="accent"
      icon={Hourglass}
      message={t('trialNotice', { count: status.daysLeft })}
      action={{ label: t('seePlans'), onPress: () => router.push(routes.paywall) }}
    />
  );
}
