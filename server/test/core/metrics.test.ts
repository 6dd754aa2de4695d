import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createMetricsApp } from '../../src/metrics/startMetricsServer.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const scrapeMetrics = async () =>
  (await supertest(createMetricsApp(server.dependencies)).get('/metrics')).text;

describe('metrics', () => {
  it('counts requests by route pattern, never by the path that a client sent', async () => {
    await server.guest.get('/v1/coins/client-text');
    await server.guest.get('/client-text');
    const text = await scrapeMetrics();
    expect(text).toContain(
      'request_duration_seconds_count{method="GET",route="/v1/coins/:coinId",status="404"} 1',
    );
    expect(text).not.toContain('client-text');
  });

  it('reports the age of the served prices', async () => {
    await publishPrices(server, { bitcoin: '60000' });
    server.clock.advance(42_000);
    expect(await scrapeMetrics()).toContain('paperwick_snapshot_age_seconds 42\n');
  });

  it('are absent from the public port', async () => {
    expect((await server.guest.get('/metrics')).status).toBe(404);
  });
});
