import { selectActiveMembers, type StorySummary } from '@storytelling/client';
import { canManageStory, joinDetails } from '@storytelling/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { sharedMessages, useFormat, useMessages } from '../../../i18n';
import { routes, useAccount } from '../../../shell';
import { Button, ChoiceGroup, Column, FieldError, Skeleton, Text } from '../../../ui';
import { messages } from './messages';

/** The choice that deletes a story. Any other choice is the user id of its new owner. */
export const DELETE_STORY = 'delete';

/** Null until the whole story is on the device, so that no member is missing from the choice. */
function useMembers(storyId: string) {
  const account = useAccount();
  useEffect(() => account.retainStory(storyId), [account, storyId]);
  const state = useStore(account.getStoryStore(storyId));
  if (state.status !== 'ready' || !state.isComplete) return null;
  return selectActiveMembers(state.view);
}

interface OwnedStoryFieldProps {
  summary: StorySummary;
  choice: string | null;
  isSubmitted: boolean;
  onChange: (choice: string) => void;
}

export function OwnedStoryField({
  summary: {
    story: { id, subjectName },
    memoryCount,
  },
  choice,
  isSubmitted,
  onChange,
}: OwnedStoryFieldProps) {
  const t = useMessages(messages);
  const tShared = useMessages(sharedMessages);
  const { formatTimestamp } = useFormat();
  const members = useMembers(id);
  const owner = members?.find(canManageStory);
  const transferOptions = members
    ?.filter((member) => member !== owner)
    .map(({ userId, displayName, role }) => ({
      value: userId,
      label: t('transfer', { name: displayName ?? tShared('unnamedMember') }),
      description: tShared(`role.${role}`),
    }));
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>
        {subjectName}
      </Text>
      {/* An imported copy has the name of its original. */}
      <Text variant="captionStrong">
        {joinDetails(
          tShared('memoryCount', { count: memoryCount }),
          owner && t('joined', { date: formatTimestamp(owner.joinedAt) }),
        )}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('ownedStory')}
      </Text>
      <FieldError
        message={isSubmitted && choice === null ? t('choiceRequired', { subjectName }) : null}
      />
      {transferOptions ? (
        <ChoiceGroup
          label={subjectName}
          isLabelHidden
          layout="rows"
          options={[
            ...transferOptions,
            { value: DELETE_STORY, label: t('deleteStory'), description: t('deleteStoryHint') },
          ]}
          value={choice}
          onChange={onChange}
        />
      ) : (
        <Skeleton height={136} />
      )}
      {transferOptions?.length === 0 && (
        <Text variant="caption" color="textMuted">
          {t('noOtherMembers')}
        </Text>
      )}
      <Button
        label={t('exportStory')}
        accessibilityLabel={t('exportStoryLabel', { subjectName })}
        icon={Download}
        variant="tonal"
        isCompact
        style={{ alignSelf: 'flex-start' }}
        onPress={() => router.push(routes.export(id))}
      />
    </Column>
  );
}
