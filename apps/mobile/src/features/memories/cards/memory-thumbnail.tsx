import { selectMemoryFiles } from '@storytelling/client';
import type { MediaFile, Memory } from '@storytelling/domain';
import { View } from 'react-native';
import { getAspectRatio, MediaImage, useStory } from '../../../shell';
import { createStyles, Icon, radii, TYPE_ICONS } from '../../../ui';

export function hasImage({ type }: Memory): boolean {
  return type === 'photo' || type === 'document';
}

export function useFirstFile(memory: Memory): MediaFile | undefined {
  return useStory((view) => selectMemoryFiles(view, memory.id)[0]);
}

interface MemoryThumbnailProps {
  memory: Memory;
  /** Without it the thumbnail fills its parent's width. */
  size?: number;
  /** Uses the sharper variant, and lets a landscape image keep its shape. */
  isLarge?: boolean;
}

/** A decorative square: the first image, or the type's icon. */
export function MemoryThumbnail({ memory, size, isLarge = false }: MemoryThumbnailProps) {
  const styles = useStyles();
  const file = useFirstFile(memory);
  const frameStyle = [styles.frame, { width: size ?? ('100%' as const) }];
  return file && hasImage(memory) ? (
    <MediaImage
      file={file}
      variant={isLarge ? 'preview' : 'thumbnail'}
      label={null}
      style={[frameStyle, isLarge && { aspectRatio: Math.max(1, getAspectRatio(file)) }]}
    />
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
