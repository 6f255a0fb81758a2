// Bundles the app as a release build for each phone does, and checks what would ship.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { tsImport } from 'tsx/esm/api';
import { EXPO_ENV, root, runStep } from '../scripts/steps.js';

runStep('sources');
const { launchOptions } = await tsImport('../e2e/support/browser.ts', import.meta.url);
const { drawLabel, LIST_LINES } = await tsImport(
  '../ocr/test/support/draw-label.ts',
  import.meta.url,
);

const readJson = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));

function bundle(platform, folder) {
  const options = {
    platform,
    dev: 'false',
    'entry-file': join(root, 'frontend/index.ts'),
    'bundle-output': join(folder, 'main.jsbundle'),
    'assets-dest': folder,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('npx', ['expo', 'export:embed', ...flags], {
    cwd: join(root, 'frontend'),
    env: { ...process.env, ...EXPO_ENV },
    stdio: 'inherit',
  });
}

function checkWeights(page) {
  for (const part of Object.values(readJson('ocr/generated/manifest.json')).flat()) {
    const shipped = readFileSync(join(dirname(page), 'ocr', part));
    assert(
      shipped.equals(readFileSync(join(root, 'frontend/public/ocr', part))),
      `${part} differs`,
    );
  }
}

const stringsIn = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(stringsIn);

/** A bundler may escape quotes and accents, so each note is sought by a plain stretch of it. */
function checkNoNotes(files) {
  const phrases = ['class-notes', 'ingredient-notes']
    .flatMap((name) => stringsIn(readJson(`backend/data/${name}.json`)))
    .flatMap((note) => note.match(/[\w ,.-]{60,}/) ?? []);
  assert(phrases.length > 0, 'There are no notes to look for');
  for (const file of files.filter((path) => basename(dirname(path)) !== 'ocr')) {
    const content = readFileSync(file);
    const leaked = phrases.find((phrase) => content.includes(phrase));
    assert(!leaked, `${file} holds a premium note: ${leaked}`);
  }
}

/** Opens the page from disk with no network, standing in for the web view's bridge. */
async function checkReadsPhoto(platform, pagePath) {
  const uri = `data:image/png;base64,${(await drawLabel(LIST_LINES)).toString('base64')}`;
  const initialProps = {
    names: ['onProgress', 'onDone'],
    props: { jobId: 1, uri, wholePack: false },
  };
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ offline: true });
    page.on('pageerror', (error) => console.error(error));
    page.on('console', (message) => console.error(message.text()));
    await page.addInitScript(
      (injected) => {
        globalThis.ReactNativeWebView = {
          injectedObjectJson: () => injected,
          postMessage(message) {
            const { data } = JSON.parse(message);
            if (data?.actionId === 'onDone') globalThis.recognition = data.args[1];
          },
        };
      },
      JSON.stringify({ EXPO_DOM_HOST_OS: platform, initialProps }),
    );
    await page.goto(pathToFileURL(pagePath).href);
    const done = await page.waitForFunction(() => globalThis.recognition, null, {
      timeout: 120_000,
    });
    const recognition = await done.jsonValue();
    assert.match(recognition.text ?? recognition.fault, /Isopropyl\sMyristate[^]*Citric Acid/);
  } finally {
    await browser.close();
  }
}

for (const platform of ['ios', 'android']) {
  const folder = mkdtempSync(join(tmpdir(), `porescore-${platform}-`));
  try {
    bundle(platform, folder);
    const files = filesIn(folder);
    const page = files.find((path) => /www\.bundle.[0-9a-f]+\.html$/.test(path));
    assert(page, 'The bundle has no recognition page');
    checkWeights(page);
    checkNoNotes(files);
    await checkReadsPhoto(platform, page);
    console.log(
      `${platform}: carries the weights and no premium note, and reads a photo from file://`,
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
}
