import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer(() => ({
  rateLimits: { portfolioFile: { requestCount: 1, windowSeconds: 60, isShared: false } },
}));

/** Announces a body of `sizeBytes` and sends none of it. */
async function getStatusWithoutBody(accessToken: string, sizeBytes: number) {
  const upload = request(`${server.url}/v1/portfolio/import-previews`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      'Content-Length': sizeBytes,
    },
  });
  upload.flushHeaders();
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  upload.on('error', () => undefined).destroy();
  return response.statusCode;
}

it('refuses a guest before reading the body', async () => {
  expect(await getStatusWithoutBody('invalid', 30e6)).toBe(401);
});

it('refuses a user over the rate limit before reading the body', async () => {
  const user = await server.createUser();
  await user.get('/v1/portfolio/export');
  expect(await getStatusWithoutBody(await user.getAccessToken(), 30e6)).toBe(429);
});

it('refuses an announced size over the limit before reading the body', async () => {
  expect(await getStatusWithoutBody(await (await server.createUser()).getAccessToken(), 50e6)).toBe(413);
});
