import type { MediaFile } from '@storytelling/domain';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../../../shell';
import { createStyles, spacing } from '../../../ui';

/** From the first page, which lies on top. */
const PAGE_ROTATIONS = ['-2deg', '5deg', '-8deg'];

export function PageStack({ files }: { files: readonly MediaFile[] }) {
  const styles = useStyles();
  const [firstFile] = files;
  return (
    <View style={styles.stack}>
      {PAGE_ROTATIONS.slice(0, Math.max(1, files.length))
        .map((rotate, index) => (
          <View
            key={rotate}
            style={[StyleSheet.absoluteFill, styles.page, { transform: [{ rotate }] }]}
          >
            {index === 0 && firstFile && (
              <MediaImage
                file={firstFile}
                variant="thumbnail"
                label={null}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        ))
        .reverse()}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stack: { width: 76, height: 100, margin: spacing.xs },
  page: {
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
