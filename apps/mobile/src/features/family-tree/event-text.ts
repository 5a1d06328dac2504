import {
  countCodePoints,
  formatPartialDate,
  MAX_BODY_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  parsePartialDate,
} from '@storytelling/domain';
import type { TreeEvent } from '@storytelling/domain/gedcom';
import type { Translate } from '../../i18n';
import type { messages } from './messages';

type TranslateTree = Translate<typeof messages>;

const DATE_KEYWORDS = ['ABT', 'CAL', 'EST', 'BEF', 'AFT', 'BET', 'AND', 'FROM', 'TO'] as const;
/** A word that precedes a date. */
const DATE_PREFIX_PATTERN = /\b([a-z]+)\.?(?= (?:[a-z]{3} )?\d)/gi;
const ABBREVIATED_DATE_PATTERN =
  /\b(?:\d{1,2} )?(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC) \d{4}\b/gi;

/** Replaces GEDCOM's keywords and month codes: "about June 1947" for "ABT JUN 1947". */
export function formatDateText(t: TranslateTree, dateText: string, locale: string): string {
  return dateText
    .replace(DATE_PREFIX_PATTERN, (prefix, word: string) => {
      const keyword = DATE_KEYWORDS.find((candidate) => candidate === word.toUpperCase());
      return keyword ? t(`keyword.${keyword}`) : prefix;
    })
    .replace(ABBREVIATED_DATE_PATTERN, (abbreviatedDate) => {
      const result = parsePartialDate(abbreviatedDate, 'en');
      return result.ok ? formatPartialDate(result, locale) : abbreviatedDate;
    });
}

/** The smallest jurisdiction: "Lyon" for "Lyon, Rhône, France". */
export function getPlaceName(placeText: string): string {
  return placeText.replace(/,.*/s, '');
}

function getKindTitle(t: TranslateTree, { kind, relatedName: name, place }: TreeEvent): string {
  if (kind === 'residence' && place) return t('named.residence', { name: getPlaceName(place) });
  if (name === null) return t(`kind.${kind}`);
  const hasNamedForm =
    kind === 'marriage' || kind === 'engagement' || kind === 'divorce' || kind === 'childBirth';
  return hasNamedForm ? t(`named.${kind}`, { name }) : `${t(`kind.${kind}`)}: ${name}`;
}

/** The most specific title that fits on one line within MAX_EVENT_TITLE_LENGTH. */
export function getEventTitle(t: TranslateTree, event: TreeEvent): string {
  const { kind, category, detail } = event;
  const kindTitle = getKindTitle(t, event);
  const isNamedByDetail = ['education', 'graduation', 'career'].includes(category);
  const titles = [
    ...(detail && kind === 'other' ? [detail] : []),
    ...(detail && isNamedByDetail ? [`${kindTitle}: ${detail}`] : []),
    kindTitle,
  ];
  const isValid = (title: string) =>
    countCodePoints(title) <= MAX_EVENT_TITLE_LENGTH && !title.includes('\n');
  return titles.find(isValid) ?? t(`kind.${kind}`);
}

/** Keeps what the tree says beyond the event's title, date and place. */
export function getEventDescription(
  t: TranslateTree,
  event: TreeEvent,
  isPlaceExact: boolean,
  locale: string,
): string {
  const { date, dateText, isApproximate, place, detail, relatedName } = event;
  const title = getEventTitle(t, event);
  const lines = [
    dateText &&
      (isApproximate || date === null) &&
      t('dateNote', { text: formatDateText(t, dateText, locale) }),
    place && !isPlaceExact && t('placeNote', { text: place }),
    ...[relatedName, detail].filter((text) => text && !title.includes(text)),
  ];
  return [...lines.filter(Boolean).join('\n')].slice(0, MAX_BODY_LENGTH).join('');
}
