import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import { useMessages } from '../../i18n';
import { useServices } from '../../shell';
import { Banner, Button, Card, Column, Disclosure, Icon, Row, Text, useLiveRegion } from '../../ui';
import { messages } from './messages';
import type { PermissionState } from './use-permission';

const ICONS = { camera: CameraOff, microphone: MicOff, photos: ImageOff };

/** Explains a denied permission or a missing device, and otherwise renders nothing. */
export function PermissionNotice({
  permission: { name, status },
}: {
  permission: PermissionState;
}) {
  const t = useMessages(messages);
  const { permissions, reportError } = useServices();
  const { openSettings } = permissions;
  const title = status === 'denied' ? t(`denied.${name}`) : null;
  const liveRegionProps = useLiveRegion(title, 'alert');

  if (status === 'unavailable')
    return <Banner icon={ICONS[name]} message={t(`unavailable.${name}`)} />;
  if (title === null) return null;
  return (
    <Card tone="warning">
      <Column gap="sm" {...liveRegionProps}>
        <Row>
          <Icon icon={ICONS[name]} color="warning" size={22} />
          <Text variant="label" color="warning">
            {title}
          </Text>
        </Row>
        <Text>{t(`purpose.${name}`)}</Text>
      </Column>
      {openSettings ? (
        <Button
          label={t('openSettings')}
          icon={Settings}
          variant="secondary"
          isCompact
          onPress={() => void openSettings().catch(reportError)}
        />
      ) : (
        <Disclosure label={t('howToAllow')}>
          <Text>{t('browserSteps')}</Text>
        </Disclosure>
      )}
    </Card>
  );
}
