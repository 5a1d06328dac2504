import {
  BOOK_SIZES,
  bookOptionsSchema,
  exportsApi,
  MAX_BOOK_MEMORIES,
  MAX_BOOK_TITLE_LENGTH,
  MAX_DEDICATION_LENGTH,
} from '@storytelling/domain';
import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useLocale, useMessages } from '../../i18n';
import {
  routes,
  useAction,
  useEndpointMutation,
  useIsStoryComplete,
  useStoryId,
} from '../../shell';
import {
  Button,
  ChoiceGroup,
  Disclosure,
  EmptyState,
  Screen,
  Text,
  TextField,
  useTheme,
} from '../../ui';
import { OnlineButton } from '../connection';
import { ExclusionFields } from './exclusion-fields';
import { messages } from './messages';
import { useBookContents } from './use-book-contents';
import { useBookForm } from './use-book-form';

export function BookScreen() {
  const t = useMessages(messages);
  const { isNarrow } = useTheme();
  const router = useRouter();
  const storyId = useStoryId();
  const isStoryComplete = useIsStoryComplete();
  const { language } = useLocale();
  const { form, updateForm } = useBookForm();
  const { chapters, memoryCount, isEmpty } = useBookContents(form);
  const createExport = useEndpointMutation(exportsApi.createExport);
  const book = bookOptionsSchema.safeParse(form).data;
  const isTooLarge = memoryCount > MAX_BOOK_MEMORIES;
  const hasExclusions = [form.excludedKinds, form.excludedDecades, form.excludedIds].some(
    ({ length }) => length > 0,
  );

  function findProblem(): string | null {
    if (isTooLarge) return t('tooLarge', { count: MAX_BOOK_MEMORIES });
    if (isEmpty) return t(chapters.length > 0 ? 'allExcluded' : 'empty');
    return book ? null : t('textTooLong');
  }
  const problem = findProblem();

  const submit = useAction(async () => {
    if (problem) return;
    await createExport.mutateAsync({
      params: { storyId },
      body: { format: 'pdf', language, book },
    });
    router.dismissTo(routes.export(storyId));
  });

  if (isStoryComplete && chapters.length === 0) {
    return (
      <Screen title={t('screenTitle')}>
        <EmptyState illustration="album" title={t('empty')} message={t('emptyMessage')}>
          <Button
            label={t('openStory')}
            onPress={() => router.dismissTo(routes.timeline(storyId))}
          />
        </EmptyState>
      </Screen>
    );
  }

  const summary = (
    <Text variant="caption" color="textMuted" align="center" role="status">
      {t('summary', { count: memoryCount })}
    </Text>
  );
  return (
    <Screen
      title={t('screenTitle')}
      footer={
        <>
          {!isNarrow && summary}
          <OnlineButton
            label={t('create')}
            icon={BookOpen}
            onPress={submit.run}
            isBusy={submit.isPending}
            error={submit.isSubmitted ? (problem ?? submit.errorMessage) : null}
          />
        </>
      }
    >
      <TextField
        label={t('title')}
        variant="story"
        value={form.title}
        onChangeText={(title) => updateForm({ title })}
        maxLength={MAX_BOOK_TITLE_LENGTH}
      />
      <TextField
        label={t('dedication')}
        hint={t('dedicationHint')}
        variant="story"
        multiline
        minLineCount={3}
        value={form.dedication}
        onChangeText={(dedication) => updateForm({ dedication })}
        maxLength={MAX_DEDICATION_LENGTH}
      />
      <ChoiceGroup
        label={t('size')}
        layout="rows"
        options={BOOK_SIZES.map((value) => ({
          value,
          label: t(`size.${value}`),
          description: t(`sizeHint.${value}`),
        }))}
        value={form.size}
        onChange={(size) => updateForm({ size })}
      />
      {chapters.length > 0 && (
        <Disclosure label={t('leaveOut')} isInitiallyOpen={hasExclusions} hasError={isTooLarge}>
          <ExclusionFields value={form} chapters={chapters} onChange={updateForm} />
        </Disclosure>
      )}
      {isNarrow && summary}
    </Screen>
  );
}
