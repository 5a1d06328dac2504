import { StorageFullError } from '@storytelling/client';
import { importImages } from './import-images';

test('a failed file is named and uses none of the limit, and the others keep their order', async () => {
  const importedNames = [];
  const options = {
    photos: {
      preparePhoto: async ({ name }) =>
        name === 'truncated'
          ? { ok: false, reason: 'corrupt' }
          : { ok: true, photo: { source: name } },
    },
    draftStore: {
      importFile: async (name) => {
        if (name === 'oversized') throw new StorageFullError();
        return { path: name };
      },
    },
    getRemainingCount: () => 3 - importedNames.length,
    onImport: ({ file }) => importedNames.push(file.path),
    onFailure: jest.fn(),
    onExcess: jest.fn(),
    onProgress: jest.fn(),
  };
  const files = ['a', 'truncated', 'b', 'oversized', 'c', 'd', 'e'].map((name) => ({ name }));
  await importImages(options, files);

  expect(importedNames).toEqual(['a', 'b', 'c']);
  expect(options.onFailure.mock.calls.flat()).toEqual([
    { name: 'truncated', reason: 'corrupt' },
    { name: 'oversized', reason: 'storageFull' },
  ]);
  expect(options.onExcess.mock.calls).toEqual([[2, files.slice(-2)]]);
});
