import { runStep } from './steps.js';

// npm runs `prepare` after a plain install too. It sets this only when it packs the project,
// for `npm pack` or to install it from a git URL, and only then must the package be built.
if (process.env.npm_package_resolved) runStep('package');
