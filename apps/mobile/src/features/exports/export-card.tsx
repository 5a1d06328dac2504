import { EXPORT_MIMES, exportsApi, joinDetails, type StoryExport } from '@storytelling/domain';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { sharedMessages, useFormat, useLocale, useMessages } from '../../i18n';
import { useAccount, useAction, useServices, useStoryId } from '../../shell';
import { Banner, Button, Card, Column, FieldError, Text } from '../../ui';
import { useIsOnline } from '../connection';
import { FormatHeading } from './format-heading';
import { JobProgress } from './job-progress';
import { exportMessages } from './messages';

function useFileSize(bytes: number | null): string | null {
  const t = useMessages(exportMessages);
  const { formatNumber } = useLocale();
  if (bytes === null) return null;
  return bytes < 1e9
    ? t('megabytes', { size: formatNumber(Math.max(0.1, bytes / 1e6)) })
    : t('gigabytes', { size: formatNumber(bytes / 1e9) });
}

interface ExportCardProps {
  storyExport: StoryExport;
  isLatest: boolean;
  refetchExports: () => Promise<unknown>;
}

export function ExportCard({ storyExport, isLatest, refetchExports }: ExportCardProps) {
  const { id, format, status, progressPercent, fileName, missingFileCount, failureReason } =
    storyExport;
  const t = useMessages(exportMessages);
  const tShared = useMessages(sharedMessages);
  const { formatRelativeTime } = useFormat();
  const fileSize = useFileSize(storyExport.bytes);
  const isOnline = useIsOnline();
  const { api } = useAccount();
  const { sharing } = useServices();
  const params = { storyId: useStoryId(), exportId: id };

  const download = useAction(async () => {
    // The listed URL, or the export itself, may have expired while the screen was open.
    const [{ url }] = await Promise.all([
      api.call(exportsApi.getExport, { params }),
      refetchExports(),
    ]);
    if (url) await sharing.downloadUrl(url, { fileName, mime: EXPORT_MIMES[format] });
  });

  return (
    <Card>
      <Column gap="md">
        <FormatHeading
          format={format}
          headingLevel={3}
          caption={joinDetails(
            t('created', { time: formatRelativeTime(storyExport.createdAt) }),
            fileSize,
          )}
        />
        {status === 'pending' && (
          <JobProgress
            label={t('preparing', { percent: progressPercent })}
            percent={progressPercent}
            hint={t('canLeave')}
          />
        )}
        {failureReason !== null && <Banner tone="danger" message={t(`failure.${failureReason}`)} />}
        {status === 'ready' && (
          <>
            {missingFileCount > 0 && (
              <Banner
                icon={TriangleAlert}
                message={t('missingFiles', { count: missingFileCount })}
              />
            )}
            {storyExport.unprintableWords.length > 0 && (
              <Banner
                icon={TriangleAlert}
                message={t('unprintableWords', { words: storyExport.unprintableWords.join(', ') })}
              />
            )}
            <FieldError message={isOnline ? download.errorMessage : null} />
            <Button
              label={tShared('download')}
              accessibilityLabel={t('download', { fileName })}
              icon={Download}
              variant={isLatest ? 'primary' : 'secondary'}
              isDisabled={!isOnline}
              isBusy={download.isPending}
              onPress={download.run}
            />
            {format === 'zip' && (
              <Text variant="caption" color="textMuted" align="center">
                {t('openingHint')}
              </Text>
            )}
          </>
        )}
      </Column>
    </Card>
  );
}
