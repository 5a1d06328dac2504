import {
  countCodePoints,
  MAX_BODY_LENGTH,
  MAX_CAPTION_LENGTH,
  MAX_MEMORY_TITLE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
  MAX_QUOTE_CONTEXT_LENGTH,
  MAX_QUOTE_LENGTH,
  MAX_TRANSCRIPT_LENGTH,
  type MemoryType,
} from '@storytelling/domain';
import { readDateInput } from '../../../ui';
import type { ImageInput, MemoryForm } from './memory-form';

export type TextFieldName = keyof ReturnType<typeof getTextLimits>;

export function getTextLimits(type: MemoryType) {
  return {
    title: type === 'photo' ? MAX_CAPTION_LENGTH : MAX_MEMORY_TITLE_LENGTH,
    body: type === 'quote' ? MAX_QUOTE_LENGTH : MAX_BODY_LENGTH,
    quoteSpeaker: MAX_NAME_LENGTH,
    quoteContext: MAX_QUOTE_CONTEXT_LENGTH,
    narratorName: MAX_NAME_LENGTH,
    transcript: MAX_TRANSCRIPT_LENGTH,
  };
}

function isWithinLimit(text: string, maxLength: number): boolean {
  return countCodePoints(text.trim()) <= maxLength;
}

export function isPhotoValid({ caption, date }: ImageInput, locale: string): boolean {
  return isWithinLimit(caption, MAX_CAPTION_LENGTH) && readDateInput(date, locale).problem === null;
}

export function hasRequiredContent(form: MemoryForm): boolean {
  switch (form.type) {
    case 'photo':
    case 'document':
      return form.images.length > 0;
    case 'voice':
      // `audio` is null in an edit, and the form offers no Save before a recording exists.
      return form.audio?.file !== null;
    case 'written':
      return `${form.title}${form.body}`.trim() !== '';
    case 'quote':
      return form.body.trim() !== '';
    case 'place':
      return form.place !== null && !form.place.isCleared;
  }
}

/** Checks the fields under "Add details". */
export function areDetailsValid(form: MemoryForm, locale: string): boolean {
  return (
    readDateInput(form.date, locale).problem === null &&
    isWithinLimit(form.narratorName, MAX_NAME_LENGTH) &&
    isWithinLimit(form.transcript, MAX_TRANSCRIPT_LENGTH) &&
    isWithinLimit(form.place?.label ?? '', MAX_PLACE_LABEL_LENGTH)
  );
}

export function isMemoryFormValid(form: MemoryForm, locale: string): boolean {
  const limits = getTextLimits(form.type);
  return (
    hasRequiredContent(form) &&
    (Object.keys(limits) as TextFieldName[]).every((name) =>
      isWithinLimit(form[name], limits[name]),
    ) &&
    areDetailsValid(form, locale) &&
    (form.type !== 'photo' || form.images.every((photo) => isPhotoValid(photo, locale)))
  );
}
