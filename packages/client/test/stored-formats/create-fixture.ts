import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { historyApi } from '@storytelling/domain';
import { readFixture, startTestServer } from '@storytelling/server/test';
import prepareTestRun from '../../../../apps/server/test/global-setup';
import { mergeCommits } from '../../src';
import { createTestClient } from '../test-client';
import {
  buildCreate,
  buildDelete,
  buildFileMemory,
  buildUpdate,
  createJpeg,
  EVENT_FIELDS,
  PLACE_FIELDS,
} from '../test-content';

// Writes a server backup and a device's storage, in today's formats, to the given directory.

const outputDirectory = path.resolve(process.argv[2]);
const dropTemplate = await prepareTestRun();
const server = await startTestServer();
const owner = await server.createUser('Elena', 'elena@example.test');
const storyId = await owner.createStory({ subjectBirthDate: '1944-03-12' });
await server.createMember(owner, storyId, 'contributor');
const secureItems = {};
const device = await createTestClient(server, {
  user: owner,
  overrideServices: ({ secureStorage }) => ({
    secureStorage: {
      ...secureStorage,
      setItem: (key, value) => secureStorage.setItem(key, (secureItems[key] = value)),
    },
  }),
});
const { account } = device;
const commitParts = (...parts) => account.commit(storyId, mergeCommits(parts));
await device.openStory(storyId);

const recording = {
  type: 'voice',
  contents: [readFixture('audio/voicemail.amr')],
  mime: 'audio/amr',
};
const [album, place, event] = [
  buildCreate('album', { name: 'Summers' }),
  buildCreate('place', PLACE_FIELDS),
  buildCreate('event', EVENT_FIELDS),
];
const photo = await buildFileMemory(account, {
  title: 'First caption',
  albumId: album.entityId,
  placeId: place.entityId,
});
const quote = buildCreate('memory', { type: 'quote', body: 'One suitcase' });
await commitParts(
  album,
  place,
  event,
  quote,
  photo.commit,
  (await buildFileMemory(account, recording)).commit,
  buildCreate('eventMemory', { eventId: event.entityId, memoryId: photo.memoryId }),
  buildCreate('comment', { memoryId: photo.memoryId, body: 'That is Luis.' }),
  buildCreate('promptAnswer', { promptId: 'childhood-kitchen-smell' }),
  buildUpdate('memory', photo.memoryId, { title: 'Año nuevo 👵' }),
);
do await device.synchronize();
while (
  [...device.getView(storyId).tables.mediaFile.values()].some(({ status }) => status !== 'ready')
);

// An edit of a deleted memory fills "Recently deleted" and "Not saved".
await owner.push(storyId, buildDelete('memory', quote.entityId));
await commitParts(buildUpdate('memory', quote.entityId, { body: 'Two suitcases' }));
await device.synchronize();

device.network.disconnect();
const queued = await buildFileMemory(account, { ...recording, title: 'Recorded offline' });
await commitParts(queued.commit);
const draftFile = await account.importFile({ content: createJpeg() }, 'image/jpeg');
await account.saveDraft({
  key: 'draft',
  storyId,
  value: { title: 'Unfinished' },
  filePaths: [draftFile.path],
});
await device.client.close();

await server.runAdminCommand('create-backup', path.join(outputDirectory, 'backup'));
await cp(device.directory, path.join(outputDirectory, 'device'), { recursive: true });
const expected = {
  createdAtMs: Date.now(),
  storyId,
  session: { token: owner.token, user: { id: owner.id } },
  secureItems,
  photoId: photo.memoryId,
  queued: {
    memoryId: queued.memoryId,
    mediaId: queued.mediaIds[0],
    sha256: queued.files[0].sha256,
  },
  draftFile,
  changes: (await owner.pull(storyId)).changes,
  deletedItems: (await owner.call(historyApi.listDeletedItems, { params: { storyId } })).items,
};
await writeFile(
  path.join(outputDirectory, 'expected.json'),
  `${JSON.stringify(expected, null, 2)}\n`,
);
await device.dispose();
await server.stop();
await dropTemplate();
