import { ApiError } from '@storytelling/client';
import { answerLinksApi, languageSchema, SECOND_MS, type LinkQuestion } from '@storytelling/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { errorMessages, LocaleProvider, useLocale, useMessages } from '../../i18n';
import { defineDevicePreference, useEndpointQuery } from '../../shell';
import { ConfirmProvider, ErrorState, LoadingState, Screen, useRootAppearance } from '../../ui';
import { AnswerComposer } from './answer-composer';
import { DeliveryStatus } from './delivery-status';
import { KeptAnswers } from './kept-answers';
import { messages } from './messages';
import { StatusScreen } from './status-screen';
import { useAnswerForm } from './use-answer-form';
import { useAnswerOutbox } from './use-answer-outbox';

const RELOAD_INTERVAL_MS = 10 * SECOND_MS;

/** The language of the last link, for a page whose link is invalid or cannot be loaded. */
const useLastLinkLanguage = defineDevicePreference(
  'answerLanguage',
  languageSchema.nullable().catch(null),
);

function isInvalidLinkError(error: unknown): boolean {
  return error instanceof ApiError && (error.code === 'link_invalid' || error.code === 'not_found');
}

function AnswerPage({ token, query }: { token: string; query: UseQueryResult<LinkQuestion> }) {
  const t = useMessages(messages);
  const tError = useMessages(errorMessages);
  useRootAppearance(useLocale().language);
  const outbox = useAnswerOutbox();
  const [hasSent, setHasSent] = useState(
    outbox.pendingEntries.some((entry) => entry.token === token),
  );
  const form = useAnswerForm(token, () => {
    void outbox.deliverEntries();
    setHasSent(true);
  });

  const refusals = outbox.refusedEntries.filter((entry) => entry.token === token);
  const isLinkInvalid = [query, ...refusals].some(({ error }) => isInvalidLinkError(error));
  const keptAnswers = (
    <KeptAnswers entries={outbox.refusedEntries} draftAnswers={isLinkInvalid ? form.answers : []} />
  );

  // A recording in progress is never cut short. It is offered as a download once it has stopped.
  if (isLinkInvalid && form.recorder.status === 'idle') {
    const hasKeptAnswers = outbox.refusedEntries.length + form.answers.length > 0;
    return (
      <StatusScreen
        illustration={hasKeptAnswers ? null : 'letter'}
        title={tError('linkInvalid')}
        message={t('invalidMessage')}
      >
        {keptAnswers}
      </StatusScreen>
    );
  }
  if (hasSent) {
    return (
      <DeliveryStatus
        outbox={outbox}
        hasRefusal={refusals.length > 0}
        onContinue={() => setHasSent(false)}
      >
        {keptAnswers}
      </DeliveryStatus>
    );
  }
  if (query.data) {
    return (
      <AnswerComposer link={query.data} form={form}>
        {keptAnswers}
      </AnswerComposer>
    );
  }
  return (
    <Screen title={t('title')} header="large">
      {query.isError && !isLinkInvalid ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingState cardCount={1} />
      )}
    </Screen>
  );
}

export function AnswerScreen() {
  // Messengers include the punctuation after a link in it.
  const token = useLocalSearchParams<{ token: string }>().token.replace(/\W+$/, '');
  const query = useEndpointQuery(
    answerLinksApi.getQuestion,
    { params: { token } },
    {
      refetchInterval: ({ state }) =>
        !state.data && !isInvalidLinkError(state.error) && RELOAD_INTERVAL_MS,
    },
  );
  const { language: deviceLanguage } = useLocale();
  const linkLanguage = query.data?.language;
  const [lastLinkLanguage, setLastLinkLanguage] = useLastLinkLanguage();
  useEffect(() => {
    if (linkLanguage) setLastLinkLanguage(linkLanguage);
  }, [linkLanguage, setLastLinkLanguage]);
  return (
    <LocaleProvider preferredLanguage={linkLanguage ?? lastLinkLanguage ?? deviceLanguage}>
      <ConfirmProvider>
        <AnswerPage key={token} token={token} query={query} />
      </ConfirmProvider>
    </LocaleProvider>
  );
}
