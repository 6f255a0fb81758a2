import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { drawLabel, LIST_LINES, LIST_TEXT } from '../ocr/test/support/draw-label';
import {
  button,
  expect,
  expectAccessible,
  field,
  openAs,
  scanLabel,
  scoreRing,
  shown,
  test as base,
} from './support';

const READING = { timeout: 60_000 };
// Isopropyl myristate, third, takes 5 × 6, and tocopherol, eighth, 2 × 3.
const LIST_SCORE = 64;
const PACK = [
  'Gentle daily moisturiser',
  'Smooth over face and neck.',
  ...LIST_LINES,
  'Made in Wales',
];

// Chromium's fake camera shows a 1920-pixel-wide view of the pack.
const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, use) => {
      const folder = mkdtempSync(join(tmpdir(), 'porescore-camera-'));
      const view = join(folder, 'view.mjpeg');
      await sharp(await drawLabel(PACK))
        .resize(1000)
        .extend({ top: 900, bottom: 900, left: 460, right: 460, background: '#b9a89a' })
        .jpeg()
        .toFile(view);
      const args = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${view}`,
      ];
      await use({ ...launchOptions, args });
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

const box = (page: Page) => field(page, 'Ingredient list');

async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'label.png', mimeType: 'image/png', buffer });
}

test('check 4: with the camera refused, Scan shows the typed path and a Settings link', async ({
  page,
  context,
  member,
}) => {
  await context.grantPermissions([]);
  await openAs(page, member);

  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, /Open camera|Choose a photo/)).toHaveCount(0);
  await expect(button(page, 'Paste')).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(shown(page, /site settings/)).toBeVisible();

  await scanLabel(page, 'Water, Isopropyl Myristate, Glycerin');
  await expect(scoreRing(page, 70)).toBeVisible();
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });
  test.slow();

  test('a label goes through the camera to its score, and the photo stays on the device', async ({
    page,
    context,
    member,
  }) => {
    const requests: { url: URL; bytesSent: number }[] = [];
    context.on('request', (request) => {
      requests.push({
        url: new URL(request.url()),
        bytesSent: request.postDataBuffer()?.length ?? 0,
      });
    });
    await openAs(page, member);
    await expect(button(page, 'Open camera')).toBeVisible();
    expect(requests.filter(({ url }) => url.pathname.startsWith('/ocr/'))).toEqual([]);

    await button(page, 'Open camera').click();
    await expect(button(page, 'Take photo')).toBeEnabled(READING);
    await expectAccessible(page);
    await button(page, 'Take photo').click();
    await expect(box(page)).toHaveValue(LIST_TEXT, READING);
    await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 1920);
    await expect(shown(page, 'looks cut off')).toHaveCount(0);
    await expectAccessible(page);

    await button(page, 'See all the text').click();
    await expect(shown(page, /Wales/)).toBeVisible(READING);
    await button(page, 'Close').click();
    await button(page, 'Get Pore Score').click();
    await expect(scoreRing(page, LIST_SCORE)).toBeVisible();

    const hosts = requests
      .filter(({ url }) => /^(http|ws)/.test(url.protocol))
      .map(({ url }) => url.hostname);
    expect(new Set(hosts)).toEqual(new Set(['127.0.0.1']));
    expect(Math.max(...requests.map(({ bytesSent }) => bytesSent))).toBeLessThan(2000);
  });

  test('a cut-off list is flagged, and a second photo completes it', async ({ page, member }) => {
    const label = await drawLabel(LIST_LINES);
    const { width, height } = await sharp(label).metadata();
    const side = (left: number) =>
      sharp(label).extract({ left, top: 0, width: 400, height }).toBuffer();
    await openAs(page, member);

    await choosePhoto(page, await side(0));
    await expect(shown(page, 'This list looks cut off')).toBeVisible(READING);
    await button(page, 'Add a photo').click();
    await choosePhoto(page, await side(width - 400));
    await expect(shown(page, 'Joined from 2 photos')).toBeVisible(READING);
    await expect(shown(page, '10 of 10 items recognised')).toBeVisible();
    await expect(shown(page, 'looks cut off')).toHaveCount(0);
    await button(page, 'Get Pore Score').click();
    await expect(scoreRing(page, LIST_SCORE)).toBeVisible();
  });

  test('the draft outlasts Cancel, a failed load and unreadable photos', async ({
    page,
    member,
  }) => {
    const label = await drawLabel(LIST_LINES);
    const typed = 'Water, Glycerin, Squalane';
    let dropConnection = () => {};
    const dropped = new Promise<void>((resolve) => (dropConnection = resolve));
    await page.route('**/ocr/*', (route) => dropped.then(() => route.abort()));
    await openAs(page, member);
    await box(page).fill(typed);

    await choosePhoto(page, label);
    await expect(page.getByRole('progressbar', { name: 'Getting the reader ready' })).toBeVisible();
    await button(page, 'Cancel').click();
    await choosePhoto(page, label);
    dropConnection();
    await expect(shown(page, /reader could not be loaded/)).toBeVisible();
    await expect(box(page)).toHaveValue(typed);

    await page.unrouteAll({ behavior: 'wait' });
    await button(page, 'Try again').click();
    await expect(box(page)).toHaveValue(LIST_TEXT, READING);
    await button(page, 'Put my text back').click();

    await choosePhoto(page, label.subarray(0, 20));
    await expect(shown(page, /could not be opened as a photo/)).toBeVisible();
    const plain = (side: number) =>
      sharp({ create: { width: side, height: side, channels: 3, background: 'white' } })
        .png()
        .toBuffer();
    await choosePhoto(page, await plain(8100));
    await expect(shown(page, /over 64 megapixels/)).toBeVisible();
    await choosePhoto(page, await plain(100));
    await expect(shown(page, /No text was found.*type the list/)).toBeVisible(READING);
    await expect(button(page, 'Retake')).toBeVisible();
    await expect(box(page)).toHaveValue(typed);
  });

  test.describe('and a service worker', () => {
    test.use({ serviceWorkers: 'allow' });

    test('once used, it reads offline, even a photo that EXIF turns upright', async ({
      page,
      context,
      member,
    }) => {
      await openAs(page, member);
      await page.waitForFunction(() => navigator.serviceWorker.controller, null, READING);
      await choosePhoto(page, await drawLabel(['Ingredients: Aqua, Glycerin, Squalane.']));
      await expect(box(page)).toHaveValue(/squalane/i, READING);

      const session = await context.newCDPSession(page);
      await session.send('Network.clearBrowserCache');
      await context.setOffline(true);
      await page.reload();
      const onItsSide = sharp(await drawLabel(LIST_LINES))
        .rotate(270)
        .withMetadata({ orientation: 6 });
      await choosePhoto(page, await onItsSide.jpeg().toBuffer());
      await expect(box(page)).toHaveValue(LIST_TEXT, READING);
    });
  });
});
