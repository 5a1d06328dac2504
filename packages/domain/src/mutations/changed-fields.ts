import { getDescriptor, type Fields, type UpdateFields } from '../entities';
import type { WritableEntityName } from './mutation';
import { listFieldGroups } from './parse-mutation';

/** Text is stored trimmed and blank text as null, so neither difference is a change. */
function toComparableValue(value: unknown): unknown {
  return typeof value === 'string' ? value.trim() : (value ?? '');
}

/**
 * Returns the fields of `edited` that differ from `initial`, the values that the editor opened
 * with. Sending only these keeps a relative's concurrent edit of another field.
 */
export function getChangedFields<E extends WritableEntityName>(
  entity: E,
  initial: UpdateFields<E>,
  edited: UpdateFields<E>,
): UpdateFields<E> {
  const groups = listFieldGroups(getDescriptor(entity));
  const initialFields: Fields = initial;
  const editedFields: Fields = edited;
  const isChanged = (field: string) =>
    editedFields[field] !== undefined &&
    toComparableValue(editedFields[field]) !== toComparableValue(initialFields[field]);
  return Object.fromEntries(
    Object.entries(edited).filter(([field]) =>
      (groups.find((group) => group.includes(field)) ?? [field]).some(isChanged),
    ),
  ) as UpdateFields<E>;
}
