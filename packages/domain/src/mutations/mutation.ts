import { z } from 'zod';
import { ENTITY_NAMES, type CreateFields, type EntityName, type UpdateFields } from '../entities';
import { idSchema, timestampSchema } from '../scalars';

export const OPERATIONS = ['create', 'update', 'delete', 'restore', 'purge'] as const;
export type Operation = (typeof OPERATIONS)[number];

export const mutationSchema = z.object({
  id: idSchema,
  entity: z.enum(ENTITY_NAMES),
  entityId: idSchema,
  operation: z.enum(OPERATIONS),
  fields: z.record(z.string(), z.unknown()).default({}),
  updatedAt: timestampSchema,
});
export type Mutation = z.infer<typeof mutationSchema>;

export type WritableEntityName = Exclude<EntityName, 'membership'>;

/** A mutation as a caller states it, with typed fields and without `id` and `updatedAt`. */
export type MutationInput = {
  [E in WritableEntityName]: { entity: E; entityId: string } & (
    | { operation: 'create'; fields: CreateFields<E> }
    | { operation: 'update'; fields: UpdateFields<E> }
    | { operation: 'delete' | 'restore' | 'purge'; fields?: undefined }
  );
}[WritableEntityName];
