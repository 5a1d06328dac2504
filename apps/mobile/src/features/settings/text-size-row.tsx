import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { useTextScalePreference } from '../../shell';
import {
  Button,
  Card,
  createStyles,
  Dialog,
  ListRow,
  MAX_TEXT_SCALE,
  radii,
  Row,
  Text,
  Touchable,
} from '../../ui';
import { messages } from './messages';

const SAMPLE_FONT_SIZE = 16;
const TEXT_SCALES = [
  ['standard', 1],
  ['large', 1.25],
  ['larger', 1.5],
  ['largest', MAX_TEXT_SCALE],
] as const;

/** Each option shows its size, and keeps it while the rest of the screen grows. */
function TextSizeField() {
  const t = useMessages(messages);
  const styles = useStyles();
  const [textScale, setTextScale] = useTextScalePreference();
  return (
    <Row role="radiogroup" aria-label={t('textSize')}>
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
  );
}

/** The control is pinned in a dialog: in the list, growing text would push it off the screen. */
export function TextSizeRow() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const [textScale] = useTextScalePreference();
  const [isOpen, setIsOpen] = useState(false);
  const [sizeName] = TEXT_SCALES.find(([, scale]) => scale === textScale) ?? TEXT_SCALES[0];
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={ALargeSmall}
        title={t('textSize')}
        description={t(`textSize.${sizeName}`)}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isOpen={isOpen}
        title={t('textSize')}
        onClose={closeDialog}
        footer={
          <>
            <TextSizeField />
            <Button label={tShared('done')} onPress={closeDialog} />
          </>
        }
      >
        <Card>
          <Text variant="story">{t('textSample')}</Text>
        </Card>
      </Dialog>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
