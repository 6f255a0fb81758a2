import { tsImport } from 'tsx/esm/api';
import type * as Support from '../../backend/test/support/server';

export type TestServer = Support.TestServer;

let loading: Promise<typeof Support> | undefined;

/** Through tsx, because Playwright's own loader cannot import the backend's JSON files. */
export const startTestServer: typeof Support.startTestServer = async (options) => {
  loading ??= tsImport('../../backend/test/support/server.ts', import.meta.url);
  return (await loading).startTestServer(options);
};
