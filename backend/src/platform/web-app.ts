import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';
import { packageFile } from './package-files';

/** Bundlers put a hash of the content in these names, so they never change. */
const HASHED_FILE = /[/\\](_expo|assets|ocr)[/\\]/;

/** Serves the web export. Any page that is not a file or the API is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: packageFile('dist/web'),
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = HASHED_FILE.test(path.slice(packageFile('dist').length));
      response.setHeader(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || request.url.startsWith('/api/')) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
