import { runStep } from './steps.js';

const done = new Set();
for (const name of process.argv.slice(2)) runStep(name, done);
