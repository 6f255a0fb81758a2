import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { TestMember } from '../../backend/test/support/client';
import { CREAM, scanOf } from '../../backend/test/support/labels';

/** A shared product that scores 70. Its brand is new, as tests share a database. */
export async function addProduct(member: TestMember, name = 'Night Cream') {
  const brand = `Brand ${randomUUID().slice(0, 6)}`;
  const { body } = await member.post('/products', scanOf(CREAM, { brand, name }));
  return body as { id: string; brand: string; name: string };
}

/** A post, review or report on the screen in front. */
export const card = (page: Page, text: string) =>
  page.getByRole('article').filter({ hasText: text });

export const dialog = (page: Page) => page.getByRole('dialog').last();

export const press = (scope: Locator, name: string) =>
  scope.getByRole('button', { name, exact: true }).click();

export async function photoFile(background: string, width = 320, height = 240) {
  const buffer = await sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}

type ChosenFile = Awaited<ReturnType<typeof photoFile>>;

export async function chooseFiles(page: Page, buttonName: string, files: ChosenFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(files);
}

/** Waits until the pictures from the server within `scope` have these widths in pixels. */
export async function expectPictures(scope: Locator, widths: number[]) {
  const pictures = scope.locator('img[src*="/media/"]');
  await expect
    .poll(() =>
      pictures.evaluateAll((all) => all.map((each) => (each as HTMLImageElement).naturalWidth)),
    )
    .toEqual(widths);
}

/** Resolves once the server has accepted the page's next socket. */
export function socketAccepted(page: Page): Promise<void> {
  return new Promise((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => String(payload).startsWith('40') && resolve()),
    );
  });
}
