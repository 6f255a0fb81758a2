// Writes the recogniser as scripts that a page can load from anywhere, file:// included.
import { createHash } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { INGREDIENT_NAMES, loadModels } from '../node';

/** A multiple of four, so that each part of a base64 text decodes alone. */
const PART_LENGTH = 1_000_000;
const WASM_PAGE_BYTES = 65_536;
const MEMORY_CAP_BYTES = 512 * 2 ** 20;

const workspace = join(import.meta.dirname, '..');
const folder = join(workspace, '../frontend/public/ocr');

async function bundleWorker(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(workspace, 'browser/worker.ts')],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2022',
    // A classic worker has no import.meta.
    define: { 'import.meta.url': 'self.location.href' },
  });
  // The runtime reserves 4 GB, which iOS is reported to refuse.
  const [before, after, ...more] = outputFiles[0]!.text.split('maximum:65536');
  if (!after || more.length > 0) throw new Error('The runtime’s memory limit has moved.');
  return `${before}maximum:${MEMORY_CAP_BYTES / WASM_PAGE_BYTES}${after}`;
}

/** A script on file:// has no declared encoding. */
function toAsciiLiteral(text: string): string {
  const escape = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(text).replace(/[^ -~]/g, escape);
}

/** Parts are named by their content, so a cached one is never stale. */
async function writeParts(name: string, text: string): Promise<string[]> {
  const files: string[] = [];
  for (let start = 0; start < text.length; start += PART_LENGTH) {
    const script = `document.currentScript.packed=${toAsciiLiteral(text.slice(start, start + PART_LENGTH))}`;
    const file = `${name}-${createHash('sha256').update(script).digest('hex').slice(0, 16)}.js`;
    await writeFile(join(folder, file), script);
    files.push(file);
  }
  return files;
}

const contents = { names: INGREDIENT_NAMES.join('\n'), ...(await loadModels()) };

await rm(folder, { recursive: true, force: true });
await mkdir(folder, { recursive: true });
const manifest: Record<string, string[]> = {
  worker: await writeParts('worker', await bundleWorker()),
};
for (const [name, content] of Object.entries(contents)) {
  manifest[name] = await writeParts(name, gzipSync(content).toString('base64'));
}
await mkdir(join(workspace, 'generated'), { recursive: true });
await writeFile(join(workspace, 'generated/manifest.json'), JSON.stringify(manifest));
