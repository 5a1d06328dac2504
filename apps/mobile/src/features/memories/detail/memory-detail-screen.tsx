import { selectMemoryFiles, selectPlace } from '@storytelling/client';
import {
  canEditItem,
  DELETED_ITEM_RETENTION_DAYS,
  type MediaFile,
  type Memory,
} from '@storytelling/domain';
import { useLocalSearchParams } from 'expo-router';
import { useFormat, useMessages } from '../../../i18n';
import { ItemRemovedScreen, routes, useStory } from '../../../shell';
import { Button, Column, Row, Screen, spacing } from '../../../ui';
import { AskAboutPhotoButton } from '../../ask';
import { CommentSection } from '../../comments';
import { EarlierVersions } from '../../history';
import { PlaceMap } from '../../places';
import { useFileActions } from '../../viewer';
import { Byline } from '../cards/byline';
import { useMemoryText } from '../use-memory-text';
import { messages } from '../messages';
import { EditActions } from './edit-actions';
import { MemoryContent } from './memory-content';
import { LinksSection, QuestionSection, TranscriptSection } from './memory-sections';
import { PhotoAnswersSection } from './photo-answers-section';

function MemoryActions({ memory }: { memory: Memory }) {
  const t = useMessages(messages);
  const title = useMemoryText().findTitle(memory);
  const restoreHint = t('restoreHint', { count: DELETED_ITEM_RETENTION_DAYS });
  return (
    <EditActions
      editorPath={routes.editMemory(memory.storyId, memory.id)}
      deletion={{
        entity: 'memory',
        ids: [memory.id],
        title:
          title === null || title.endsWith('?') ? t('deleteUntitled') : t('deleteTitle', { title }),
        message: `${t(`deleteMessage.${memory.type}`)} ${restoreHint}`,
        toastMessage: t('deleted', { count: 1 }),
      }}
    />
  );
}

function FileActions({ memory, file }: { memory: Memory; file: MediaFile }) {
  return (
    <Row isWrapping>
      {useFileActions(memory, file).map((action) => (
        <Button
          key={action.label}
          {...action}
          variant="secondary"
          isCompact
          style={{ flexGrow: 1, paddingHorizontal: spacing.md }}
        />
      ))}
    </Row>
  );
}

function MemoryDetail({ memory }: { memory: Memory }) {
  const t = useMessages(messages);
  const { formatRelativeTime } = useFormat();
  const files = useStory((view) => selectMemoryFiles(view, memory.id));
  const place = useStory((view) => selectPlace(view, memory));
  const canEdit = useStory((view) => canEditItem(view.actor, memory));
  // The reader offers the actions of each page of a longer document.
  const onlyFile = files.length === 1 && files[0];
  return (
    <Screen title={t(`name.${memory.type}`)} actions={canEdit && <MemoryActions memory={memory} />}>
      <Column gap="xl">
        <QuestionSection memory={memory} />
        <MemoryContent
          memory={memory}
          files={files}
          byline={<Byline item={memory} details={formatRelativeTime(memory.createdAt)} />}
        />
        {onlyFile && <FileActions memory={memory} file={onlyFile} />}
        <PhotoAnswersSection memory={memory} />
        {onlyFile && <AskAboutPhotoButton memory={memory} file={onlyFile} />}
        <TranscriptSection memory={memory} />
        {place && <PlaceMap place={place} />}
        <LinksSection memory={memory} />
        <CommentSection memoryId={memory.id} />
        <EarlierVersions item={memory} />
      </Column>
    </Screen>
  );
}

export function MemoryDetailScreen() {
  const { memoryId } = useLocalSearchParams<{ memoryId: string }>();
  const memory = useStory((view) => view.tables.memory.get(memoryId));
  return memory ? <MemoryDetail memory={memory} /> : <ItemRemovedScreen />;
}
