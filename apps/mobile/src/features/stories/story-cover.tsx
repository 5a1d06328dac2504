import type { MediaFile } from '@storytelling/domain';
import type { StyleProp, ViewStyle } from 'react-native';
import { MediaImage, useStory } from '../../shell';
import { Column, getInitial, getNameTone, Text, TONES, useTheme } from '../../ui';

export const COVER_ASPECT_RATIO = 1.8;

const INITIAL_STYLES = {
  thumbnail: { fontSize: 20, lineHeight: 28 },
  preview: { fontSize: 64, lineHeight: 84 },
};

export function useCoverFile(): MediaFile | null {
  return useStory(({ story, tables }) => tables.mediaFile.get(story.coverMediaId ?? '') ?? null);
}

interface StoryCoverProps {
  subjectName: string;
  file: MediaFile | null;
  variant: keyof typeof INITIAL_STYLES;
  style: StyleProp<ViewStyle>;
}

/** The cover photo, or the subject's initial. Decorative: the name is beside it. */
export function StoryCover({ subjectName, file, variant, style }: StoryCoverProps) {
  const { colors } = useTheme();
  if (file && file.status !== 'rejected')
    return <MediaImage file={file} variant={variant} label={null} style={style} />;
  const { foreground, background } = TONES[getNameTone(subjectName)];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[{ backgroundColor: colors[background] }, style]}
    >
      <Text variant="title" color={foreground} style={INITIAL_STYLES[variant]}>
        {getInitial(subjectName)}
      </Text>
    </Column>
  );
}
