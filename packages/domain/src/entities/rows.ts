import type { z } from 'zod';
import type { BaseRow, EntityName, Fields, Reference } from './descriptor';
import { getDescriptor, type entities } from './entities';

type Entities = typeof entities;

export type Row<E extends EntityName> = z.infer<Entities[E]['rowSchema']>;
/** A row of any entity, for entity-agnostic code. */
export type AnyRow = BaseRow & Fields;

export type Story = Row<'story'>;
export type Membership = Row<'membership'>;
export type Album = Row<'album'>;
export type Place = Row<'place'>;
export type Memory = Row<'memory'>;
export type MediaFile = Row<'mediaFile'>;
export type StoryEvent = Row<'event'>;
export type EventMemory = Row<'eventMemory'>;
export type PromptAnswer = Row<'promptAnswer'>;
export type MemoryComment = Row<'comment'>;

type NullableKeys<T> = { [K in keyof T]: null extends T[K] ? K : never }[keyof T];
type WithOptionalKeys<T, K> = Omit<T, K & keyof T> & Partial<Pick<T, K & keyof T>>;
type CreateValues<E extends EntityName> = z.infer<Entities[E]['createSchema']>;

export type CreateFields<E extends EntityName> = WithOptionalKeys<
  CreateValues<E>,
  NullableKeys<CreateValues<E>> | keyof Entities[E]['defaults']
>;
export type UpdateFields<E extends EntityName> = z.infer<Entities[E]['updateSchema']>;

export interface RowReference extends Reference {
  field: string;
  id: string;
}

/** Lists the rows that the non-null reference fields in `fields` point to. */
export function listReferences(entity: EntityName, fields: Fields): RowReference[] {
  return Object.entries(getDescriptor(entity).references ?? {}).flatMap(([field, reference]) => {
    const id = fields[field];
    return typeof id === 'string' ? [{ ...reference, field, id }] : [];
  });
}
