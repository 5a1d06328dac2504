import { randomUUID } from 'node:crypto';
import { erasureApi } from '@storytelling/domain';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../test';

const MEMORY_COUNT = 200;
const BATCH_LENGTH = 30;
/** A scan of the story for each memory would read 100 or more. */
const MAX_ENTRIES_PER_MEMORY = 60;

const buildCreate = (entity, fields) => ({
  entity,
  entityId: randomUUID(),
  operation: 'create',
  fields,
});
const buildPlace = () => buildCreate('place', { label: 'Home', lat: 1, lng: 2 });

function buildMemoryWithChildren() {
  const place = buildPlace();
  const memory = buildCreate('memory', { type: 'photo', placeId: place.entityId });
  const memoryId = memory.entityId;
  const event = buildCreate('event', {
    title: 'Trip',
    category: 'other',
    date: '1960-01-01',
    datePrecision: 'year',
  });
  return [
    place,
    memory,
    event,
    buildCreate('mediaFile', { memoryId, mime: 'image/jpeg', bytes: 1, sha256: 'a'.repeat(64) }),
    buildCreate('eventMemory', { memoryId, eventId: event.entityId }),
    buildCreate('comment', { memoryId, body: 'Lovely' }),
  ];
}

async function pushAll(user, storyId, mutations) {
  for (let index = 0; index < mutations.length; index += BATCH_LENGTH) {
    const results = await user.push(storyId, ...mutations.slice(index, index + BATCH_LENGTH));
    expect(results.filter(({ status }) => status !== 200)).toEqual([]);
  }
}

/** Lists the tables and indexes that were read too often since `previousCounts`, which it updates. */
async function listExcessiveReads({ pool }, previousCounts) {
  const clients = await Promise.all(Array.from({ length: pool.totalCount }, () => pool.connect()));
  for (const client of clients)
    await client.query('SELECT pg_stat_force_next_flush()').finally(client.release);
  // Every write replaces the story's one counter row. How many of its dead versions the index still
  // holds depends on other sessions' transactions, so only live rows count there.
  const { rows } = await pool.query(`
    SELECT indexrelname AS name,
      CASE relname WHEN 'story_counter' THEN idx_tup_fetch ELSE idx_tup_read END AS count
    FROM pg_stat_user_indexes WHERE schemaname = 'public'
    UNION ALL
    SELECT relname, seq_tup_read FROM pg_stat_user_tables WHERE schemaname = 'public'
  `);
  return rows.flatMap(({ name, count }) => {
    const readCount = count - (previousCounts.get(name) ?? 0);
    previousCounts.set(name, count);
    return readCount > MEMORY_COUNT * MAX_ENTRIES_PER_MEMORY ? [`${name}: ${readCount}`] : [];
  });
}

/** Autovacuum would replace the statistics under test at a moment that no test controls. */
async function disableAutovacuum({ pool }) {
  const { rows } = await pool.query(`
    SELECT format('ALTER TABLE %I SET (autovacuum_enabled = off)', tablename) AS statement
    FROM pg_tables WHERE schemaname = 'public'
  `);
  await pool.query(rows.map(({ statement }) => statement).join(';'));
}

test.for([0, 1, 10])(
  'reads grow with the changed rows only, when the statistics describe %i small stories',
  async (otherStoryCount) => {
    const server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } });
    onTestFinished(server.stop);
    await disableAutovacuum(server.database);
    for (let index = 0; index < otherStoryCount; index += 1) {
      const user = await server.createUser();
      await pushAll(user, await user.createStory(), buildMemoryWithChildren());
    }
    if (otherStoryCount > 0) await server.database.pool.query('ANALYZE');

    const owner = await server.createUser();
    const storyId = await owner.createStory();
    const editor = await server.createMember(owner, storyId, 'editor');
    const buildCreates = () => Array.from({ length: MEMORY_COUNT }, buildMemoryWithChildren).flat();
    const creates = buildCreates();
    const memories = creates.filter(({ entity }) => entity === 'memory');
    const mutateMemories = (operation, fields?) =>
      pushAll(
        owner,
        storyId,
        memories.map((memory) => ({ ...memory, operation, fields })),
      );
    const steps = {
      async create() {
        const splitIndex = creates.length - 4 * BATCH_LENGTH;
        await pushAll(owner, storyId, creates.slice(0, splitIndex));
        // A GRANT invalidates the cached plans, so they are made again for the grown tables.
        await server.database.pool.query(
          'GRANT SELECT ON ALL TABLES IN SCHEMA public TO CURRENT_USER',
        );
        await pushAll(owner, storyId, creates.slice(splitIndex));
      },
      pull: () => owner.pull(storyId),
      delete: () => mutateMemories('delete'),
      restore: () => mutateMemories('restore'),
      update: () => mutateMemories('update', { title: 'Summer' }),
      deleteAgain: () => mutateMemories('delete'),
      purge: () => mutateMemories('purge'),
      createAfterPurge: () => pushAll(editor, storyId, buildCreates()),
      deleteAccount: () =>
        editor.call(erasureApi.deleteAccount, {
          body: { ownedStories: [], keepContributions: false },
        }),
      createAgain: () => pushAll(owner, storyId, buildCreates()),
      deleteStory: () =>
        owner.call(erasureApi.deleteStory, {
          params: { storyId },
          body: { subjectName: 'Rosa Alvarez' },
        }),
    };
    const previousCounts = new Map();
    for (const [name, runStep] of Object.entries(steps)) {
      await runStep();
      expect.soft(await listExcessiveReads(server.database, previousCounts), name).toEqual([]);
    }
  },
);

test('without statistics, neither purging places nor sharing one scans the story', async () => {
  const server = await startTestServer({ settings: { PROCESS_ROLE: 'api' } });
  onTestFinished(server.stop);
  const { database } = server;
  await disableAutovacuum(database);
  const storyId = await (await server.createUser()).createStory();
  const statements = [
    // At 170 rows the primary key fits one page, and any wider index needs two levels.
    `INSERT INTO place (story_id, label, lat, lng) SELECT $1, 'Home', 1, 2 FROM generate_series(1, 170)`,
    `INSERT INTO memory (story_id, type, place_id) SELECT $1, 'photo', id FROM place`,
    `DELETE FROM place WHERE story_id = $1 AND id <> (SELECT id FROM place LIMIT 1)`,
    `UPDATE memory SET place_id = (SELECT id FROM place) WHERE story_id = $1`,
  ];
  const previousCounts = new Map();
  for (const statement of statements) {
    await database.pool.query(statement, [storyId]);
    expect.soft(await listExcessiveReads(database, previousCounts), statement).toEqual([]);
  }
});
