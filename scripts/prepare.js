import { lstatSync, mkdirSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { runStep } from './steps.js';

// npm runs `prepare` after a plain install, when it packs the project, and both in turn when it
// installs from a git URL. Only packing needs the build.
const { env } = process;
const isReadyingGitClone = Boolean(env._PACOTE_NO_PREPARE_);

/** For `--global`, npm links its temporary clone where it is about to unpack, then deletes the clone. */
function replaceLinkToClone() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const target = join(env.npm_config_global_prefix, modules, env.npm_package_name);
  if (!lstatSync(target, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  unlinkSync(target);
  mkdirSync(target);
}

if (env.npm_package_resolved && !isReadyingGitClone) {
  runStep('package');
  if (
    env.npm_command === 'install' &&
    env.npm_config_global === 'true' &&
    env.npm_package_resolved.includes('git-clone')
  )
    replaceLinkToClone();
}
