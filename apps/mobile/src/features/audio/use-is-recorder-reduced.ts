import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../ui';

const MIN_HEIGHT_FOR_FULL_RECORDER = 480;

/** Whether the pinned recorder must take less height: at large text, or on a phone in landscape. */
export function useIsRecorderReduced(): boolean {
  const { height } = useWindowDimensions();
  return useTheme().isNarrow || height < MIN_HEIGHT_FOR_FULL_RECORDER;
}
