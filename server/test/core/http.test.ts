import { describe, expect, it } from 'vitest';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('health routes', () => {
  it.each(['/healthz', '/readyz'])('answers 200 on %s', async (path) => {
    const response = await server.guest.get(path);
    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });
});

describe('response headers', () => {
  it('keeps a private response out of caches, frames and content sniffing', async () => {
    const user = await server.createUser();
    expect((await user.get('/v1/me')).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  });

  it("keeps the link page's URL out of caches and referrers", async () => {
    expect((await server.guest.get('/sign-in?code=example')).headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('compresses a JSON body of over 1 KB', async () => {
    const coinIds = Array.from({ length: 10 }, (_, index) => `coin-${index}`);
    await publishPrices(server, Object.fromEntries(coinIds.map((coinId) => [coinId, '1'])));
    const response = await server.guest.get(`/v1/coins?ids=${coinIds.join()}`).set('Accept-Encoding', 'gzip');
    expect(response.headers['content-encoding']).toBe('gzip');
  });
});

describe('error responses', () => {
  it('names the invalid fields apart from the message', async () => {
    expect((await server.guest.get('/v1/coins/bitcoin/chart?range=2D')).body).toEqual({
      code: 'invalid_request',
      message: 'Some of the details aren’t valid. Check them and try again.',
      fields: ['range'],
    });
  });

  it('answers an unknown path with the error shape', async () => {
    const response = await server.guest.get('/v1/unknown');
    expect(response.status).toBe(404);
    expect(response.body).toEqual({ code: 'not_found', message: 'We couldn’t find that.' });
  });

  it('translates the message into the first supported language of Accept-Language', async () => {
    const response = await server.guest
      .get('/v1/unknown')
      .set('Accept-Language', 'ja, de-AT;q=0.8, en;q=0.5');
    expect(response.body.message).toBe('Das konnten wir nicht finden.');
  });

  it('falls back to English for an unsupported language', async () => {
    const response = await server.guest.get('/v1/unknown').set('Accept-Language', 'ja');
    expect(response.body.message).toBe('We couldn’t find that.');
  });
});
