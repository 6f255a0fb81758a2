import { build } from 'esbuild';
import { cpSync, readdirSync, rmSync, mkdirSync } from 'node:fs';
import { basename } from 'node:path';
import { dependencies } from '../../package.json';

const workers = readdirSync('backend/src', { recursive: true, encoding: 'utf8' }).filter((path) =>
  path.endsWith('.worker.ts'),
);

mkdirSync('dist', { recursive: true });
for (const file of readdirSync('dist').filter((name) => name.endsWith('.js')))
  rmSync(`dist/${file}`);
cpSync('ocr/generated/models', 'dist/models', { recursive: true });

await build({
  entryPoints: [
    { in: 'backend/src/cli/main.ts', out: 'porescore' },
    ...workers.map((path) => ({ in: `backend/src/${path}`, out: basename(path, '.ts') })),
  ],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // The workspaces are not published, so they are bundled; what the package installs is not.
  external: Object.keys(dependencies),
});
