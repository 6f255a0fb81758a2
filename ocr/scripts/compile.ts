import { mkdir, writeFile } from 'node:fs/promises';
import { compileModels } from '../compiler';

const folder = new URL('../generated/models/', import.meta.url);

await mkdir(folder, { recursive: true });
for (const [name, bytes] of Object.entries(await compileModels())) {
  await writeFile(new URL(`${name}.bin`, folder), bytes);
}
