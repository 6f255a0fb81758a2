import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name: string) => ({
  extends: true as const,
  test: { name, include: [`${name}/test/**/*.test.ts`] },
});

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
  test: {
    globalSetup: 'backend/test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: ['core', 'ocr', 'backend', 'frontend'].map(project),
  },
});
