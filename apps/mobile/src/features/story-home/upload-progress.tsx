import { useMessages } from '../../i18n';
import { useSyncStatus } from '../../shell';
import { Column, getContentColumnStyle, ProgressBar, Row, spacing, Text } from '../../ui';
import { messages } from './messages';

export function UploadProgress() {
  const t = useMessages(messages);
  const { uploadProgress, isOnline } = useSyncStatus();
  // A single file's own badge says as much.
  if (!uploadProgress || uploadProgress.totalCount < 2 || !isOnline) return null;
  const { uploadedCount, totalCount } = uploadProgress;
  const label = t('uploadProgress', { uploadedCount, count: totalCount });
  return (
    <Row gap="md" style={[getContentColumnStyle(), { paddingBottom: spacing.sm }]}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Column isFlexible>
        <ProgressBar label={label} fraction={uploadedCount / totalCount} />
      </Column>
    </Row>
  );
}
