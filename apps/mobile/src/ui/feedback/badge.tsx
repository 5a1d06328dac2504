import { Icon, type IconComponent } from '../icon';
import { Row } from '../layout/flex';
import { Text } from '../text';
import { radii, spacing, TONES, useTheme, type Tone } from '../theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  // The outer row keeps the badge at its own width inside a column.
  return (
    <Row style={{ maxWidth: '100%' }}>
      <Row
        gap="xs"
        style={{
          flexShrink: 1,
          paddingHorizontal: spacing.md,
          paddingVertical: spacing.xs,
          borderRadius: radii.card,
          backgroundColor: colors[background],
        }}
      >
        {icon && <Icon icon={icon} color={foreground} size={16} />}
        <Text variant="captionStrong" color={foreground}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
