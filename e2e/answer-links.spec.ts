import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { answerLinksApi, detectMediaType } from '@storytelling/domain';
import { expect, test, waitForDatabaseWrites } from './support';
import {
  chooseFiles,
  createPhotoFiles,
  createStoryFixture,
  getButton,
  recordAudio,
} from './support/memory-editor';

const QUESTION = 'What did the kitchen smell like on a Sunday?';

async function createLinkFixture(server, body = {}) {
  const fixture = await createStoryFixture(server);
  const { owner, storyId } = fixture;
  const createLink = () =>
    owner.call(answerLinksApi.createLink, {
      params: { storyId },
      body: { question: QUESTION, ...body },
    });
  const { id: linkId, url } = await createLink();
  const revokeLink = () => owner.call(answerLinksApi.revokeLink, { params: { storyId, linkId } });
  return { ...fixture, url, createLink, revokeLink };
}

const getHeading = (page, name) => page.getByRole('heading', { name });

for (const hasOutage of [false, true]) {
  test(`Record, Stop and Send deliver an answer at 320 px and 200% text${hasOutage ? ', across an outage' : ''}`, async ({
    server,
    openApp,
  }) => {
    const { owner, listRows, waitForReadyFiles } = await createLinkFixture(server, {
      recipientEmail: 'rosa@example.test',
    });
    await expect.poll(() => server.mails).toHaveLength(1);
    const page = await openApp(null, 'about:blank', { viewport: { width: 320, height: 568 } });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    const referrers = [];
    page.on('request', (request) => referrers.push(request.headers().referer));

    await page.setContent(server.mails[0].html);
    await page.getByRole('link', { name: 'Answer this question' }).click();
    await expect(getHeading(page, QUESTION)).toHaveCSS('font-size', '45px');
    await expect(getButton(page, 'Record')).toBeInViewport({ ratio: 1 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    await recordAudio(page, 2);
    await page.context().setOffline(hasOutage);
    await expect(getButton(page, 'Stop')).toBeInViewport({ ratio: 1 });
    await getButton(page, 'Stop').click();
    await expect(getButton(page, 'Send')).toBeInViewport({ ratio: 1 });
    await getButton(page, 'Send').click();

    if (hasOutage) {
      await expect(getHeading(page, 'Waiting for a connection')).toBeVisible();
      // The connection drops a second time, between the row and its file.
      await page.route('**/api/v1/media/**', (route) => route.abort(), { times: 1 });
      await page.context().setOffline(false);
    }
    await expect(getHeading(page, 'Thank you!')).toBeVisible();
    const [file] = await waitForReadyFiles(1);
    expect(file.durationSec).toBeGreaterThan(1);
    expect(await listRows('memory')).toMatchObject([
      { type: 'voice', question: QUESTION, narratorName: 'Rosa Alvarez', authorId: owner.id },
    ]);
    expect(referrers.join()).not.toContain('/answer/');
  });
}

test("text and a photo are sent in the link's language, at the latest when another link opens", async ({
  server,
  openApp,
}) => {
  const { url, createLink, listRows, waitForReadyFiles } = await createLinkFixture(server, {
    language: 'es',
  });
  const page = await openApp(null, url);
  await expect(getButton(page, 'Léemela')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await getButton(page, 'Prefiero escribir').click();
  await page.getByLabel('Tu respuesta').fill('A canela y café.');
  await getButton(page, 'Enviar').click();
  await expect(getHeading(page, '¡Gracias!')).toBeVisible();

  await getButton(page, 'Añadir algo más').click();
  await chooseFiles(page, 'Añadir una foto', await createPhotoFiles(1));
  await page.route('**/answers', (route) => route.abort());
  await getButton(page, 'Enviar').click();
  await expect(getHeading(page, 'Esperando la conexión')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto((await createLink()).url);
  await waitForReadyFiles(1);
  expect(await listRows('memory')).toMatchObject([{ body: 'A canela y café.' }, { type: 'photo' }]);
});

test('a recording for a revoked link is offered as a download, also after a reload', async ({
  server,
  openApp,
}) => {
  const { url, revokeLink, listRows } = await createLinkFixture(server);
  const page = await openApp(null, url);
  await recordAudio(page, 1);
  await revokeLink();
  await getButton(page, 'Stop').click();
  await getButton(page, 'Send').click();
  await expect(getHeading(page, 'This link is no longer valid')).toBeVisible();

  await waitForDatabaseWrites(page);
  await page.reload();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download the recording').click();
  expect(detectMediaType(await readFile(await (await download).path()))).toMatch(/^audio\//);
  expect(await listRows('memory')).toEqual([]);
});
