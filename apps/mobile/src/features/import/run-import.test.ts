import { StorageFullError } from '@storytelling/client';
import { createStore } from 'zustand';
import { runImport } from './run-import';

jest.mock('../memories', () => jest.requireActual('../memories/memory-text'));
jest.mock('../capture', () => ({
  ...jest.requireActual('../capture/import-images'),
  ...jest.requireActual('../capture/import-result'),
  ...jest.requireActual('../capture/inspect-mp4-file'),
  renderPdfPages: async ({ size: pageCount }, maxPageCount) => ({
    ok: true,
    pageCount,
    pages: Array.from({ length: Math.min(pageCount, maxPageCount) }, (_value, index) => ({
      source: `page ${index}`,
    })),
  }),
}));
jest.mock('../../platform/storage/hash-bytes', () => ({
  hashBytes: async (bytes) => bytes.subarray(5).toString(),
}));

const NAMES = Array.from({ length: 10 }, (_value, index) => `scan ${index}`);

/** The name serves as the file's source, stored path and checksum. */
function createFile(name, signature = '\xFF\xD8\xFF\xE0\0', size = 1) {
  return {
    name,
    size,
    source: name,
    readBytes: async () => Buffer.from(signature + name, 'latin1'),
  };
}

function createFixture(files) {
  const storedPaths = new Set();
  const view = { actor: { role: 'owner' }, tables: { memory: new Map() } };
  const account = {
    getStoryStore: () => ({ getState: () => ({ status: 'ready', view }) }),
    retainStory: () => jest.fn(),
    importFile: async (path) => storedPaths.add(path) && { path },
    commit: jest.fn(),
  };
  const services = {
    photos: {
      preparePhoto: async ({ source }) => ({
        ok: true,
        photo: { source, sourceSha256: source, metadata: { caption: null, latitude: null } },
      }),
    },
    fileStore: { deleteFile: async (path) => storedPaths.delete(path) },
    reportError: jest.fn(),
  };
  const store = createStore(() => ({ stagedFiles: files, albumId: null, run: null }));
  const session = { getState: () => ({ status: 'active', account }) };
  return { services, session, account, store, storyId: 'story', view, storedPaths };
}

test.each([
  ['Stop', 3, ({ store }) => store.getState().run.stop()],
  ['the loss of the role', 3, ({ view }) => (view.actor.role = 'viewer')],
  ['a full device', 2, () => Promise.reject(new StorageFullError())],
])(
  '%s stages the uncommitted files again, and a restart finishes them',
  async (_cause, committedCount, interruptRun) => {
    const fixture = createFixture(NAMES.map((name) => createFile(name)));
    const { account, store, storedPaths, view } = fixture;
    account.commit.mockImplementation(
      async () => account.commit.mock.calls.length === 3 && interruptRun(fixture),
    );
    await runImport(fixture);
    expect(store.getState().stagedFiles.map(({ name }) => name)).toEqual(
      NAMES.slice(committedCount),
    );
    expect([...storedPaths]).toEqual(NAMES.slice(0, committedCount));

    view.actor.role = 'owner';
    await runImport(fixture);
    const { run } = store.getState();
    expect(run).toMatchObject({ finishedCount: 10, totalCount: 10, failures: [], stop: null });
    expect(run.addedFiles.map(({ name }) => name)).toEqual(NAMES);
  },
);

test('a long PDF becomes several documents, and an excessive one is refused', async () => {
  const fixture = createFixture([
    createFile('Atlas.pdf', '%PDF-', 301),
    createFile('Diary.pdf', '%PDF-', 31),
  ]);
  await runImport(fixture);
  expect(fixture.store.getState().run.failures).toEqual([
    { name: 'Atlas.pdf', reason: 'tooLarge' },
  ]);
  const [[, { mutations }]] = fixture.account.commit.mock.calls;
  expect(mutations.map(({ fields }) => fields.title ?? fields.pageIndex)).toEqual([
    'Diary (1/2)',
    ...Array(30).keys(),
    'Diary (2/2)',
    0,
  ]);
});

test.each([
  ['Scan 2021-03-14.pdf', undefined],
  ['2021_03_14_10_30_00.pdf', undefined],
  ['doc20210314103000.pdf', undefined],
  ['CCF19700103.pdf', undefined],
  ['Scan of a letter 1975.pdf', '1975-01-01'],
  ['Letter 2004-05-06.pdf', '2004-05-06'],
])("%s is dated %s, never by the scanner's clock", async (name, expected) => {
  const fixture = createFixture([createFile(name, '%PDF-')]);
  await runImport(fixture);
  const [[, { mutations }]] = fixture.account.commit.mock.calls;
  expect(mutations[0].fields.date).toBe(expected);
});
