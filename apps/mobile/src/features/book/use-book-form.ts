import { bookOptionsSchema } from '@storytelling/domain';
import { useState } from 'react';
import { z } from 'zod';
import { useDescribeError, useLocale } from '../../i18n';
import { useAccount, useStory } from '../../shell';
import { useToast } from '../../ui';

const LETTER_LOCALE_PATTERN = /^en$|-(?:BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

/** Text has no limits here, since an unfinished form is stored too. */
const bookFormSchema = bookOptionsSchema.extend({ title: z.string(), dedication: z.string() });
type BookForm = z.infer<typeof bookFormSchema>;

/** The form is a preference and not a draft, so that it is still there for the next edition. */
export function useBookForm() {
  const { preferences } = useAccount();
  const { locale } = useLocale();
  const story = useStory((view) => view.story);
  const describeError = useDescribeError();
  const showToast = useToast();
  const key = `book:${story.id}`;
  const [form, setForm] = useState(
    () =>
      bookFormSchema.safeParse(preferences.values.getState()[key]).data ??
      bookFormSchema.parse({
        title: story.subjectName,
        dedication: '',
        size: LETTER_LOCALE_PATTERN.test(locale) ? 'letter' : 'a4',
      }),
  );
  const updateForm = (changes: Partial<BookForm>) => {
    const nextForm = { ...form, ...changes };
    setForm(nextForm);
    preferences
      .setValue(key, nextForm)
      .catch((error: unknown) => showToast({ message: describeError(error) }));
  };
  return { form, updateForm };
}
