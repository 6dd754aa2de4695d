import { beforeEach } from 'vitest';
import { chartSchema } from '../../src/features/markets/schemas.js';
import { createHistory, publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

/** A test server with Bitcoin listed. */
export function useHistoryServer() {
  const server = useTestServer();
  beforeEach(() => publishPrices(server, { bitcoin: '60000' }));

  const getChart = async (range: string, coinId = 'bitcoin') =>
    chartSchema.parse((await server.guest.get(`/v1/coins/${coinId}/chart?range=${range}`)).body);

  function setFeedHistory(sampleCount: number, intervalMs: number) {
    server.priceSource.state.histories.bitcoin = createHistory(
      server.clock.now(),
      sampleCount,
      intervalMs,
      (index) => 50_000 + index,
    );
  }

  return { server, getChart, setFeedHistory };
}
