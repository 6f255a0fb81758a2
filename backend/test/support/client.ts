import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** Calls the API over real HTTP. Paths are below /api/v1. */
export function createClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api/v1${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    const hasJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: hasJson ? JSON.parse(text) : undefined,
    };
  }
  return {
    send,
    get: (path: string, headers = {}) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers = {}) => send('POST', path, body, headers),
    put: (path: string, body?: unknown, headers = {}) => send('PUT', path, body, headers),
    patch: (path: string, body?: unknown, headers = {}) => send('PATCH', path, body, headers),
    delete: (path: string, headers = {}) => send('DELETE', path, undefined, headers),
  };
}

/** A new member with a finished profile, and a client that is signed in as them. */
export async function signUpMember(url: string, profile = {}) {
  const handle = `m_${randomUUID().slice(0, 8)}`;
  const email = `${handle}@example.com`;
  const { body, text } = await createClient(url).post('/auth/signup', {
    email,
    password: PASSWORD,
    disclaimerAcceptedAt: new Date().toISOString(),
  });
  if (!body?.token) throw new Error(`Sign-up failed: ${text}`);
  const client = createClient(url, body.token);
  const me = await client.patch('/me', { handle, displayName: 'Test member', ...profile });
  return {
    ...client,
    email,
    token: body.token as string,
    id: me.body.id as string,
    handle: me.body.handle as string,
  };
}

export type TestMember = Awaited<ReturnType<typeof signUpMember>>;
