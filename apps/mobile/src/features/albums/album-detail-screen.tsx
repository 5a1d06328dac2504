import { selectAlbumPhotos } from '@storytelling/client';
import { canAddContent, canEditAllContent, type Album } from '@storytelling/domain';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { ItemRemovedScreen, useRequireWriteAccess, useStory } from '../../shell';
import {
  getContentColumnStyle,
  Menu,
  MIN_TARGET_SIZE,
  Row,
  Screen,
  Text,
  useGoBack,
} from '../../ui';
import { useEarlierVersions } from '../history';
import { EmptyTab, PhotoGrid, SelectButton, SelectionBar, useBulkSelection } from '../memories';
import { useDeleteItems } from '../undo';
import { useOpenViewer } from '../viewer';
import { AddPhotosFooter } from './add-photos-footer';
import { AlbumNameDialog } from './album-name-dialog';
import { messages } from './messages';

function AlbumMenu({ album, photoCount }: { album: Album; photoCount: number }) {
  const t = useMessages(messages);
  const requireWriteAccess = useRequireWriteAccess();
  const deleteItems = useDeleteItems();
  const goBack = useGoBack();
  const [isRenaming, setIsRenaming] = useState(false);
  const versions = useEarlierVersions({ entity: 'album', entityId: album.id });
  const deleteAlbum = () =>
    deleteItems({
      entity: 'album',
      ids: [album.id],
      title: t('deleteTitle', { name: album.name }),
      message: t('deleteMessage', { count: photoCount }),
      toastMessage: t('deleted'),
      onConfirm: goBack,
    });
  return (
    <>
      <Menu
        label={t('menu')}
        items={[
          { label: t('rename'), icon: Pencil, onPress: () => setIsRenaming(requireWriteAccess()) },
          versions.action,
          { label: t('delete'), icon: Trash, isDestructive: true, onPress: deleteAlbum },
        ]}
      />
      <AlbumNameDialog album={album} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
      {versions.dialog}
    </>
  );
}

function AlbumDetail({ album }: { album: Album }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const openViewer = useOpenViewer();
  const actor = useStory((view) => view.actor);
  const photos = useStory((view) => selectAlbumPhotos(view, album.id));
  const selection = useBulkSelection(photos);
  const canAdd = canAddContent(actor);
  const openPhoto = useCallback(
    (memoryId: string) => openViewer(memoryId, { albumId: album.id }),
    [openViewer, album.id],
  );

  return (
    <Screen
      title={album.name}
      width="grid"
      isScrollable={false}
      actions={canEditAllContent(actor) && <AlbumMenu album={album} photoCount={photos.length} />}
      footer={canAdd && !selection.isActive && <AddPhotosFooter album={album} />}
    >
      {photos.length === 0 ? (
        <EmptyTab
          hasAddButton={false}
          illustration="photos"
          title={t('noPhotosTitle')}
          message={canAdd ? t('noPhotosMessage') : undefined}
        />
      ) : (
        <>
          {selection.isActive ? (
            <SelectionBar selection={selection} isInAlbum width="grid" />
          ) : (
            <Row
              isWrapping
              justify="space-between"
              style={[getContentColumnStyle('grid'), { minHeight: MIN_TARGET_SIZE }]}
            >
              <Text variant="caption" color="textMuted">
                {tShared('photoCount', { count: photos.length })}
              </Text>
              <SelectButton selection={selection} />
            </Row>
          )}
          <PhotoGrid
            photos={photos}
            width="grid"
            getTileProps={
              selection.isActive
                ? selection.getOptionProps
                : (memory) => ({ memory, onPress: openPhoto })
            }
          />
        </>
      )}
    </Screen>
  );
}

export function AlbumDetailScreen() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>();
  const album = useStory((view) => view.tables.album.get(albumId));
  return album ? <AlbumDetail album={album} /> : <ItemRemovedScreen />;
}
