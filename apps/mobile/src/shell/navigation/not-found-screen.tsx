import { router } from 'expo-router';
import { errorMessages, sharedMessages, useMessages } from '../../i18n';
import { Button, EmptyState, LoadingState, Screen, useGoBack } from '../../ui';
import { messages } from '../messages';
import { useIsStoryComplete } from '../story/story-context';
import { routes } from './routes';

export function LoadingScreen() {
  const t = useMessages(sharedMessages);
  return (
    <Screen title={t('loading')}>
      <LoadingState />
    </Screen>
  );
}

export function NotFoundScreen({ title, message }: { title?: string; message?: string }) {
  const t = useMessages(messages);
  const shownTitle = title ?? t('pageNotFound');
  return (
    <Screen title={shownTitle} header="none">
      <EmptyState
        illustration="search"
        title={shownTitle}
        message={message ?? t('pageNotFoundMessage')}
      >
        <Button label={t('goToStories')} onPress={() => router.dismissTo(routes.stories)} />
      </EmptyState>
    </Screen>
  );
}

function UnavailableScreen({ reason }: { reason: 'removed' | 'forbidden' }) {
  const title = useMessages(errorMessages)(reason);
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const goBack = useGoBack();
  return (
    <Screen title={title} header="none">
      <EmptyState illustration="search" title={title} message={t(`reason.${reason}`)}>
        <Button label={tShared('back')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

/** For a detail screen or an editor whose memory, event or album no longer exists. */
export function ItemRemovedScreen() {
  return useIsStoryComplete() ? <UnavailableScreen reason="removed" /> : <LoadingScreen />;
}

/** For a link to an editor that the user's role does not allow. */
export function ForbiddenScreen() {
  return <UnavailableScreen reason="forbidden" />;
}
