import { selectAuthorName, type Authorship } from '@storytelling/client';
import { sharedMessages, useMessages } from '../../i18n';
import { useStory } from '../../shell';

export function useAuthorName(item: Authorship): string {
  const t = useMessages(sharedMessages);
  const name = useStory((view) => selectAuthorName(view, item));
  return name ?? t(item.authorId === null ? 'formerMember' : 'unnamedMember');
}
