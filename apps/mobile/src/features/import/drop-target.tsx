import FolderUp from 'lucide-react-native/icons/folder-up';
import { useMessages } from '../../i18n';
import type { PickedFile } from '../../platform';
import { Column, createStyles, Icon, radii, spacing, Text } from '../../ui';
import { useFileDrop } from '../capture';
import { entryMessages } from './entry-messages';

/** Covers its parent while files are dragged over the window. */
export function DropTarget({ onDrop }: { onDrop: (files: PickedFile[]) => void }) {
  const t = useMessages(entryMessages);
  const styles = useStyles();
  const { isDragging } = useFileDrop(onDrop);
  if (!isDragging) return null;
  return (
    <Column align="center" justify="center" style={styles.dropTarget}>
      <Icon icon={FolderUp} color="accent" size={56} />
      <Text variant="title" align="center">
        {t('dropHere')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dropTarget: {
    position: 'absolute',
    inset: 0,
    zIndex: 2,
    margin: spacing.lg,
    pointerEvents: 'none',
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
