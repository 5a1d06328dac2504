import LocateOff from 'lucide-react-native/icons/locate-off';
import { useMessages } from '../../i18n';
import { useServices } from '../../shell';
import { Banner } from '../../ui';
import { messages } from './messages';

export function LocationNotice({ problem }: { problem: 'denied' | 'unavailable' }) {
  const t = useMessages(messages);
  const { permissions, reportError } = useServices();
  const { openSettings } = permissions;
  if (problem === 'unavailable')
    return <Banner icon={LocateOff} message={t('locationUnavailable')} />;
  if (!openSettings) return <Banner icon={LocateOff} message={t('locationDeniedInBrowser')} />;
  return (
    <Banner
      icon={LocateOff}
      message={t('locationDenied')}
      action={{ label: t('openSettings'), onPress: () => void openSettings().catch(reportError) }}
    />
  );
}
