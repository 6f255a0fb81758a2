import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** This module runs from `backend/src/platform` in a checkout and from `dist` once built. */
function findPackageRoot(folder: string): string {
  const isRoot = existsSync(join(folder, 'backend/migrations')) || folder === dirname(folder);
  return isRoot ? folder : findPackageRoot(dirname(folder));
}

export function packageFile(path: string): string {
  return join(findPackageRoot(import.meta.dirname), path);
}
