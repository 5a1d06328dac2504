import { selectAlbums, type AlbumWithPhotos } from '@storytelling/client';
import { canEditAllContent } from '@storytelling/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMessages } from '../../i18n';
import { useRequireWriteAccess, useStory } from '../../shell';
import { Button, Row, spacing, Text, useTheme } from '../../ui';
import { List } from '../../ui/layout/list';
import { EmptyTab } from '../memories';
import { AlbumCard } from './album-card';
import { AlbumNameDialog } from './album-name-dialog';
import { messages } from './messages';

const getAlbumId = ({ album }: AlbumWithPhotos) => album.id;

export function AlbumsTab() {
  const t = useMessages(messages);
  const { isWide, textScale } = useTheme();
  const albums = useStory(selectAlbums);
  const canManage = useStory((view) => canEditAllContent(view.actor));
  const requireWriteAccess = useRequireWriteAccess();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const columnCount = Math.round((isWide ? 3 : 2) / textScale);
  const newAlbumProps = {
    label: t('newAlbum'),
    icon: Plus,
    onPress: () => setIsDialogOpen(requireWriteAccess()),
  };

  return (
    <>
      {albums.length === 0 ? (
        <EmptyTab
          illustration="album"
          title={t('emptyTitle')}
          message={t(canManage ? 'emptyMessage' : 'emptyReaderMessage')}
        >
          {canManage && <Button {...newAlbumProps} />}
        </EmptyTab>
      ) : (
        <List
          key={columnCount}
          data={albums}
          keyExtractor={getAlbumId}
          renderItem={({ item }) => <AlbumCard {...item} />}
          numColumns={columnCount}
          estimatedItemSize={260}
          gap={spacing.lg}
          ListHeaderComponent={
            <Row isWrapping justify="space-between" style={{ paddingBottom: spacing.md }}>
              <Text variant="caption" color="textMuted">
                {t('albumCount', { count: albums.length })}
              </Text>
              {canManage && <Button {...newAlbumProps} variant="tonal" isCompact />}
            </Row>
          }
        />
      )}
      <AlbumNameDialog isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </>
  );
}
