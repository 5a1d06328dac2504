import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useLiveRegion } from '../feedback/use-live-region';
import { Icon } from '../icon';
import { Row } from '../layout/flex';
import { Text } from '../text';

/** An announced error beside the control that it concerns. */
export function FieldError({ message }: { message: string | null | undefined }) {
  const liveRegionProps = useLiveRegion(message, 'alert');
  if (!message) return null;
  return (
    <Row {...liveRegionProps}>
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
