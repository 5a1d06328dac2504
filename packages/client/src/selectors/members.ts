import { ROLES, type Membership } from '@storytelling/domain';
import type { StoryView } from '../types';
import { createSelector } from './memoize';
import { compareCreation } from './table-index';

export interface Authorship {
  authorId: string | null;
  creditName?: string | null;
}

const selectMembersByUserId = createSelector(
  (view) => [view.tables.membership],
  ([table]) => new Map([...table.values()].map((member) => [member.userId, member])),
);

/** By role from the owner down, then in the order in which they first joined. */
export const selectActiveMembers = createSelector(
  (view) => [view.tables.membership],
  ([table]): readonly Membership[] =>
    [...table.values()]
      .filter((member) => member.removedAt === null)
      .sort(
        (left, right) =>
          ROLES.indexOf(left.role) - ROLES.indexOf(right.role) || compareCreation(left, right),
      ),
);

/**
 * A member who left keeps their name. Null for a member without a display name, and for a deleted
 * account, whose `authorId` is null.
 */
export function selectAuthorName(view: StoryView, item: Authorship): string | null {
  const member =
    item.authorId === null ? undefined : selectMembersByUserId(view).get(item.authorId);
  return item.creditName ?? member?.displayName ?? null;
}
