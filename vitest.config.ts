import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name: string, options = {}) => ({
  extends: true as const,
  test: { name, include: [`${name}/test/**/*.test.ts`], ...options },
});

const withDatabase = {
  globalSetup: 'backend/test/support/global-setup.ts',
  // A test's embedded database is gone before optimising its WebAssembly could pay off.
  execArgv: ['--liftoff-only'],
};

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    maxWorkers: '100%',
    projects: [
      project('core'),
      project('ocr'),
      project('backend', withDatabase),
      project('frontend', withDatabase),
    ],
  },
});
