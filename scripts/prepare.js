import { runStep } from './steps.js';

const { env } = process;

// npm's own preparation of a git clone inherits --global, and overwrites what it is installing.
if (env._PACOTE_NO_PREPARE_ && env.npm_config_global === 'true') {
  console.error(
    'npm cannot install this from git with --global. Run `npm pack <git URL>`, then install that file.',
  );
  process.exit(1);
}

// `prepare` follows a plain install too. npm sets this only when it packs the project, for
// `npm pack` or to install it from a git URL, and only then must the package be built.
if (env.npm_package_resolved) runStep('package');
