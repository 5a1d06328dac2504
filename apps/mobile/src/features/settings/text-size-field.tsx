import { useMessages } from '../../i18n';
import { useTextScalePreference } from '../../shell';
import { Column, createStyles, MAX_TEXT_SCALE, radii, Row, Text, Touchable } from '../../ui';
import { messages } from './messages';

const SAMPLE_FONT_SIZE = 16;
const TEXT_SCALES = [
  ['standard', 1],
  ['large', 1.25],
  ['larger', 1.5],
  ['largest', MAX_TEXT_SCALE],
] as const;

/** Each option shows its size, and keeps it while the rest of the screen grows. */
export function TextSizeField() {
  const t = useMessages(messages);
  const styles = useStyles();
  const [textScale, setTextScale] = useTextScalePreference();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('textSize')}>
      <Text variant="captionStrong">{t('textSize')}</Text>
      <Row>
        {TEXT_SCALES.map(([name, scale]) => (
          <Touchable
            key={name}
            role="radio"
            label={t(`textSize.${name}`)}
            aria-checked={scale === textScale}
            style={[styles.option, scale === textScale && styles.selected]}
            onPress={() => setTextScale(scale)}
          >
            <Text
              aria-hidden
              variant="heading"
              color={scale === textScale ? 'background' : 'text'}
              style={{ fontSize: SAMPLE_FONT_SIZE * scale, lineHeight: 54 }}
            >
              A
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flex: 1,
    maxWidth: 96,
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
