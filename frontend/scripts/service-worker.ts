import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** The API, and the pages that the server renders itself. */
const SERVER_PATHS = /^\/(api|socket\.io|health|terms|privacy|support|delete-account)([/?]|$)/;

/** Writes the worker that lets an exported web app start with no network. */
export async function buildServiceWorker(exportFolder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(exportFolder, 'service-worker.js'),
    globDirectory: exportFolder,
    globPatterns: ['**/*'],
    globIgnores: ['ocr/**', 'metadata.json', '**/*.{br,gz,map}'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    runtimeCaching: [
      {
        // Too large to fetch for a member who only types. The names change with the content.
        urlPattern: ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/ocr/'),
        handler: 'CacheFirst',
        options: { cacheName: 'recogniser', expiration: { maxEntries: 40 } },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
