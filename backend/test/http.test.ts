import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from './support/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

it.each([
  ['broken JSON', '/auth/login', '{"email":', 'application/json', 400, 'malformed_request'],
  [
    'an oversized body',
    '/auth/login',
    `"${'x'.repeat(600_000)}"`,
    'application/json',
    413,
    'too_large',
  ],
  ['an unknown type', '/auth/login', '<a/>', 'application/xml', 415, 'unsupported_type'],
  ['the wrong shape', '/auth/login', '[]', 'application/json', 422, 'invalid_input'],
  [
    'deep nesting',
    '/auth/login',
    '['.repeat(50_000) + ']'.repeat(50_000),
    'application/json',
    422,
    'invalid_input',
  ],
  ['no body', '/auth/login', '', 'application/json', 422, 'invalid_input'],
  ['an unknown address', '/nowhere', '{}', 'application/json', 404, 'not_found'],
  ['a broken address', '/products/%zz', '{}', 'application/json', 400, 'malformed_request'],
])(
  'refuses %s in the one error shape, and carries on',
  async (_, path, body, type, status, code) => {
    const response = await fetch(`${server.url}/api/v1${path}`, {
      method: 'POST',
      headers: { 'content-type': type },
      body,
    });
    expect(response.status).toBe(status);
    expect((await response.json()).error).toMatchObject({
      code,
      message: expect.stringMatching(/\w/),
    });
    expect((await server.visitor.get('/health')).status).toBe(200);
  },
);

it('sends security headers, and keeps replies out of caches', async () => {
  const { headers } = await (await server.signUp()).get('/me');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('cache-control')).toBe('no-store');
});

it('describes itself in OpenAPI', async () => {
  const { paths } = (await server.visitor.get('/openapi.json')).body;
  const submit = paths['/api/v1/scans'].post;
  expect(submit.requestBody.content['application/json'].schema.required).toEqual([
    'ingredientsRaw',
    'category',
  ]);
  expect(submit.parameters).toMatchObject([{ in: 'header', name: 'idempotency-key' }]);
});

it('serves the ingredient table with an ETag', async () => {
  const { headers, body } = await server.visitor.get('/ingredients');
  expect(headers.get('etag')).toBe(`"${body.version}"`);
  expect(
    (await server.visitor.get('/ingredients', { 'if-none-match': headers.get('etag') })).status,
  ).toBe(304);
});

it('refuses a flood from one address', async () => {
  const strict = await startTestServer({
    database: server.database,
    env: { REQUESTS_PER_MINUTE: '2' },
  });
  const replies = [
    await strict.visitor.get('/health'),
    await strict.visitor.get('/me'),
    await strict.visitor.get('/health'),
  ];
  await strict.close();
  expect(replies.map(({ status }) => status)).toEqual([200, 401, 429]);
  expect(replies[2].body.error.code).toBe('rate_limited');
});
