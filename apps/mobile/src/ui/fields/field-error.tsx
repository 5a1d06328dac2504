import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useLiveRegion } from '../feedback/use-live-region';
import { Icon } from '../icon';
import { Row } from '../layout/flex';
import { useScrollIntoView } from '../layout/use-scroll-into-view';
import { Text } from '../text';

/** One press of Save. `claimFocus` returns true once, so the first error in tree order gets it. */
export function createSaveAttempt() {
  let claimCount = 0;
  return { claimFocus: () => ++claimCount === 1 };
}
export type SaveAttempt = ReturnType<typeof createSaveAttempt>;

export const SaveAttemptContext = createContext<SaveAttempt | null>(null);

interface FieldErrorProps {
  message: string | null | undefined;
  /** Focuses the control, which on a phone also scrolls to it. */
  focusControl?: () => void;
}

/** An announced error beside the control that it concerns. */
export function FieldError({ message, focusControl }: FieldErrorProps) {
  const liveRegionProps = useLiveRegion(message, 'alert');
  const [viewRef, scrollIntoView] = useScrollIntoView();
  const saveAttempt = use(SaveAttemptContext);
  const hasMessage = Boolean(message);

  // Save is pinned, so the field that refuses it can be outside the viewport.
  const revealError = useEffectEvent(() => {
    if (saveAttempt && !saveAttempt.claimFocus()) return;
    if (saveAttempt) focusControl?.();
    scrollIntoView();
  });
  useEffect(() => {
    if (hasMessage) revealError();
  }, [hasMessage, saveAttempt]);

  if (!message) return null;
  return (
    <View ref={viewRef} {...liveRegionProps}>
      <Row>
        <Icon icon={CircleAlert} color="danger" size={18} />
        <Text variant="caption" color="danger">
          {message}
        </Text>
      </Row>
    </View>
  );
}
