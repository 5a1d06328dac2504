import { expect, test } from './support';
import { createStoryFixture, getButton } from './support/memory-editor';

// These zones are 25 hours apart, and Kiritimati skipped 1994-12-31.
const EVENTS = [
  { timezoneId: 'Pacific/Kiritimati', date: '1994-12-31', dateText: 'December 31, 1994' },
  { timezoneId: 'Pacific/Pago_Pago', date: '1970-01-01', dateText: 'January 1, 1970' },
];

test('dates read the same in Pacific/Kiritimati and Pacific/Pago_Pago', async ({
  server,
  openApp,
}) => {
  const { owner, storyPath, listRows } = await createStoryFixture(server);
  const pages = [];
  for (const { timezoneId, dateText } of EVENTS) {
    const page = await openApp(owner, `${storyPath}/events/new`, { timezoneId });
    await page.getByRole('textbox', { name: 'Title' }).fill('Party');
    await page.getByRole('textbox', { name: 'Date' }).fill(dateText);
    await getButton(page, 'Save').click();
    pages.push(page);
  }

  for (const page of pages) {
    for (const { dateText } of EVENTS) {
      await expect(page.getByRole('button', { name: `${dateText} · Party` })).toBeVisible();
    }
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['1970s', '1990s']);
  }
  const rows = await listRows('event');
  expect(rows.map(({ date }) => date).sort()).toEqual(EVENTS.map(({ date }) => date).sort());

  for (const [index, { date, dateText }] of EVENTS.entries()) {
    const otherPage = pages[1 - index];
    await otherPage.goto(`${storyPath}/events/${rows.find((row) => row.date === date).id}/edit`);
    await expect(otherPage.getByRole('textbox', { name: 'Date' })).toHaveValue(dateText);
  }
});
