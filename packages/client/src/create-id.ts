import { v7 as createUuidV7 } from 'uuid';

/** Returns a UUID that sorts after every id created earlier in this process. */
export function createId(): string {
  return createUuidV7();
}
