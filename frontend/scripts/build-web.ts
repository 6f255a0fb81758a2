import { execSync } from 'node:child_process';
import { copyFileSync, existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const frontend = fileURLToPath(new URL('..', import.meta.url));
const run = (command: string) => execSync(command, { cwd: frontend, stdio: 'inherit' });

run('npx expo export --platform web --output-dir ../dist/web');
copyFileSync(`${frontend}generated/text-licence.txt`, `${frontend}../dist/web/font-licence.txt`);
if (existsSync(`${frontend}scripts/service-worker.ts`)) run('npx tsx scripts/service-worker.ts');
