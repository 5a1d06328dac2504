import { expect, test } from './support';
import { createScannedPdf } from './support/files';
import {
  chooseFiles,
  createPhotoFiles,
  createStoryFixture,
  denyPermission,
  getButton,
  openMemoryEditor,
  saveMemory,
} from './support/memory-editor';

const getPhotoPaths = (...names) => names.map((name) => `test-fixtures/photos/${name}`);
const sortPages = (files) => files.toSorted((left, right) => left.pageIndex - right.pageIndex);

test('acceptance 11: with the camera denied, the Document editor explains why and offers settings and images', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, waitForReadyFiles } = await createStoryFixture(server);
  const page = await openApp(owner, storyPath, { isFullBrowser: true });
  await denyPermission(page, 'camera');
  await openMemoryEditor(page, 'Document');

  await expect(page.getByRole('alert')).toContainText('The app needs the camera to photograph');
  await getButton(page, 'How to allow it in settings').click();
  await expect(page.getByText('open the site settings and choose Allow')).toBeVisible();
  await chooseFiles(page, 'Choose images or a PDF', await createPhotoFiles(1));
  await expect(page.getByText('Page 1')).toBeVisible();
  await saveMemory(page);
  await waitForReadyFiles(1);
});

test('a document takes pages from images, a PDF and the camera, and they can be rearranged later', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows, waitForReadyFiles } = await createStoryFixture(server);
  const page = await openApp(owner, storyPath);
  await openMemoryEditor(page, 'Document');
  await chooseFiles(page, 'Choose images or a PDF', [
    ...(await createPhotoFiles(2)),
    { name: 'torn.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n1 0 obj') },
    await createScannedPdf(await createPhotoFiles(2), [300, 600]),
  ]);
  await expect(page.getByText('Page 4')).toBeVisible();
  await expect(page.getByText("“torn.pdf” wasn't added: the file is damaged")).toBeVisible();
  await getButton(page, 'Scan pages').click();
  await getButton(page, 'Take picture').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Page 5')).toBeVisible();
  await getButton(page, 'Move page 2 earlier').click();
  await getButton(page, 'Rotate page 1').click();
  await page.getByRole('radio', { name: 'Letter' }).click();
  await saveMemory(page);

  const pages = sortPages(await waitForReadyFiles(5));
  expect(pages.slice(0, 4)).toMatchObject([
    { width: 101, rotationDegrees: 90 },
    { width: 100, rotationDegrees: 0 },
    { width: 1280, height: 2560 },
    { width: 1280, height: 2560 },
  ]);
  expect(await listRows('memory')).toMatchObject([{ type: 'document', docKind: 'letter' }]);

  await page.goto(`${storyPath}/memories/${pages[0].memoryId}/edit`);
  await getButton(page, 'Remove page 2').click();
  await getButton(page, 'Move page 1 later').click();
  await saveMemory(page);
  await expect
    .poll(async () => sortPages(await listRows('mediaFile')))
    .toMatchObject([2, 0, 3, 4].map((index, pageIndex) => ({ id: pages[index].id, pageIndex })));
});

test('a batch prefills each photo, names bad files, flags duplicates and shares a location only on request', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath, listRows, waitForReadyFiles } =
    await createStoryFixture(server);
  const albumId = await owner.createRow(storyId, 'album', { name: 'Shoebox' });
  const page = await openApp(owner, storyPath);
  await openMemoryEditor(page, 'Photo');
  await chooseFiles(
    page,
    'Choose photos',
    getPhotoPaths(
      '1968 wedding.jpg',
      'empty.jpg',
      'gps-south-west.jpg',
      'truncated.jpg',
      'caption-xmp.jpg',
      'phone.heic',
    ),
  );
  await expect(getButton(page, 'Save 4 photos')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveText([
    "“empty.jpg” wasn't added: the file is empty.",
    "“truncated.jpg” wasn't added: the file is damaged or incomplete.",
  ]);
  await getButton(page, 'Photo 1 1968').click();
  await page.getByLabel('Caption (optional)').fill('The wedding');
  await page.getByLabel('Date', { exact: true }).fill('June 1968');
  await getButton(page, 'Add details').click();
  await getButton(page, 'Album No album').click();
  await page.getByRole('checkbox', { name: 'Shoebox' }).click();
  await saveMemory(page, 'Save 4 photos');

  await waitForReadyFiles(4);
  const memories = await listRows('memory');
  expect(memories).toMatchObject(Array(4).fill({ type: 'photo', albumId, placeId: null }));
  expect(memories.filter(({ title }) => title !== null)).toHaveLength(2);
  expect(memories).toContainEqual(
    expect.objectContaining({ title: 'The wedding', date: '1968-06-01', datePrecision: 'month' }),
  );
  expect(await listRows('place')).toEqual([]);

  await openMemoryEditor(page, 'Photo');
  await chooseFiles(page, 'Choose photos', getPhotoPaths('gps-south-west.jpg'));
  await expect(page.getByText('Already added')).toBeVisible();
  const placeCheckbox = page.getByRole('checkbox', { name: 'Use the place where it was taken' });
  await placeCheckbox.click();
  await expect(placeCheckbox).toBeChecked();
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Take picture').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Photo 2 Add a caption or a date')).toBeVisible();
  await saveMemory(page, 'Save 2 photos');
  await waitForReadyFiles(6);
  expect((await listRows('place')).map(({ lat, lng }) => [lat < 0, lng < 0])).toEqual([
    [true, true],
  ]);
});
