import { useLocale, useMessages } from '../../../i18n';
import { DateField, Disclosure } from '../../../ui';
import { PlaceField } from '../../places';
import { messages } from '../messages';
import { areDetailsValid } from '../model/validate-memory-form';
import type { EditorProps } from '../use-memory-editor';
import { LinkFields } from './link-fields';
import { MemoryTextField } from './memory-text-field';

/** The optional fields under "Add details". */
export function DetailsFields({ editor }: EditorProps) {
  const t = useMessages(messages);
  const { locale } = useLocale();
  const { form, draft, memory, isNew } = editor;
  const isPhotoBatch = isNew && form.type === 'photo';
  const hasDate = form.date.text !== '';
  const hasDetails =
    hasDate ||
    form.eventIds.length > 0 ||
    Boolean(form.albumId || form.narratorName || form.transcript);
  return (
    <Disclosure
      isInitiallyOpen={!isNew || hasDetails}
      hasError={editor.isSubmitted && !areDetailsValid(form, locale)}
    >
      {(!isPhotoBatch || form.images.length > 1 || hasDate) && (
        <DateField
          label={t(isPhotoBatch ? 'batchDate' : 'date')}
          value={form.date}
          onChange={(date) => draft.update({ date })}
          isSubmitted={editor.isSubmitted}
        />
      )}
      <LinkFields editor={editor} />
      <MemoryTextField
        editor={editor}
        name="narratorName"
        label={t('narrator')}
        hint={t('narratorHint')}
        autoCapitalize="words"
      />
      {form.type !== 'place' && (
        <PlaceField value={form.place} onChange={(place) => draft.update({ place })} />
      )}
      {(form.type === 'voice' || form.type === 'document') && (
        <MemoryTextField
          editor={editor}
          name="transcript"
          label={t('transcript')}
          hint={t(
            memory?.transcriptSource === 'automatic' ? 'transcriptAutomatic' : 'transcriptHint',
          )}
          variant="story"
          multiline
        />
      )}
    </Disclosure>
  );
}
