import { joinDetails, type Memory } from '@storytelling/domain';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedMessages, useMessages } from '../../../i18n';
import { useIsNew, useStory } from '../../../shell';
import {
  Badge,
  createStyles,
  IconCircle,
  radii,
  SelectionMark,
  spacing,
  Touchable,
} from '../../../ui';
import { useMemoryText } from '../use-memory-text';
import { messages } from '../messages';
import { MemoryThumbnail } from './memory-thumbnail';

export interface MemoryOptionProps {
  memory: Memory;
  onPress: (memoryId: string) => void;
  /** When defined, the control is a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export const PhotoTile = memo(function PhotoTile({
  memory,
  onPress,
  isSelected,
  isDisabled,
}: MemoryOptionProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const styles = useStyles();
  const { getTitle, getDateText } = useMemoryText();
  const isNew = useIsNew(memory);
  const syncState = useStory((view) => view.syncStates.get(memory.id) ?? 'synced');
  const isUnsent = syncState !== 'synced';
  return (
    <Touchable
      label={joinDetails(
        getTitle(memory),
        getDateText(memory),
        isNew && tShared('new'),
        isUnsent && t('notUploaded'),
      )}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress(memory.id)}
      style={styles.tile}
    >
      <View style={styles.underOutline}>
        <MemoryThumbnail memory={memory} />
      </View>
      {isSelected !== undefined && (
        <View style={[StyleSheet.absoluteFill, styles.selection, isSelected && styles.selected]}>
          <SelectionMark shape="circle" isSelected={isSelected} />
        </View>
      )}
      {(isNew || isUnsent) && (
        <View style={styles.status}>
          {isNew && <Badge label={tShared('new')} />}
          {syncState === 'failed' ? (
            <IconCircle icon={TriangleAlert} tone="danger" size={32} />
          ) : (
            isUnsent && <IconCircle icon={Clock} tone="warning" size={32} />
          )}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: { width: '100%', borderRadius: radii.image, outlineOffset: -4 },
  underOutline: { zIndex: -1 },
  selection: {
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.image,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  status: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
}));
