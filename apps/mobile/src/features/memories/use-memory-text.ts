import type { Memory } from '@storytelling/domain';
import { useFormat, useLocale, useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { findPromptText } from '../prompts';
import { capitalizeText, getExcerpt } from './memory-text';
import { messages } from './messages';

const TITLE_EXCERPT_LENGTH = 80;

export function useMemoryText() {
  const t = useMessages(messages);
  const { formatDate } = useFormat();
  const { language } = useLocale();
  const subjectName = useStory((view) => view.story.subjectName);
  const findTitle = ({ title, body, promptId, question }: Memory) => {
    const promptText = promptId === null ? null : findPromptText(promptId, language, subjectName);
    const text = title ?? body ?? promptText ?? question;
    return text === null ? null : getExcerpt(text, TITLE_EXCERPT_LENGTH);
  };
  return {
    /** A short name from the title, the body or the question. Null if the memory has none. */
    findTitle,
    /** As `findTitle`, with the name of the memory's type as the fallback. */
    getTitle: (memory: Memory) => findTitle(memory) ?? t(`name.${memory.type}`),
    getDateText: ({ date, datePrecision }: Memory) =>
      date === null || datePrecision === null
        ? null
        : capitalizeText(formatDate({ date, datePrecision })),
  };
}
