import { getDescriptor, type Fields, type UpdateFields } from '../entities';
import type { WritableEntityName } from './mutation';
import { listFieldGroups } from './parse-mutation';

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
  const isChanged = (field: string) => (editedFields[field] ?? '') !== (initialFields[field] ?? '');
  return Object.fromEntries(
    Object.entries(edited).filter(([field]) =>
      (groups.find((group) => group.includes(field)) ?? [field]).some(isChanged),
    ),
  ) as UpdateFields<E>;
}
