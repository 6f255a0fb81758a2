import { mkdir, writeFile } from 'node:fs/promises';
import { prepareNetworks } from '../prepare';

const folder = new URL('../generated/models/', import.meta.url);

await mkdir(folder, { recursive: true });
for (const [name, bytes] of Object.entries(await prepareNetworks())) {
  await writeFile(new URL(`${name}.onnx`, folder), bytes);
}
