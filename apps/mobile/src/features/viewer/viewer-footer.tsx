import type { Memory } from '@storytelling/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet } from 'react-native';
import { useFormat, useMessages } from '../../i18n';
import {
  Column,
  getContentColumnStyle,
  IconButton,
  MAX_PINNED_TEXT_SCALE,
  Row,
  spacing,
  Text,
  useTheme,
} from '../../ui';
import { messages } from './messages';
import { ZOOM_STEP, type ViewerControls } from './viewer-controls';

interface ViewerFooterProps extends Omit<ViewerControls, 'close'> {
  memory: Memory;
  index: number;
  slideCount: number;
}

const TEXT_PROPS = { color: 'onMedia', align: 'center', maxScale: MAX_PINNED_TEXT_SCALE } as const;

export function ViewerFooter({ memory, index, slideCount, moveBy, zoomBy }: ViewerFooterProps) {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  const style = { borderWidth: 1, borderColor: useTheme().colors.controlBorder };
  const buttonProps = { variant: 'onMedia', size: 56, style } as const;
  const { title, date, datePrecision } = memory;
  return (
    <Column gap="sm" style={[getContentColumnStyle(), styles.footer]}>
      <Column gap="none" justify="center" style={styles.caption}>
        {title !== null && (
          <Text {...TEXT_PROPS} variant="story" numberOfLines={3}>
            {title}
          </Text>
        )}
        {date !== null && datePrecision !== null && (
          <Text {...TEXT_PROPS} variant="caption" style={styles.date}>
            {formatDate({ date, datePrecision })}
          </Text>
        )}
      </Column>
      <Row gap="lg" justify="center">
        {slideCount > 1 && (
          <IconButton
            {...buttonProps}
            icon={ChevronLeft}
            label={t('previous')}
            isDisabled={index === 0}
            onPress={() => moveBy(-1)}
          />
        )}
        <IconButton
          {...buttonProps}
          icon={ZoomOut}
          label={t('zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          {...buttonProps}
          icon={ZoomIn}
          label={t('zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        {slideCount > 1 && (
          <IconButton
            {...buttonProps}
            icon={ChevronRight}
            label={t('next')}
            isDisabled={index === slideCount - 1}
            onPress={() => moveBy(1)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.md },
  // Room for one line and a date, so that the image keeps its position between most slides.
  caption: { minHeight: 52 },
  date: { opacity: 0.75 },
});
