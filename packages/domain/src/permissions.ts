import type { EntityName, Fields, Role } from './entities';
import type { Operation } from './mutations';

// Row-level security enforces the same rules in PostgreSQL. One table of cases tests both.

export interface Actor {
  userId: string;
  role: Role;
}

interface AuthoredItem {
  authorId: string | null;
}

/** An answer through a link is added by its narrator, although the asker is its author. */
export function isAddedBy(
  item: AuthoredItem & { isLinkAnswer?: boolean },
  userId: string,
): boolean {
  return item.authorId === userId && !item.isLinkAnswer;
}

export function canAddContent({ role }: Pick<Actor, 'role'>): boolean {
  return role !== 'viewer';
}

export function canEditAllContent({ role }: Pick<Actor, 'role'>): boolean {
  return role === 'owner' || role === 'editor';
}

/** Story settings, members and invites. */
export function canManageStory({ role }: Pick<Actor, 'role'>): boolean {
  return role === 'owner';
}

/** Also decides who can delete, restore and purge `item`. */
export function canEditItem(actor: Actor, item: AuthoredItem): boolean {
  return canEditAllContent(actor) || (canAddContent(actor) && item.authorId === actor.userId);
}

export function canLinkMemory(actor: Actor, event: AuthoredItem, memory: AuthoredItem): boolean {
  return canEditItem(actor, event) || canEditItem(actor, memory);
}

/**
 * Decides whether `actor` may apply `operation` to `row`, which for `create` is the new row.
 * `findRow` resolves the row's parents.
 */
export function canMutateRow(
  actor: Actor,
  { entity, operation }: { entity: EntityName; operation: Operation },
  row: AuthoredItem & Fields,
  findRow: (entity: EntityName, id: string) => AuthoredItem | undefined,
): boolean {
  const getParent = (parentEntity: EntityName, id: unknown) =>
    (typeof id === 'string' ? findRow(parentEntity, id) : undefined) ?? { authorId: null };
  switch (entity) {
    case 'story':
      // Deleting a story has its own route, which requires the subject's name.
      return canManageStory(actor) && (operation === 'create' || operation === 'update');
    case 'membership':
      return false;
    case 'album':
      return canEditAllContent(actor);
    case 'mediaFile':
      return row.memoryId === null
        ? canManageStory(actor)
        : canEditItem(actor, getParent('memory', row.memoryId));
    case 'eventMemory':
      return canLinkMemory(
        actor,
        getParent('event', row.eventId),
        getParent('memory', row.memoryId),
      );
    case 'comment':
      // A comment carries its author's name, so an editor can delete it but not reword it.
      return canEditItem(actor, row) && (operation !== 'update' || row.authorId === actor.userId);
    case 'memory':
    case 'event':
    case 'place':
    case 'promptAnswer':
      return canEditItem(actor, row);
  }
}
