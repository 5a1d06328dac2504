import { createId, selectAlbums } from '@storytelling/client';
import { canEditAllContent, entities, MAX_NAME_LENGTH } from '@storytelling/domain';
import FolderUp from 'lucide-react-native/icons/folder-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useStore } from 'zustand';
import { errorMessages, sharedMessages, useMessages } from '../../i18n';
import {
  confirmBeforeUnload,
  useAccount,
  useAction,
  useClient,
  useRequireWriteAccess,
  useServices,
  useStory,
  useStoryId,
} from '../../shell';
import {
  Banner,
  Button,
  Card,
  ChoiceGroup,
  Column,
  FieldError,
  IconCircle,
  Row,
  Screen,
  Text,
  TextField,
  useTheme,
} from '../../ui';
import { entryMessages } from './entry-messages';
import { useImportStore } from './import-store';
import { messages } from './messages';
import { runImport } from './run-import';

const NAMED_FILE_COUNT = 3;
const NEW_ALBUM = 'new';

/** Confirms the picked files, with an optional album. */
export function StagedFiles() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const tError = useMessages(errorMessages);
  const { isNarrow } = useTheme();
  const services = useServices();
  const { session } = useClient();
  const account = useAccount();
  const storyId = useStoryId();
  const requireWriteAccess = useRequireWriteAccess();
  const albums = useStory(selectAlbums);
  const canCreateAlbum = useStory((view) => canEditAllContent(view.actor));
  const store = useImportStore();
  const { stagedFiles, albumId, run } = useStore(store);
  const [newAlbumName, setNewAlbumName] = useState<string | null>(null);
  const fields = entities.album.createSchema.safeParse({ name: newAlbumName }).data;

  const start = useAction(async () => {
    if (!requireWriteAccess()) return;
    if (newAlbumName !== null) {
      if (!fields) return;
      const entityId = createId();
      await account.commit(storyId, {
        mutations: [{ entity: 'album', entityId, operation: 'create', fields }],
      });
      store.setState({ albumId: entityId });
    }
    const allowUnload = confirmBeforeUnload();
    runImport({ services, session, account, storyId, store })
      .finally(allowUnload)
      .catch(services.reportError);
  });
  const chooseAlbum = (value: string | null) => {
    setNewAlbumName(value === NEW_ALBUM ? (newAlbumName ?? '') : null);
    if (value !== NEW_ALBUM) store.setState({ albumId: value });
  };

  const count = stagedFiles.length;
  const names = stagedFiles
    .slice(0, NAMED_FILE_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const albumOptions = [
    { value: null, label: t('noAlbum') },
    ...albums.map(({ album }) => ({ value: album.id, label: album.name })),
    ...(canCreateAlbum ? [{ value: NEW_ALBUM, label: t('newAlbum'), icon: Plus }] : []),
  ];
  return (
    <Screen
      title={useMessages(entryMessages)('importPhotos')}
      footer={
        <>
          <FieldError message={start.errorMessage} />
          <Button label={t('start', { count })} onPress={start.run} />
          <Button
            label={tShared('cancel')}
            variant="text"
            onPress={() => store.setState({ stagedFiles: [] })}
          />
        </>
      }
    >
      {run?.isDeviceFull && <Banner message={tError('deviceFull')} />}
      <Card>
        <Row gap="lg" align="flex-start">
          {!isNarrow && <IconCircle icon={FolderUp} size={48} />}
          <Column gap="xs" isFlexible>
            <Text variant="heading" headingLevel={2}>
              {t('stagedCount', { count })}
            </Text>
            <Text variant="caption" color="textMuted">
              {count > NAMED_FILE_COUNT
                ? t('otherFiles', { names, count: count - NAMED_FILE_COUNT })
                : names}
            </Text>
            <Text variant="caption">{t('audience')}</Text>
          </Column>
        </Row>
      </Card>
      {albumOptions.length > 1 && (
        <ChoiceGroup
          label={t('album')}
          options={albumOptions}
          value={newAlbumName === null ? albumId : NEW_ALBUM}
          onChange={chooseAlbum}
          isSelectionManual
        />
      )}
      {newAlbumName !== null && (
        <TextField
          label={t('albumName')}
          value={newAlbumName}
          onChangeText={setNewAlbumName}
          autoFocus
          maxLength={MAX_NAME_LENGTH}
          error={start.isSubmitted && !fields ? t('albumNameRequired') : null}
        />
      )}
    </Screen>
  );
}
