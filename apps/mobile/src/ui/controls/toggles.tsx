import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { getCircleStyle, Icon } from '../icon';
import { createStyles, radii, spacing } from '../theme';
import { ListRow } from './list-row';

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: 'square' | 'circle';
}

/** Decorative: the control around it carries the role and the state. */
export function SelectionMark({ isSelected, shape = 'square' }: SelectionMarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, shape === 'square' && styles.square, isSelected && styles.active]}>
      {isSelected && <Icon icon={Check} color="onAccent" size={18} />}
    </View>
  );
}

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ label, value, onChange, ...rowProps }: ToggleProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      title={label}
      isChecked={value}
      onPress={() => onChange(!value)}
      leading={<SelectionMark isSelected={value} />}
    />
  );
}

/** The whole row is the switch, so that it has one focus stop and a large target. */
export function SwitchRow({ label, value, onChange, ...rowProps }: ToggleProps) {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      title={label}
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.active]}>
          <View style={[styles.thumb, value && styles.activeThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    ...getCircleStyle(26),
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  square: { borderRadius: 7 },
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceMuted,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { ...getCircleStyle(20), backgroundColor: colors.controlBorder },
  activeThumb: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
}));
