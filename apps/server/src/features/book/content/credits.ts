import { formatPartialDate, getAgeAtDate, joinDetails, type Memory } from '@storytelling/domain';
import type { ContentEvent, ContentMemory } from '../../story-content';
import { listEvents, listMemories, type Manuscript } from './manuscript';
import { bookMessages } from './messages';
import { isolateText } from './text-blocks';

const MAX_LISTED_CONTRIBUTORS = 40;
const MAX_PRINTED_AGE = 110;

export function formatDate(
  { date, datePrecision }: Pick<Memory, 'date' | 'datePrecision'>,
  { language, options }: Manuscript,
): string | null {
  // English-speaking countries that print on A4 write the day first.
  const locale = language === 'en' ? (options.size === 'a4' ? 'en-GB' : 'en-US') : language;
  return date && datePrecision && formatPartialDate({ date, datePrecision }, locale);
}

export function formatAuthor(authorName: string | null, { language }: Manuscript): string {
  const messages = bookMessages[language];
  return messages.formatAuthor(isolateText(authorName ?? messages.formerMember));
}

export function formatMemoryCredit(memory: ContentMemory, manuscript: Manuscript): string {
  const { place, narratorName, authorName } = memory;
  const isPlaceInTitle = memory.type === 'place' && (memory.title ?? place?.label) === place?.label;
  return joinDetails(
    formatDate(memory, manuscript),
    place && !isPlaceInTitle && isolateText(place.label),
    narratorName && bookMessages[manuscript.language].formatNarrator(isolateText(narratorName)),
    (!narratorName || narratorName !== authorName) && formatAuthor(authorName, manuscript),
  );
}

export function formatEventDate(event: ContentEvent, manuscript: Manuscript): string {
  const { subjectBirthDate: date, subjectBirthDatePrecision: datePrecision } = manuscript.story;
  const age = date && datePrecision ? getAgeAtDate({ date, datePrecision }, event) : null;
  const isAgePrinted = age !== null && age.years > 0 && age.years <= MAX_PRINTED_AGE;
  return joinDetails(
    formatDate(event, manuscript),
    isAgePrinted && bookMessages[manuscript.language].formatAge(age),
  );
}

/** Lists the narrators and authors in order of appearance. */
export function formatContributors({ chapters, language }: Manuscript): string {
  const names = [
    ...listMemories(chapters).flatMap(({ narratorName, authorName, comments }) => [
      narratorName,
      authorName,
      ...comments.map((comment) => comment.authorName),
    ]),
    ...listEvents(chapters).map(({ authorName }) => authorName),
  ];
  const uniqueNames = [...new Set(names)].filter((name) => name !== null).map(isolateText);
  if (uniqueNames.length > MAX_LISTED_CONTRIBUTORS) {
    uniqueNames.splice(MAX_LISTED_CONTRIBUTORS, Infinity, bookMessages[language].otherContributors);
  }
  return new Intl.ListFormat(language).format(uniqueNames);
}
