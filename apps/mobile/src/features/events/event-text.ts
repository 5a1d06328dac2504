import { selectPlace } from '@storytelling/client';
import {
  getAgeAtDate,
  joinDetails,
  type PartialDate,
  type Story,
  type StoryEvent,
} from '@storytelling/domain';
import { useMessages } from '../../i18n';
import { useStory } from '../../shell';
import { messages } from './messages';

export function getBirthDate(story: Story): PartialDate | null {
  const { subjectBirthDate: date, subjectBirthDatePrecision: datePrecision } = story;
  return date === null || datePrecision === null ? null : { date, datePrecision };
}

/** The subject's age and the place, as far as they are known: "About 24 · Guadalajara". */
export function useEventFacts(event: StoryEvent): string {
  const t = useMessages(messages);
  const birthDate = getBirthDate(useStory((view) => view.story));
  const place = useStory((view) => selectPlace(view, event));
  const age = birthDate && getAgeAtDate(birthDate, event);
  return joinDetails(
    age && t(age.isApproximate ? 'approximateAge' : 'age', { count: age.years }),
    place?.label,
  );
}
