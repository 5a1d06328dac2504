import { randomUUID } from 'node:crypto';
import { canMutateRow, ENTITY_NAMES, membersApi, OPERATIONS, ROLES } from '@storytelling/domain';
import { describe, expect, test } from 'vitest';
import { startServerForFile } from '../../../test/server-for-file';

const OWNER = ['owner'];
const EDITORS = ['owner', 'editor'];
const CONTRIBUTORS = ['owner', 'editor', 'contributor'];
const FILE_FIELDS = { mime: 'image/jpeg', bytes: 1, sha256: 'a'.repeat(64) };
const FIELDS_BY_ENTITY = {
  album: { name: 'Summers' },
  place: { label: 'Chapala', lat: 20, lng: -103 },
  memory: { type: 'photo' },
  mediaFile: { ...FILE_FIELDS, memoryId: null },
  event: { title: 'Wedding', category: 'wedding', date: '1968-01-01', datePrecision: 'year' },
  eventMemory: {},
  promptAnswer: { promptId: 'childhood-1' },
  comment: { body: 'That is Luis.' },
};

// `author` and each parent's author are the acting user ('own') or another member ('other').
const PERMISSION_TABLE = [
  { entity: 'story', author: 'other', operations: ['update'], allowedRoles: OWNER },
  { entity: 'story', author: 'other', operations: ['delete'], allowedRoles: [] },
  { entity: 'membership', author: 'other', operations: ['update', 'delete'], allowedRoles: [] },
  { entity: 'album', author: 'own', allowedRoles: EDITORS },
  { entity: 'album', author: 'other', allowedRoles: EDITORS },
  ...['memory', 'event', 'place', 'promptAnswer'].flatMap((entity) => [
    { entity, author: 'own', allowedRoles: CONTRIBUTORS },
    { entity, author: 'other', allowedRoles: EDITORS },
  ]),
  { entity: 'comment', author: 'own', parents: { memory: 'other' }, allowedRoles: CONTRIBUTORS },
  ...[
    { operations: ['update'], allowedRoles: [] },
    { operations: ['delete', 'restore', 'purge'], allowedRoles: EDITORS },
  ].map((rule) => ({ entity: 'comment', author: 'other', parents: { memory: 'own' }, ...rule })),
  { entity: 'mediaFile', author: 'own', allowedRoles: OWNER },
  ...['own', 'other'].flatMap((author) => [
    { entity: 'mediaFile', author, parents: { memory: 'own' }, allowedRoles: CONTRIBUTORS },
    { entity: 'mediaFile', author, parents: { memory: 'other' }, allowedRoles: EDITORS },
    {
      entity: 'eventMemory',
      author,
      parents: { event: 'own', memory: 'other' },
      allowedRoles: CONTRIBUTORS,
    },
    {
      entity: 'eventMemory',
      author,
      parents: { event: 'other', memory: 'own' },
      allowedRoles: CONTRIBUTORS,
    },
    {
      entity: 'eventMemory',
      author,
      parents: { event: 'other', memory: 'other' },
      allowedRoles: EDITORS,
    },
  ]),
];

const cases = PERMISSION_TABLE.flatMap(({ operations = OPERATIONS, parents = {}, ...rule }) =>
  operations
    .filter((operation) => operation !== 'create' || rule.author === 'own')
    .map((operation) => ({ ...rule, parents, operation })),
);

const server = await startServerForFile({ settings: { PROCESS_ROLE: 'api' } });
const { database } = server;
const NOW = new Date().toISOString();

async function createFixture(role) {
  const owner = await server.createUser();
  const storyId = await owner.createStory();
  const other = await server.createMember(owner, storyId, 'editor');
  const own = role === 'owner' ? owner : await server.createUser();
  if (role !== 'owner' && role !== 'non-member')
    await owner.addMember(storyId, own, role === 'removed editor' ? 'editor' : role);
  if (role === 'removed editor')
    await owner.call(membersApi.removeMember, { params: { storyId, userId: own.id } });
  return { storyId, users: { own, other } };
}

