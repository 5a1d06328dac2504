import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { historyApi } from '@storytelling/domain';
import {
  createTestUser,
  downloadFile,
  startRestoredServer,
  waitUntilReady,
} from '@storytelling/server/test';
import { expect, onTestFinished, test } from 'vitest';
import { createClient } from '../../src';
import { createNodeServices } from '../node';

// Each directory holds what one version stored. None is ever rewritten: a format change adds one.
const FORMATS_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../../test-fixtures/stored-formats',
);

test.each(readdirSync(FORMATS_DIRECTORY))(
  'the database, media and device storage of %s open whole',
  async (version) => {
    const resolveFixturePath = (name) => path.join(FORMATS_DIRECTORY, version, name);
    const { storyId, ...expected } = JSON.parse(
      readFileSync(resolveFixturePath('expected.json'), 'utf8'),
    );
    // At the time of their creation the session and the trial have not expired.
    const offsetMs = expected.createdAtMs - Date.now();
    const clock = { now: () => Date.now() + offsetMs };

    const server = await startRestoredServer(resolveFixturePath('backup'), { clock });
    onTestFinished(server.stop);
    const owner = createTestUser(server.url, expected.session, clock);
    expect((await owner.pull(storyId)).changes).toMatchObject(expected.changes);
    expect(
      (await owner.call(historyApi.listDeletedItems, { params: { storyId } })).items,
    ).toMatchObject(expected.deletedItems);
    const params = { storyId, entity: 'memory', entityId: expected.photoId };
    expect(
      (await owner.call(historyApi.listRevisions, { params, query: {} })).revisions,
    ).toMatchObject([{ text: 'First caption' }]);
    expect(await server.runAdminCommand('verify-media')).toContain('Intact files: 6.');
    for (const { id } of expected.changes.filter(({ entity }) => entity === 'mediaFile')) {
      expect((await downloadFile(owner, storyId, id)).length).toBeGreaterThan(0);
    }

    const directory = mkdtempSync(path.join(tmpdir(), 'storytelling-device-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    cpSync(resolveFixturePath('device'), directory, { recursive: true });
    const services = createNodeServices({ serverUrl: server.url, directory, clock });
    for (const [key, value] of Object.entries(expected.secureItems))
      await services.secureStorage.setItem(key, value);
    const client = await createClient(services);
    onTestFinished(client.close);
    const { account } = client.session.getState();
    expect(account.unsavedItems.getState()).toMatchObject([
      { reason: 'removed', fields: { body: 'Two suitcases' } },
    ]);
    expect(account.drafts.getState().get('draft')).toMatchObject({
      value: { title: 'Unfinished' },
      filePaths: [expected.draftFile.path],
    });
    expect(await services.fileStore.digestFile(expected.draftFile.path)).toMatchObject({
      sha256: expected.draftFile.sha256,
    });
    await account.synchronize();
    expect(await waitUntilReady(owner, storyId, expected.queued.mediaId)).toMatchObject({
      sha256: expected.queued.sha256,
    });
    expect(await owner.pullRow(storyId, expected.queued.memoryId)).toMatchObject({
      title: 'Recorded offline',
    });
  },
);
