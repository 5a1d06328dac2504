import { selectAuthorName } from '@storytelling/client';
import { sharedMessages, useMessages } from '../../i18n';
import { useStory } from './story-context';

/** The display name of a current or former member of the open story, or an imported row's credit. */
export function useMemberName(userId: string | null, creditName: string | null = null): string {
  const t = useMessages(sharedMessages);
  const name = useStory((view) => selectAuthorName(view, { authorId: userId, creditName }));
  return name ?? t(userId === null ? 'formerMember' : 'unnamedMember');
}
