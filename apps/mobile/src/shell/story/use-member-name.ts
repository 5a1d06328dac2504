import { sharedMessages, useMessages } from '../../i18n';
import { useStory } from './story-context';

/** The display name of a current or former member of the open story. */
export function useMemberName(userId: string | null): string {
  const t = useMessages(sharedMessages);
  const membership = useStory((view) =>
    [...view.tables.membership.values()].find((row) => row.userId === userId),
  );
  return membership?.displayName ?? t(userId === null ? 'formerMember' : 'unnamedMember');
}
