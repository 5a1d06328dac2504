import { selectMemoryFiles } from '@storytelling/client';
import type { MediaFile, Memory } from '@storytelling/domain';
import { View } from 'react-native';
import { MediaImage, useStory } from '../../../shell';
import { createStyles, Icon, radii, TYPE_ICONS } from '../../../ui';

export function hasImage({ type }: Memory): boolean {
  return type === 'photo' || type === 'document';
}

export function useFirstFile(memory: Memory): MediaFile | undefined {
  return useStory((view) => selectMemoryFiles(view, memory.id)[0]);
}

/** A decorative square: the first image, or the type's icon. Without `size` it fills its parent's width. */
export function MemoryThumbnail({ memory, size }: { memory: Memory; size?: number }) {
  const styles = useStyles();
  const file = useFirstFile(memory);
  const frameStyle = [styles.frame, { width: size ?? ('100%' as const) }];
  return file && hasImage(memory) ? (
    <MediaImage file={file} variant="thumbnail" label={null} style={frameStyle} />
  ) : (
    <View style={[frameStyle, styles.iconFrame]}>
      <Icon icon={TYPE_ICONS[memory.type]} color="accent" size={22} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { aspectRatio: 1, borderRadius: radii.image },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
}));
