import { View } from 'react-native';
import { createStyles, radii } from '../theme';

interface ProgressBarProps {
  /** The accessible name. Show the same words as text beside the bar. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.success },
}));
