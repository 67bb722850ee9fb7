import { expect, test } from 'vitest';
import { z } from 'zod';
import { testServer } from './app.testkit';
import { feedRoute, takeRows } from './http/feedRoutes';

const row = z.object({ n: z.number() });
const sample = (app, { env }) => {
  app.post('/feed/sample', feedRoute(env, 'Sample', row), ({ body }) =>
    takeRows(body, row, (good) => ({
      rejected: good.flatMap(({ n }, index) => (n < 0 ? [{ index, message: 'negative' }] : [])),
    })),
  );
  app.get('/broken', () => {
    throw new Error('secret detail');
  });
};

test('a feed route keeps good rows and reports bad ones by their place', async () => {
  const server = await testServer({ services: [sample] });
  const reply = await server.push('/feed/sample', [{ n: 'x' }, { n: 1 }, { n: -1 }]);
  expect(reply.json()).toEqual({
    accepted: 1,
    stale: 0,
    rejected: 2,
    errors: [
      { index: 0, message: expect.stringMatching(/^n: /) },
      { index: 2, message: 'negative' },
    ],
  });
  expect((await server.push('/feed/sample', { n: 1 })).json().message).toMatch(/JSON array/);
  const { paths } = (await server.get('/openapi.json')).json();
  expect(
    paths['/feed/sample'].post.requestBody.content['application/json'].schema.items,
  ).toMatchObject({ required: ['n'] });
});

test.each([
  ['another-token', 401],
  ['', 403],
])('with FEED_TOKEN "%s" a feed route answers %i', async (FEED_TOKEN, status) => {
  const server = await testServer({ services: [sample], env: { FEED_TOKEN } });
  expect((await server.push('/feed/sample', [])).statusCode).toBe(status);
});

test('errors have one shape and hide the cause of a failure', async () => {
  const server = await testServer({ services: [sample], env: { LOG_LEVEL: 'silent' } });
  for (const [url, status] of [
    ['/broken', 500],
    ['/nowhere', 404],
    ['/%zz', 400],
  ]) {
    const reply = await server.get(url);
    expect(reply.statusCode).toBe(status);
    expect(Object.keys(reply.json())).toEqual(['error', 'message']);
    expect(reply.body).not.toContain('secret');
  }
});
