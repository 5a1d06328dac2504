import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n';
import {
  Button,
  Card,
  getContentColumnStyle,
  IconButton,
  MAX_PINNED_TEXT_SCALE,
  MIN_TARGET_SIZE,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useLiveRegion,
  useTheme,
  type ColumnWidth,
} from '../../../ui';
import { BulkActions } from './bulk-actions';
import { messages } from './messages';
import type { BulkSelection } from './use-selection';

export function SelectButton({ selection }: { selection: BulkSelection }) {
  const t = useMessages(messages);
  if (!selection.isAvailable || selection.isActive) return null;
  return (
    <Button
      label={t('select')}
      icon={ListChecks}
      variant="text"
      isCompact
      style={styles.selectButton}
      onPress={selection.startSelecting}
    />
  );
}

interface SelectionBarProps {
  selection: BulkSelection;
  isInAlbum?: boolean;
  width?: ColumnWidth;
}

/** Pinned above a list while its selection mode is active. */
export function SelectionBar({ selection, isInAlbum = false, width }: SelectionBarProps) {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const count = selection.selectedMemories.length;
  const countText = t('selectedCount', { count });
  const liveRegionProps = useLiveRegion(countText);
  return (
    <View style={[getContentColumnStyle(width), { gap: spacing.sm, paddingBottom: spacing.sm }]}>
      <Card tone="accent" isPadded={false} style={{ padding: spacing.xs }}>
        <Row gap="none">
          <IconButton icon={X} label={t('stopSelecting')} onPress={selection.stopSelecting} />
          <Row isFlexible {...liveRegionProps}>
            <Text variant="label" maxScale={MAX_PINNED_TEXT_SCALE}>
              {isNarrow ? count : countText}
            </Text>
          </Row>
          <Touchable label={null} onPress={selection.toggleAll} style={styles.toggleAll}>
            <Text variant="captionStrong" color="accent" maxScale={MAX_PINNED_TEXT_SCALE}>
              {t(selection.isAllSelected ? 'selectNone' : 'selectAll')}
            </Text>
          </Touchable>
        </Row>
        <BulkActions
          memories={selection.selectedMemories}
          isInAlbum={isInAlbum}
          onDone={selection.stopSelecting}
        />
      </Card>
      {selection.isRestricted && (
        <Text variant="caption" color="textMuted" maxScale={MAX_PINNED_TEXT_SCALE}>
          {t('ownOnly')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selectButton: { marginHorizontal: -spacing.md, paddingHorizontal: spacing.md },
  toggleAll: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '50%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
