import type { MediaFile } from '@storytelling/domain';
import type { StyleProp, ViewStyle } from 'react-native';
import { useMediaUri, useStory } from '../../shell';
import { Column, getInitial, getNameTone, Picture, Text, TONES, useTheme } from '../../ui';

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

function CoverInitial({ subjectName, variant, style }: StoryCoverProps) {
  const { colors } = useTheme();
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

function CoverPhoto(props: StoryCoverProps & { file: MediaFile }) {
  const { file, variant, style } = props;
  const { uri, hasFailed } = useMediaUri(file, variant);
  if (uri === null && (hasFailed || file.status !== 'ready')) return <CoverInitial {...props} />;
  return (
    <Picture
      uri={uri}
      label={null}
      recyclingKey={file.id}
      thumbHash={file.thumbHash}
      rotationDegrees={file.rotationDegrees}
      style={style}
    />
  );
}

/** The cover photo, or the subject's initial while there is none to show. Decorative: the name is beside it. */
export function StoryCover(props: StoryCoverProps) {
  const { file } = props;
  return file && file.status !== 'rejected' ? (
    <CoverPhoto {...props} file={file} />
  ) : (
    <CoverInitial {...props} />
  );
}
