import { z } from 'zod';
import { idSchema, timestampSchema } from '../scalars';

/** In dependency order: a row's parents precede it. */
export const ENTITY_NAMES = [
  'story',
  'membership',
  'album',
  'place',
  'memory',
  'mediaFile',
  'event',
  'eventMemory',
  'promptAnswer',
  'comment',
] as const;
export type EntityName = (typeof ENTITY_NAMES)[number];

const baseFields = {
  id: idSchema,
  storyId: idSchema,
  /** Null after the author deleted their account. */
  authorId: idSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The `updatedAt` of the winning edit of each field that changed since creation. */
  fieldVersions: z.record(z.string(), timestampSchema),
};
export type BaseRow = z.infer<z.ZodObject<typeof baseFields>>;

type Shape = Record<string, z.ZodType>;
type Values<S extends Shape> = { [K in keyof S]: z.output<S[K]> };
export type Fields = Record<string, unknown>;

export interface Reference {
  entity: EntityName;
  /** A row is hidden and deleted together with its parent. Other references may dangle. */
  isParent: boolean;
}

interface EntityDefinition<
  Immutable extends Shape,
  Editable extends Shape,
  Server extends Shape,
  Defaults extends Fields,
> {
  /** Set by the `create` mutation only. */
  immutableFields: Immutable;
  editableFields: Editable;
  /** Set by the server. A mutation's values for them are ignored. */
  serverFields: Server;
  /** Initial values of non-nullable fields. Every other omitted field starts as null. */
  defaults: Defaults;
  /** Fields that are written and merged as one. */
  fieldGroups?: readonly (readonly string[])[];
  /** A field group of a calendar date and its precision. */
  dateFields?: readonly [date: string, precision: string];
  /** Text fields whose overwritten or losing values are kept as revisions. */
  revisionFields?: readonly string[];
  references?: Readonly<Record<string, Reference>>;
  /** Returns the violated rule that spans several fields, or null. */
  findViolation?(row: Values<Immutable & Editable>): string | null;
  /** Returns the server fields that follow from `changedFields`. */
  deriveFields?(
    changedFields: Partial<Values<Editable>>,
    row: BaseRow,
    isNew: boolean,
  ): Partial<Values<Server>>;
}

export interface EntityDescriptor extends EntityDefinition<Shape, Shape, Shape, Fields> {
  rowSchema: z.ZodObject;
  createSchema: z.ZodObject;
  updateSchema: z.ZodObject;
}

export function defineEntity<
  Immutable extends Shape,
  Editable extends Shape,
  Server extends Shape,
  const Defaults extends Fields,
>(definition: EntityDefinition<Immutable, Editable, Server, Defaults>) {
  const { immutableFields, editableFields, serverFields } = definition;
  return {
    ...definition,
    rowSchema: z.object({ ...baseFields, ...immutableFields, ...editableFields, ...serverFields }),
    createSchema: z.strictObject({ ...immutableFields, ...editableFields }),
    updateSchema: z.strictObject(editableFields).partial(),
  };
}
