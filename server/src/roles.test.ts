import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../test/support/api-test';

const modules = import.meta.glob('../../domain/src/*/*api.ts', { eager: true });
const declared = Object.values(modules)
  .flatMap(Object.entries)
  .flatMap(([name, endpoints]) => (name.endsWith('Api') ? Object.values(endpoints) : []));

const nameOf = ({ method, path }) => `${method} ${path}`;

/** Sends a body that is not even JSON, so a refusal by role must have come before validation. */
async function refusalOf(server, { method, path }, token) {
  const response = await server.http.inject({
    method,
    url: path.replace(/:\w+/g, randomUUID()),
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: method === 'GET' ? undefined : '{',
  });
  const code = /"code":"(sign_in_required|forbidden|deletion_pending)"/.exec(response.body)?.[1];
  return code ? `${response.statusCode} ${code}` : 'let in';
}

const EXPECTED = {
  anyone: { nobody: 'let in', leaving: 'let in', viewer: 'let in', editor: 'let in' },
  account: { nobody: '401 sign_in_required', leaving: 'let in', viewer: 'let in', editor: 'let in' },
  viewer: {
    nobody: '401 sign_in_required',
    leaving: '403 deletion_pending',
    viewer: 'let in',
    editor: 'let in',
  },
  editor: {
    nobody: '401 sign_in_required',
    leaving: '403 deletion_pending',
    viewer: '403 forbidden',
    editor: 'let in',
  },
};

test('every declared endpoint is served', ({ server }) => {
  expect(server.http.endpoints.map(nameOf).sort()).toEqual(declared.map(nameOf).sort());
});

test('the endpoints for editors are exactly those under /api/editor/', () => {
  const misplaced = declared.filter(
    ({ role, path }) => (role === 'editor') !== path.startsWith('/api/editor/'),
  );
  expect(misplaced.map(nameOf)).toEqual([]);
});

test('every endpoint lets in its role and nobody below it', async ({ server }) => {
  const leaving = await server.signIn({ role: 'editor' });
  await server.db
    .insertInto('deletionRequests')
    .values({ userId: leaving.id, requestedAt: new Date() })
    .execute();
  const callers = {
    nobody: {},
    leaving,
    viewer: await server.signIn(),
    editor: await server.signIn({ role: 'editor' }),
  };

  for (const endpoint of declared) {
    const seen = {};
    for (const [name, { token }] of Object.entries(callers))
      seen[name] = await refusalOf(server, endpoint, token);
    expect(seen, nameOf(endpoint)).toEqual(EXPECTED[endpoint.role]);
  }
});

test('the OpenAPI document gives the security of every operation', async ({ server }) => {
  const { paths } = (await server.http.inject('/openapi.json')).json();

  for (const { method, path, role } of declared) {
    const { security } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    expect(security, path).toHaveLength(role === 'anyone' ? 0 : 1);
  }
  const unstated = Object.keys(paths).filter((path) =>
    Object.values(paths[path]).some(({ security }) => !security),
  );
  expect(unstated).toEqual([]);
});
