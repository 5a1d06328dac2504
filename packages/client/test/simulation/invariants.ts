import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENTITY_NAMES } from '@storytelling/domain';
import { expect } from 'vitest';
import { CrashError } from './simulated-device';

/** Lists each text in a row, a deleted row or a revision of the story. */
async function listServerTexts({ server, storyId }) {
  const { rows } = await server.database.pool.query(
    `SELECT unnest(ARRAY[title, body]) AS text FROM memory WHERE story_id = $1
     UNION ALL SELECT unnest(ARRAY[title, description]) FROM event WHERE story_id = $1
     UNION ALL SELECT text FROM revision WHERE story_id = $1`,
    [storyId],
  );
  return rows.flatMap(({ text }) => text ?? []);
}

const listUnsavedItems = (device) => device.testClient.account.unsavedItems.getState();

export async function expectConvergence({ owner, storyId, devices }) {
  const { changes } = await owner.pull(storyId);
  const expectedTables = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, new Map()]));
  for (const { entity, id, row } of changes) {
    if (row) expectedTables[entity].set(id, row);
  }
  for (const { testClient, isMember, getView } of devices) {
    const { account, reportedErrors } = testClient;
    expect(reportedErrors.filter((error) => !(error instanceof CrashError))).toEqual([]);
    expect(account.syncStatus.getState().pendingItemCount, 'queues are empty').toBe(0);
    if (isMember) expect(getView().tables, 'replicas converge').toEqual(expectedTables);
    else expect(account.getStoryStore(storyId).getState()).toEqual({ status: 'notFound' });
  }
}

export async function expectSingleApplication(simulation) {
  const message = 'no mutation applies twice';
  for (const { results } of simulation.ledger.acceptedMutations.values()) {
    expect(results, message).toEqual(results.map(() => results[0]));
  }
  const texts = await listServerTexts(simulation);
  expect(texts, message).toEqual([...new Set(texts)]);
}

export async function expectNoLostText(simulation) {
  const { server, storyId, ledger } = simulation;
  const serverTexts = await listServerTexts(simulation);
  const acceptedTexts = [...ledger.acceptedMutations.values()].flatMap(({ fields }) =>
    Object.values(fields),
  );
  for (const { device, text, isOverwritten, isDeletedByAuthor } of ledger.texts) {
    if (acceptedTexts.includes(text)) {
      expect(serverTexts, 'accepted text is in a row or a revision').toContain(text);
    } else if (!isOverwritten && !isDeletedByAuthor) {
      const unsavedTexts = listUnsavedItems(device).flatMap(({ fields }) => Object.values(fields));
      expect(unsavedTexts, 'refused text is in "Not saved"').toContain(text);
    }
  }
  const { rows } = await server.database.pool.query(
    `SELECT id FROM memory WHERE story_id = $1 AND deleted_at IS NOT NULL
     UNION ALL SELECT id FROM event WHERE story_id = $1 AND deleted_at IS NOT NULL`,
    [storyId],
  );
  expect(
    rows.filter(({ id }) => !ledger.deletedIds.has(id)),
    'only users delete',
  ).toEqual([]);
}

export async function expectNoLostFile({ server, storyId, ledger }) {
  const { rows } = await server.database.pool.query(
    `SELECT id FROM media_file WHERE story_id = $1 AND status <> 'pending'`,
    [storyId],
  );
  for (const { device, rowId, mediaId, sha256, isDeletedByAuthor } of ledger.files) {
    if (rows.some(({ id }) => id === mediaId)) {
      const content = readFileSync(
        join(server.settings.MEDIA_DIRECTORY, 'stories', storyId, rowId, `${mediaId}.jpg`),
      );
      expect(createHash('sha256').update(content).digest('hex'), 'checksums match').toBe(sha256);
    } else if (!isDeletedByAuthor) {
      const paths = listUnsavedItems(device).flatMap(({ files }) => files.map(({ path }) => path));
      const digests = await Promise.all(paths.map(device.testClient.services.fileStore.digestFile));
      expect(
        digests.map((digest) => digest?.sha256),
        'a file that the server lacks is in "Not saved"',
      ).toContain(sha256);
    }
  }
}
