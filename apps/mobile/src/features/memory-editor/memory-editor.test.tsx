import { pressButton, renderApp, SAMPLE_IDS } from '../../../test/app';

const PREPARED_PAGE = {
  source: { content: Buffer.from('page') },
  mime: 'image/jpeg',
  width: 600,
  height: 800,
  sourceSha256: '0'.repeat(64),
  metadata: { date: null, datePrecision: null, caption: null, latitude: null, longitude: null },
};

test('undoing the removal of the only scanned page brings back its file', async () => {
  const { account, services } = await renderApp(
    `/stories/${SAMPLE_IDS.story}/memories/new?type=document`,
    {
      services: {
        camera: {
          kind: 'system',
          scanDocument: async () => [{ name: 'scan.jpg', readBytes: async () => new Uint8Array() }],
        },
        photos: { preparePhoto: async () => ({ ok: true, photo: PREPARED_PAGE }) },
      },
    },
  );
  await pressButton('Scan pages');
  await pressButton('Remove page 1');
  await pressButton('Undo');

  const [{ filePaths }] = account.drafts.getState().values();
  expect(await services.fileStore.digestFile(filePaths[0])).toMatchObject({ bytes: 4 });
});
