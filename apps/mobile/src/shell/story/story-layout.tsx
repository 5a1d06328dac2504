import { NetworkError } from '@storytelling/client';
import { idSchema } from '@storytelling/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { errorMessages, sharedMessages, useMessages } from '../../i18n';
import { ErrorState, Screen } from '../../ui';
import { useAccount } from '../account/account-context';
import { messages } from '../messages';
import { AppStack } from '../navigation/app-stack';
import { LoadingScreen, NotFoundScreen } from '../navigation/not-found-screen';
import { useServices } from '../services';
import { useSynchronize } from '../sync/use-synchronize';
import {
  PreviousVisitContext,
  StoryContext,
  useIsStoryComplete,
  useStoryId,
} from './story-context';

function StoryNotFoundScreen() {
  const title = useMessages(errorMessages)('storyNotFound');
  return <NotFoundScreen title={title} message={useMessages(messages)('storyNotFoundMessage')} />;
}

function VisitProvider({ children }: { children: ReactNode }) {
  const account = useAccount();
  const storyId = useStoryId();
  const isComplete = useIsStoryComplete();
  const { reportError } = useServices();
  const [previousVisitAt, setPreviousVisitAt] = useState<string | null>(null);
  useEffect(() => {
    if (!isComplete) return;
    account.markStoryVisited(storyId).then(setPreviousVisitAt, reportError);
    // What arrived during the visit has been seen too. After sign-out there is nothing to mark.
    return () => void account.markStoryVisited(storyId).catch(() => null);
  }, [account, storyId, isComplete, reportError]);
  return <PreviousVisitContext value={previousVisitAt}>{children}</PreviousVisitContext>;
}

/** Renders `children` only while the story is on the device. */
function StoryProvider({ storyId, children }: { storyId: string; children: ReactNode }) {
  const t = useMessages(sharedMessages);
  const account = useAccount();
  const synchronize = useSynchronize();
  const context = useMemo(
    () => ({ storyId, store: account.getStoryStore(storyId) }),
    [account, storyId],
  );
  const status = useStore(context.store, (state) => state.status);
  useEffect(() => account.retainStory(storyId), [account, storyId]);

  switch (status) {
    case 'loading':
      return <LoadingScreen />;
    case 'unavailable':
      return (
        <Screen title={t('appName')}>
          <ErrorState error={new NetworkError()} onRetry={synchronize} />
        </Screen>
      );
    case 'notFound':
      return <StoryNotFoundScreen />;
    case 'ready':
      return (
        <StoryContext value={context}>
          <VisitProvider>{children}</VisitProvider>
        </StoryContext>
      );
  }
}

export function StoryLayout() {
  const storyId = idSchema.safeParse(useLocalSearchParams().storyId).data;
  if (storyId === undefined) return <StoryNotFoundScreen />;
  return (
    <StoryProvider key={storyId} storyId={storyId}>
      <AppStack />
    </StoryProvider>
  );
}
