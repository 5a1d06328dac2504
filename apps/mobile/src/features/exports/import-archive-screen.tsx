import { archiveImportsApi, type ArchiveImport } from '@storytelling/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { sharedMessages, useMessages } from '../../i18n';
import { routes, useAccount, useAction, useEndpointMutation, useLeaveGuard } from '../../shell';
import { Banner, Button, Card, Column, EmptyState, Illustration, Screen, Text } from '../../ui';
import { OnlineButton } from '../connection';
import { JobProgress } from './job-progress';
import { importMessages } from './messages';
import type { UploadProgress } from './upload-archive';
import { useArchiveImport } from './use-archive-import';

function ImportedStory({ id, storyId, missingFileCount }: ArchiveImport & { storyId: string }) {
  const t = useMessages(importMessages);
  const account = useAccount();
  const request = { params: { importId: id } };
  const dismissal = useEndpointMutation(archiveImportsApi.deleteImport);
  const openStory = useAction(async () => {
    await account.synchronize();
    await account.api.call(archiveImportsApi.deleteImport, request);
    router.replace(routes.timeline(storyId));
  });
  return (
    <EmptyState illustration="done" title={t('ready')} message={t('inviteAgain')}>
      {missingFileCount > 0 && <Banner message={t('missingFiles', { count: missingFileCount })} />}
      <OnlineButton
        label={t('openStory')}
        error={openStory.errorMessage}
        isBusy={openStory.isPending}
        onPress={openStory.run}
      />
      <Button
        label={t('importAnother')}
        variant="text"
        isBusy={dismissal.isPending}
        onPress={() => dismissal.mutate(request)}
      />
    </EmptyState>
  );
}

function UploadCard({ percent, isRetrying, onCancel }: UploadProgress & { onCancel: () => void }) {
  const t = useMessages(importMessages);
  const tShared = useMessages(sharedMessages);
  return (
    <Card>
      <Column>
        <JobProgress label={t('uploading', { percent })} percent={percent} hint={t('stayHere')} />
        {isRetrying && <Banner message={t('reconnecting')} />}
        <Button label={tShared('cancel')} variant="secondary" onPress={onCancel} />
      </Column>
    </Card>
  );
}

function ImportSteps() {
  const t = useMessages(importMessages);
  const { upload, uploadProgress, cancelUpload, latestImport, failureReason } = useArchiveImport();
  useLeaveGuard({
    isDirty: uploadProgress !== null,
    dialogTexts: {
      title: t('stopTitle'),
      message: t('stopMessage'),
      confirmLabel: t('stopUpload'),
      cancelLabel: t('keepUploading'),
    },
  });
  if (latestImport?.storyId)
    return <ImportedStory {...latestImport} storyId={latestImport.storyId} />;

  const isImporting = latestImport?.status === 'pending';
  const percent = latestImport?.progressPercent ?? 0;
  const path = latestImport?.failurePath;
  return (
    <>
      <Illustration name="album" />
      {uploadProgress && !isImporting && <UploadCard {...uploadProgress} onCancel={cancelUpload} />}
      {isImporting && (
        <Card>
          <JobProgress label={t('importing', { percent })} percent={percent} hint={t('canLeave')} />
        </Card>
      )}
      {!uploadProgress && !isImporting && (
        <>
          {failureReason ? (
            <Banner
              tone="danger"
              message={`${t(`failure.${failureReason}`)} ${path ? t('failurePath', { path }) : ''}`}
            />
          ) : (
            <Text color="textMuted" align="center">
              {t('introduction')}
            </Text>
          )}
          <OnlineButton
            label={t('chooseFile')}
            icon={Archive}
            error={upload.errorMessage}
            isBusy={upload.isPending}
            onPress={upload.run}
          />
        </>
      )}
    </>
  );
}

export function ImportArchiveScreen() {
  const t = useMessages(importMessages);
  return (
    <Screen title={t('title')} width="form">
      <ImportSteps />
    </Screen>
  );
}
