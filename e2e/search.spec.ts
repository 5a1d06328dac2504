import { createPrintedPage } from '../apps/server/test/printed-page';
import { expect, test } from './support';
import { createScannedPdf } from './support/files';
import {
  chooseFiles,
  createStoryFixture,
  getButton,
  openMemoryEditor,
} from './support/memory-editor';
import { waitForServiceWorker } from './support/service-worker';

const LETTER_TEXT =
  'Dear Rosa,\nWe reached the lighthouse on Sunday morning.\nThe children are well and send their love.';

test('a word printed on a scanned letter is found offline, and so are events and places', async ({
  server,
  openApp,
}) => {
  const { owner, storyId, storyPath } = await createStoryFixture(server);
  const placeId = await owner.createRow(storyId, 'place', { label: 'Mérida', lat: 21, lng: -89.6 });
  await owner.createRow(storyId, 'event', {
    title: 'Wedding',
    category: 'wedding',
    date: '1968-01-01',
    datePrecision: 'year',
    placeId,
  });
  const page = await openApp(owner, storyPath, { serviceWorkers: 'allow' });
  const searchField = page.getByRole('textbox', { name: 'Search this story' });
  const letterResult = page.getByRole('button', { name: /Transcript: .*reached the lighthouse/ });

  await openMemoryEditor(page, 'Import photos');
  await chooseFiles(
    page,
    'Choose files',
    await createScannedPdf([{ buffer: await createPrintedPage(LETTER_TEXT) }]),
  );
  await getButton(page, 'Import 1 file').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Search').click();
  await expect(searchField).toBeFocused();
  // The result appears when the transcript arrives, with no further keystroke.
  await searchField.fill('lighthouse');
  await expect(letterResult).toBeVisible({ timeout: 90_000 });

  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await page.reload();
  await searchField.fill('MERIDA 1968');
  await expect(page.getByRole('button', { name: /Wedding Place: Mérida/ })).toBeVisible();
  await searchField.fill('zeppelin');
  await expect(page.getByText('Nothing found for “zeppelin”')).toBeVisible();
  await getButton(page, 'Clear search').click();
  await page.keyboard.type('ligthouse');
  await expect(page.getByText('1 result · showing similar words')).toBeVisible();
  await expect(letterResult.getByText('lighthouse', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'underline',
  );
  await letterResult.click();
  await expect(page).toHaveURL(/\/memories\/[\w-]+$/);
});
