import { StyleSheet } from 'react-native';
import { Button } from '../controls/button';
import { Icon, type IconComponent } from '../icon';
import { Row } from '../layout/flex';
import { Text } from '../text';
import { radii, spacing, TONES, useTheme, type Tone } from '../theme';
import { useLiveRegion } from './use-live-region';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'warning', icon, action }: BannerProps) {
  const { colors, isNarrow, textScale } = useTheme();
  const { foreground, background } = TONES[tone];
  const liveRegionProps = useLiveRegion(message, tone === 'danger' ? 'alert' : 'status');
  return (
    <Row
      isWrapping
      justify="flex-end"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Row gap="md" style={[styles.message, { flexBasis: 200 * textScale }]} {...liveRegionProps}>
        {icon && !isNarrow && <Icon icon={icon} color={foreground} size={20} />}
        <Text variant="caption" color={foreground}>
          {message}
        </Text>
      </Row>
      {action && <Button {...action} variant="secondary" isCompact />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.control },
  message: { flexGrow: 1, flexShrink: 1 },
});