/** Stores the parents and, unless the case creates it, the row that the case acts on. */
async function prepareRow({ storyId, users }, { entity, author, parents, operation }) {
  if (!(entity in FIELDS_BY_ENTITY)) {
    return {
      row: await database.db
        .selectFrom(entity)
        .selectAll()
        .where('storyId', '=', storyId)
        .executeTakeFirst(),
    };
  }
  const buildRow = (rowEntity, rowAuthor) => ({
    ...FIELDS_BY_ENTITY[rowEntity],
    id: randomUUID(),
    storyId,
    authorId: users[rowAuthor].id,
  });
  const row = buildRow(entity, author);
  const parentRows = {};
  for (const [parentEntity, parentAuthor] of Object.entries(parents)) {
    parentRows[parentEntity] = buildRow(parentEntity, parentAuthor);
    row[`${parentEntity}Id`] = parentRows[parentEntity].id;
    await database.db.insertInto(parentEntity).values(parentRows[parentEntity]).execute();
  }
  const deletedAt = ['restore', 'purge'].includes(operation) ? NOW : null;
  if (operation !== 'create')
    await database.db
      .insertInto(entity)
      .values({ ...row, deletedAt })
      .execute();
  return { row, parentRows };
}

/** Resolves to the number of rows that the query wrote as `user`, or to its SQLSTATE. */
function executeAs(user, buildQuery) {
  return database
    .runAsUser(user.id, ({ db }) => db.executeQuery(buildQuery(db)))
    .then(
      ({ numAffectedRows }) => Number(numAffectedRows),
      ({ code }) => code,
    );
}

function buildWrite(db, { entity, operation }, row) {
  if (operation === 'create') return db.insertInto(entity).values(row);
  const values = {
    update: { updatedAt: NOW },
    delete: { deletedAt: NOW },
    restore: { deletedAt: null },
    purge: { isPurgeRequested: true },
  };
  return db.updateTable(entity).set(values[operation]).where('id', '=', row.id);
}

test('the table covers every entity', () => {
  expect(new Set(cases.map(({ entity }) => entity))).toEqual(new Set(ENTITY_NAMES));
});

describe.each([...ROLES, 'non-member', 'removed editor'])('%s', async (role) => {
  const fixture = await createFixture(role);
  const { storyId, users } = fixture;
  const isMember = ROLES.includes(role);

  test.each(cases)('$operation $author $entity with parents $parents', async (testCase) => {
    const { entity, operation } = testCase;
    const isAllowed = testCase.allowedRoles.includes(role);
    const { row, parentRows } = await prepareRow(fixture, testCase);
    const sqlRow = (await prepareRow(fixture, testCase)).row;
    const actual = {
      domain:
        isMember &&
        canMutateRow(
          { userId: users.own.id, role },
          testCase,
          row,
          (parentEntity) => parentRows[parentEntity],
        ),
      api: await users.own
        .push(storyId, {
          entity,
          operation,
          entityId: row.id,
          fields: operation === 'create' ? row : {},
        })
        .then(
          ([{ status }]) => status,
          ({ status }) => status,
        ),
      sql: await executeAs(users.own, (db) => buildWrite(db, testCase, sqlRow)),
    };
    if (isAllowed) expect(actual).toEqual({ domain: true, api: 200, sql: 1 });
    else if (isMember) expect(actual).toEqual({ domain: false, api: 403, sql: '42501' });
    else expect(actual).toEqual({ domain: false, api: 404, sql: expect.toBeOneOf([0, '42501']) });
  });

  test.each([...ENTITY_NAMES, 'storyCounter'])('reads %s only as a member', async (table) => {
    const selectRows = ({ db }) => db.selectFrom(table).select('storyId');
    const storyRows = await selectRows(database).where('storyId', '=', storyId).execute();
    expect(
      await database.readAsUser(users.own.id, (transaction) => selectRows(transaction).execute()),
    ).toEqual(isMember ? storyRows : []);
  });
});

test('not even the owner can forge authorship, move a row to another story or DELETE', async () => {
  const fixture = await createFixture('owner');
  const { own, other } = fixture.users;
  const { row } = await prepareRow(fixture, {
    entity: 'memory',
    author: 'own',
    parents: {},
    operation: 'update',
  });
  const otherStoryId = await own.createStory();
  for (const buildQuery of [
    (db) => db.insertInto('memory').values({ ...row, id: randomUUID(), authorId: other.id }),
    (db) => db.updateTable('memory').set({ authorId: other.id }),
    (db) => db.updateTable('memory').set({ storyId: otherStoryId }),
    (db) => db.deleteFrom('memory'),
  ]) {
    expect(await executeAs(own, buildQuery)).toBe('42501');
  }
});

test('every table with a story_id has row-level security and no DELETE grant', async () => {
  const { rows } = await database.pool.query(`
    SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relkind = 'r' AND attname = 'story_id'
      AND (NOT relrowsecurity OR has_table_privilege('storytelling_app', pg_class.oid, 'DELETE'))
  `);
  expect(rows).toEqual([]);
});
