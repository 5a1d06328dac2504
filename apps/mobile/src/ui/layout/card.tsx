import { Children, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/touchable';
import { Text } from '../text';
import { createStyles, radii, spacing, TONES, useTheme, type Tone } from '../theme';
import { Column } from './flex';

type CardProps = {
  tone?: Tone;
  /** False lets an image reach the card's edges. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & (
  | { onPress?: undefined; label?: undefined }
  /** A card with `onPress` is one button, so it must hold no other control. */
  | { onPress: () => void; label: string | null }
);

export function Card({ tone, isPadded = true, style, children, onPress, label }: CardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const toneColor = tone && colors[TONES[tone].background];
  const cardStyle = [
    styles.card,
    isPadded && styles.padded,
    tone && { backgroundColor: toneColor, borderColor: toneColor },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** `ListRow`s in one card, with dividers and an optional heading. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text variant="heading" headingLevel={2}>
          {title}
        </Text>
      )}
      <Card isPadded={false}>
        <View style={styles.rows}>
          {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
        </View>
      </Card>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
  // The card clips the first row's divider.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
