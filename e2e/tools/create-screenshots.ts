import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium, expect } from '@playwright/test';
import { startTestServer } from '@storytelling/server/test';
import sharp from 'sharp';
import { createSampleStory } from '../../apps/server/dev/seed/sample-story';
import { synthesizeMelody } from '../../apps/server/dev/seed/synthesize-melody';
import prepareTestRun from '../../apps/server/test/global-setup';
import { chromiumLaunchOptions } from '../../scripts/chromium';
import { signIn } from '../support/sign-in';

// Draws the README's picture from the production web build and the sample story.

const OUTPUT_PATH = 'docs/images/screens.webp';
const VIEWPORT = { width: 390, height: 844 };
const GAP_PX = 28;

const dropTemplate = await prepareTestRun();
const server = await startTestServer();
const microphonePath = path.join(server.settings.MEDIA_DIRECTORY, 'microphone.wav');
await writeFile(microphonePath, synthesizeMelody(20));
const browser = await chromium.launch({
  ...chromiumLaunchOptions,
  args: [...chromiumLaunchOptions.args, `--use-file-for-fake-audio-capture=${microphonePath}`],
});
try {
  const { owner } = await createSampleStory(server.createUser);
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: 1.5,
    locale: 'en-US',
    permissions: ['microphone'],
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const screenshots = [];
  async function captureScreen(photoCount = 0) {
    const countLoadedPhotos = () =>
      page.evaluate(
        () =>
          [...document.images].filter(
            (image) => image.src.startsWith('blob:') && image.naturalWidth > 100,
          ).length,
      );
    await expect.poll(countLoadedPhotos, { timeout: 60_000 }).toBeGreaterThanOrEqual(photoCount);
    await page.mouse.move(0, 0);
    screenshots.push(await page.screenshot({ animations: 'disabled' }));
  }

  await page.goto(server.url);
  await signIn(page, server, owner.email);
  await captureScreen(1);
  await page.getByText('Rosa Alvarez').click();
  await page.getByText('1960s').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(5);
  await page.getByRole('tab', { name: 'Prompts' }).click();
  const recordButton = page.getByRole('button', { name: /^Record/ }).last();
  await recordButton.waitFor();
  await captureScreen();
  await recordButton.click();
  await page.getByText('0:07').waitFor();
  await captureScreen();

  const sheet = await browser.newPage({
    viewport: {
      width: screenshots.length * (VIEWPORT.width + GAP_PX) + GAP_PX,
      height: VIEWPORT.height + 2 * GAP_PX,
    },
    deviceScaleFactor: 1.5,
  });
  const images = screenshots.map(
    (screenshot) =>
      `<img width="${VIEWPORT.width}" style="border-radius: 28px" src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  await sheet.setContent(
    `<body style="margin: ${GAP_PX}px; display: flex; gap: ${GAP_PX}px; background: #E6DCCD">${images.join('')}`,
  );
  await sharp(await sheet.screenshot())
    .webp({ quality: 88 })
    .toFile(OUTPUT_PATH);
} finally {
  await Promise.all([browser.close(), server.stop()]);
  await dropTemplate();
}
