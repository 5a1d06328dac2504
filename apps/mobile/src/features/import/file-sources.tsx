import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderUp from 'lucide-react-native/icons/folder-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useMessages } from '../../i18n';
import type { PickedFile } from '../../platform';
import { useAction, useServices } from '../../shell';
import { Button, EmptyState, FieldError, Screen, Text, useIsWide } from '../../ui';
import { PermissionNotice, renderPdfPages, usePermission } from '../capture';
import { entryMessages } from './entry-messages';
import { stageFiles, useImportStore } from './import-store';
import { messages } from './messages';

export function FileSources() {
  const t = useMessages(messages);
  const { filePicker, photos } = useServices();
  const store = useImportStore();
  const photosPermission = usePermission('photos');
  const isDropSupported = filePicker.subscribeToDrops !== null;
  const hasDropHint = useIsWide() && isDropSupported;
  const pick = useAction(async (pickFiles: () => Promise<PickedFile[]>) =>
    stageFiles(store, await pickFiles()),
  );
  const pickFromLibrary = async () =>
    (await photosPermission.requestAccess()) ? photos.pickPhotos(Infinity) : [];
  const pickFromFiles = () =>
    filePicker.pickFiles(renderPdfPages ? ['image', 'audio', 'pdf'] : ['image', 'audio'], {
      multiple: true,
    });

  return (
    <Screen title={useMessages(entryMessages)('importPhotos')}>
      <PermissionNotice permission={photosPermission} />
      <EmptyState
        illustration="photos"
        title={t('introTitle')}
        message={t(renderPdfPages ? 'introMessage' : 'introMessageWithoutPdf')}
      >
        {!isDropSupported && (
          <Button
            label={t('chooseFromLibrary')}
            icon={ImagePlus}
            onPress={() => pick.run(pickFromLibrary)}
          />
        )}
        <Button
          label={t('chooseFiles')}
          icon={FilePlus}
          variant={isDropSupported ? 'primary' : 'secondary'}
          onPress={() => pick.run(pickFromFiles)}
        />
        <Button
          label={t('chooseDirectory')}
          icon={FolderUp}
          variant="secondary"
          onPress={() => pick.run(filePicker.pickDirectory)}
        />
        {hasDropHint && (
          <Text variant="caption" color="textMuted" align="center">
            {t('dropHint')}
          </Text>
        )}
        <FieldError message={pick.errorMessage} />
      </EmptyState>
    </Screen>
  );
}
