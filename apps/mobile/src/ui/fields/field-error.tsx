import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Platform, View } from 'react-native';
import { useLiveRegion } from '../feedback/use-live-region';
import { Icon } from '../icon';
import { Row } from '../layout/flex';
import { Text } from '../text';

/** Save is pinned, so the field that refuses it can be outside the viewport. */
const scrollIntoViewOnMount = Platform.select({
  web: (element: (View & HTMLElement) | null) => void element?.scrollIntoView({ block: 'nearest' }),
});

/** An announced error beside the control that it concerns. */
export function FieldError({ message }: { message: string | null | undefined }) {
  const liveRegionProps = useLiveRegion(message, 'alert');
  if (!message) return null;
  return (
    <View ref={scrollIntoViewOnMount} {...liveRegionProps}>
      <Row>
        <Icon icon={CircleAlert} color="danger" size={18} />
        <Text variant="caption" color="danger">
          {message}
        </Text>
      </Row>
    </View>
  );
}
