import type { MediaStorage } from '../../adapters/media-storage';
import { migrateDatabase } from '../../database';
import type { ServerServices } from '../../services';
import { startRecovery } from '../media';
import { listExpectedObjects, transferObjects } from './stored-objects';

/** Copies a restored database's objects to the media store, and starts to recover the lost ones. */
export async function restoreObjects(
  { database, mediaStorage }: ServerServices,
  backupStorage: MediaStorage,
) {
  const transfer = await transferObjects(
    listExpectedObjects(database),
    backupStorage,
    mediaStorage,
  );
  // The store may still have what the backup lacks.
  const { intactCount, lostObjects } = await transferObjects(transfer.lostObjects, mediaStorage);
  // Recovery writes to the present schema, and the backup can have an earlier one.
  if (lostObjects.length > 0) await migrateDatabase(database);
  const lostKeys = new Set(lostObjects.map(({ key }) => key));
  for (const file of new Set(lostObjects.map((object) => object.file)))
    await database.runAsSystem((transaction) => startRecovery(transaction, file, lostKeys));
  return { intactCount: transfer.intactCount + intactCount, lostObjects };
}
