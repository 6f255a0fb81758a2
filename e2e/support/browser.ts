import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find((path) => existsSync(path));

/** With no Chromium on the machine, Playwright uses its own download. */
export const launchOptions: LaunchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  // A service worker would hide requests from `page.route`. Tests of offline start-up allow it.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;
