import type { Memory } from '@storytelling/domain';
import { router } from 'expo-router';
import { sharedMessages, useMessages } from '../../i18n';
import { routes, useMemberName } from '../../shell';
import {
  Button,
  Dialog,
  IconCircle,
  ListGroup,
  ListRow,
  Text,
  TYPE_ICONS,
  useTheme,
} from '../../ui';
import { AnswerButtons } from './answer-buttons';
import { messages } from './messages';
import { usePromptActions } from './use-prompt-actions';
import type { StoryPrompt } from './use-prompt-catalogue';

function AnswerRow({ memory, onOpen }: { memory: Memory; onOpen: () => void }) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const authorName = useMemberName(memory.authorId, memory.creditName);
  const { isNarrow } = useTheme();
  const { narratorName } = memory;
  return (
    <ListRow
      title={memory.title ?? tShared(`type.${memory.type}`)}
      description={
        narratorName === null
          ? t('addedBy', { name: authorName })
          : t('toldBy', { name: narratorName })
      }
      leading={!isNarrow && <IconCircle icon={TYPE_ICONS[memory.type]} />}
      onPress={() => {
        onOpen();
        router.push(routes.memory(memory.storyId, memory.id));
      }}
    />
  );
}

export function AnswersDialog({ prompt, onClose }: { prompt: StoryPrompt; onClose: () => void }) {
  const t = useMessages(messages);
  const { memories, canAnswer, canUnmark, answerPrompt, unmarkPrompt } = usePromptActions(
    prompt.id,
  );
  return (
    <Dialog isOpen title={t('answers')} onClose={onClose}>
      <Text variant="story">{prompt.text}</Text>
      {memories.length > 0 ? (
        <ListGroup>
          {memories.map((memory) => (
            <AnswerRow key={memory.id} memory={memory} onOpen={onClose} />
          ))}
        </ListGroup>
      ) : (
        <Text color="textMuted">{t('markedWithoutAnswers')}</Text>
      )}
      {canAnswer && memories.length > 0 && <Text variant="captionStrong">{t('addAnswer')}</Text>}
      {canAnswer && (
        <AnswerButtons
          onAnswer={(type) => {
            onClose();
            answerPrompt(type);
          }}
        />
      )}
      {canUnmark && (
        <Button
          label={t('unmark')}
          variant="text"
          onPress={() => {
            onClose();
            unmarkPrompt();
          }}
        />
      )}
    </Dialog>
  );
}
