import { useMessages } from '../../i18n';
import { Button, Row, spacing, TYPE_ICONS, useTheme } from '../../ui';
import { messages } from './messages';

const MIN_BUTTON_WIDTH = 120;

export function AnswerButtons({ onAnswer }: { onAnswer: (type: 'voice' | 'written') => void }) {
  const t = useMessages(messages);
  const style = {
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH * useTheme().textScale,
    paddingHorizontal: spacing.md,
  };
  return (
    <Row isWrapping>
      <Button
        label={t('record')}
        icon={TYPE_ICONS.voice}
        style={style}
        onPress={() => onAnswer('voice')}
      />
      <Button
        label={t('write')}
        icon={TYPE_ICONS.written}
        variant="secondary"
        style={style}
        onPress={() => onAnswer('written')}
      />
    </Row>
  );
}
