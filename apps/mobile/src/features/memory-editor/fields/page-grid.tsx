import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useMessages } from '../../../i18n';
import { Card, createStyles, IconButton, Row, spacing, Text } from '../../../ui';
import { messages } from '../messages';
import { ImagePreview } from './image-preview';
import type { ImageList } from './use-image-list';

export function PageGrid({ imageList }: { imageList: ImageList }) {
  const t = useMessages(messages);
  const styles = useStyles();
  const { images, moveImage, rotateImage, removeImage } = imageList;
  return (
    <View role="list" style={styles.grid}>
      {images.map((page, index) => {
        const number = index + 1;
        return (
          <View key={page.mediaId} role="listitem" style={styles.cell}>
            <Card isPadded={false}>
              <Row justify="space-between" gap="none" style={{ paddingLeft: spacing.md }}>
                <Text variant="captionStrong">{t('pageNumber', { number })}</Text>
                <IconButton
                  icon={X}
                  label={t('removePage', { number })}
                  onPress={() => removeImage(page)}
                />
              </Row>
              <ImagePreview image={page} label={null} fit="contain" style={styles.page} />
              <Row justify="space-between" gap="none" style={styles.buttons}>
                <IconButton
                  icon={ChevronLeft}
                  label={t('moveEarlier', { number })}
                  isDisabled={index === 0}
                  onPress={() => moveImage(page, index - 1)}
                />
                <IconButton
                  icon={RotateCw}
                  label={t('rotatePage', { number })}
                  onPress={() => rotateImage(page)}
                />
                <IconButton
                  icon={ChevronRight}
                  label={t('moveLater', { number })}
                  isDisabled={number === images.length}
                  onPress={() => moveImage(page, index + 1)}
                />
              </Row>
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isWide, isCompact, isNarrow }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: isWide ? '33.33%' : isNarrow ? '100%' : '50%', padding: spacing.xs },
  page: { width: '100%', aspectRatio: 0.85, backgroundColor: colors.surfaceMuted },
  // At 320 px three targets are wider than the card's content.
  buttons: { marginHorizontal: isCompact ? -3 : 0 },
}));
