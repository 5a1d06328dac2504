import { expect, test } from 'vitest';
import { startFixtureServer } from '../../test/story-fixture';
import {
  buildCreate,
  buildDelete,
  buildRestore,
  EVENT_FIELDS,
  PLACE_FIELDS,
} from '../../test/test-content';

const { createStoryFixture } = await startFixtureServer();

test.each([
  ['before the deletion is sent', false],
  ['after the tombstones were pulled', true],
])('undo shows the memory with its children at once, offline, %s', async (_name, isPulled) => {
  const { device, network, storyId, commit, saveText, getView, getStatus } =
    await createStoryFixture();
  const place = buildCreate('place', PLACE_FIELDS);
  const event = buildCreate('event', EVENT_FIELDS);
  await commit(place, event);
  const memoryId = await saveText('The vows', { placeId: place.entityId });
  await commit(
    buildCreate('eventMemory', { eventId: event.entityId, memoryId }),
    buildCreate('comment', { memoryId, body: 'I was there' }),
  );
  await device.synchronize();
  const expectedTables = getView().tables;

  if (isPulled) {
    await commit(buildDelete('memory', memoryId));
    await device.synchronize();
    expect(getView().tables.comment.size + getView().tables.place.size).toBe(0);
  }
  const reconnect = network.disconnect();
  if (!isPulled) await commit(buildDelete('memory', memoryId));
  expect(getView().tables.memory.size).toBe(0);
  await commit(buildRestore('memory', memoryId));
  expect(getView().tables).toEqual(expectedTables);

  await device.restart();
  await device.openStory(storyId);
  expect(getView().tables).toEqual(expectedTables);
  reconnect();
  await device.synchronize();
  expect(getStatus().pendingItemCount).toBe(0);
  expect(getView().tables).toEqual(expectedTables);
});
