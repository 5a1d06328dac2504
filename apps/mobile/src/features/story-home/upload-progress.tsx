import { sharedMessages, useMessages } from '../../i18n';
import { useSynchronize, useSyncStatus } from '../../shell';
import { Banner, Column, getContentColumnStyle, ProgressBar, Row, spacing, Text } from '../../ui';
import { messages } from './messages';

const CONTAINER_STYLE = [getContentColumnStyle(), { paddingBottom: spacing.sm }];

export function UploadProgress() {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const synchronize = useSynchronize();
  const { uploadProgress, isOnline, failedItemCount } = useSyncStatus();
  // An item's own badge can be far down a list, or inside a collapsed group.
  if (failedItemCount > 0 && isOnline) {
    return (
      <Column style={CONTAINER_STYLE}>
        <Banner
          message={t('uploadFailed', { count: failedItemCount })}
          action={{ label: tShared('retry'), onPress: synchronize }}
        />
      </Column>
    );
  }
  // A single file's own badge says as much.
  if (!uploadProgress || uploadProgress.totalCount < 2 || !isOnline) return null;
  const { uploadedCount, totalCount } = uploadProgress;
  const label = t('uploadProgress', { uploadedCount, count: totalCount });
  return (
    <Row gap="md" style={CONTAINER_STYLE}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Column isFlexible>
        <ProgressBar label={label} fraction={uploadedCount / totalCount} />
      </Column>
    </Row>
  );
}
