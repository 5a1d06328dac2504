import type { Memory } from '@storytelling/domain';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useMessages } from '../../../i18n';
import { routes, useStory } from '../../../shell';
import { ListGroup, ListRow } from '../../../ui';
import { MemoryThumbnail } from '../cards/memory-thumbnail';
import { useMemoryText } from '../use-memory-text';
import { messages } from '../messages';

function RelatedMemories({ title, memories }: { title: string; memories: Memory[] }) {
  const t = useMessages(messages);
  const { getTitle } = useMemoryText();
  if (memories.length === 0) return null;
  return (
    <ListGroup title={title}>
      {memories.map((memory) => (
        <ListRow
          key={memory.id}
          title={getTitle(memory)}
          description={memory.narratorName ? t('toldBy', { name: memory.narratorName }) : undefined}
          leading={<MemoryThumbnail memory={memory} size={64} />}
          onPress={() => router.push(routes.memory(memory.storyId, memory.id))}
        />
      ))}
    </ListGroup>
  );
}

/** Links an answer to the photo that it is about, and a photo to its answers. */
export function PhotoAnswersSection({ memory: { id, photoMemoryId } }: { memory: Memory }) {
  const t = useMessages(messages);
  const memories = useStory((view) => view.tables.memory);
  const answers = useMemo(
    () => [...memories.values()].filter((memory) => memory.photoMemoryId === id),
    [memories, id],
  );
  const photo = memories.get(photoMemoryId ?? '');
  return (
    <>
      <RelatedMemories title={t('aboutPhoto')} memories={photo ? [photo] : []} />
      <RelatedMemories title={t('photoAnswers')} memories={answers} />
    </>
  );
}
