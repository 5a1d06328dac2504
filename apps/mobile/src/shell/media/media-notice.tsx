import type { MediaFile } from '@storytelling/domain';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n';
import { Column, Icon, spacing, Text, useTheme } from '../../ui';
import { messages } from '../messages';
import { StoryContext, useStory } from '../story/story-context';
import { useMemberName } from '../story/use-member-name';

const MIN_WIDTH_FOR_TEXT = 96;
const STATUS_ICONS = { pending: Clock, uploaded: Clock, ready: CloudOff, rejected: TriangleAlert };

/** Says why a file of the open story has no URI. */
export function useMediaUnavailableReason({ status, authorId, memoryId }: MediaFile): string {
  const t = useMessages(messages);
  const narratorName = useStory((view) => {
    const memory = view.tables.memory.get(memoryId ?? '');
    return memory?.isLinkAnswer ? memory.narratorName : null;
  });
  const name = useMemberName(authorId, narratorName);
  const isOwnFile = useStory((view) => view.actor.userId === authorId) && narratorName === null;
  switch (status) {
    case 'pending':
      return isOwnFile ? t('mediaWaitingOwn') : t('mediaWaiting', { name });
    case 'uploaded':
      return t('mediaProcessing');
    case 'ready':
      return t('mediaOffline');
    case 'rejected':
      return t('mediaRejected');
  }
}

function ReasonText({ file }: { file: MediaFile }) {
  return (
    <Text variant="small" color="textMuted" align="center">
      {useMediaUnavailableReason(file)}
    </Text>
  );
}

/** Fills the frame of an image that cannot be shown. */
export function MediaNotice({ file }: { file: MediaFile }) {
  const { textScale } = useTheme();
  const isInStory = use(StoryContext) !== null;
  const [width, setWidth] = useState(0);
  return (
    <Column
      gap="xs"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, { padding: spacing.xs }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Icon icon={STATUS_ICONS[file.status]} color="textMuted" size={20} />
      {isInStory && width >= MIN_WIDTH_FOR_TEXT * textScale && <ReasonText file={file} />}
    </Column>
  );
}
