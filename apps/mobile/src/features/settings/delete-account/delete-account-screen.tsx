import { canManageStory, toTimestamp } from '@storytelling/domain';
import Info from 'lucide-react-native/icons/info';
import { useStore } from 'zustand';
import { useMessages } from '../../../i18n';
import { useAccount, useUser } from '../../../shell';
import { Banner, Column, LoadingState, SaveAttemptContext, Screen, Text } from '../../../ui';
import { OnlineButton } from '../../connection';
import { ContributionsField } from './contributions-field';
import { messages } from './messages';
import { OwnedStoryField } from './owned-story-field';
import { useAccountDeletion } from './use-account-deletion';

export function DeleteAccountScreen() {
  const t = useMessages(messages);
  const account = useAccount();
  const { entitlementActiveUntil } = useUser();
  const { isLoaded, summaries } = useStore(account.storyList);
  const deletion = useAccountDeletion();
  const isSubscribed = (entitlementActiveUntil ?? '') > toTimestamp(account.getEffectiveTime());

  return (
    <Screen title={t('title')}>
      <Text>{t('introduction')}</Text>
      {isSubscribed && <Banner icon={Info} message={t('subscription')} />}
      {!isLoaded && <LoadingState cardCount={1} />}
      <Column gap="xl">
        <SaveAttemptContext value={deletion.submit.saveAttempt}>
          {deletion.ownedSummaries.map((summary) => (
            <OwnedStoryField
              key={summary.story.id}
              summary={summary}
              choice={deletion.choiceByStoryId[summary.story.id] ?? null}
              isSubmitted={deletion.submit.isSubmitted}
              onChange={(choice) => deletion.setChoice(summary.story.id, choice)}
            />
          ))}
        </SaveAttemptContext>
        {/* A user with no story may have left one that still holds their memories. */}
        <ContributionsField
          joinedStories={summaries.flatMap((summary) =>
            canManageStory(summary) ? [] : summary.story,
          )}
          keepContributions={deletion.keepContributions}
          onChange={deletion.setKeepContributions}
        />
        {/* Not pinned, so that every question is seen before it. */}
        <OnlineButton
          label={t('submit')}
          variant="danger"
          isDisabled={!isLoaded}
          isBusy={deletion.submit.isPending}
          error={deletion.submit.errorMessage}
          onPress={deletion.submit.run}
        />
      </Column>
    </Screen>
  );
}
