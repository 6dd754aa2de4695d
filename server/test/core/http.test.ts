import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('health routes', () => {
  it.each(['/healthz', '/readyz'])('answers 200 on %s', async (path) => {
    const response = await server.guest.get(path);
    expect([response.status, response.body]).toEqual([200, { status: 'ok' }]);
  });
});

describe('error responses', () => {
  it('answers an unknown path with the error shape', async () => {
    const response = await server.guest.get('/v1/unknown');
    expect([response.status, response.body]).toEqual([
      404,
      { code: 'not_found', message: 'We couldn’t find that.' },
    ]);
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
