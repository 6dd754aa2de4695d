import { describe, expect, it } from 'vitest';
import type { MockTrade } from '../../src/features/trading/schemas.js';
import { publishPricePath } from '../trading/trader.js';
import { useUpgradedServer } from './useUpgradedServer.js';

const { server, getUser } = useUpgradedServer();

async function listClosedTrades(): Promise<MockTrade[]> {
  const paths = ['/v1/mock/trades', '/v1/mock/trades?archived=true'];
  const responses = await Promise.all(paths.map((path) => getUser('ada').get(path)));
  return responses.flatMap(({ body }) => body.items);
}

describe('a trade of release 1', () => {
  it('ended by hand if it has a P/L, and otherwise by a reset', async () => {
    const trades = await listClosedTrades();
    expect(trades.map(({ exitReason }) => exitReason)).toEqual(
      trades.map(({ pnlUsdt }) => (pnlUsdt === null ? 'reset' : 'manual')),
    );
  });

  it('has the return of its best moment', async () => {
    const trades = await listClosedTrades();
    expect(trades.map(({ maxFavorableExcursion }) => maxFavorableExcursion.returnPct)).toEqual(
      trades.map(({ maxFavorableExcursion, entryPrice }) =>
        expect.closeTo(100 * (Number(maxFavorableExcursion.priceUsd) / Number(entryPrice) - 1)),
      ),
    );
  });

  it('is sold by a stop that is set after the upgrade', async () => {
    const ada = getUser('ada');
    const [{ id, coinId }] = (await ada.get('/v1/mock/account')).body.positions;
    await ada.put(`/v1/mock/trades/${id}/exit-plan`, { stopPriceUsd: '1', targetPriceUsd: null });
    await publishPricePath(server, coinId, ['1']);
    await server.runJobs();
    expect((await ada.get(`/v1/mock/trades/${id}`)).body.trade).toMatchObject({
      exitReason: 'stop',
      exitPrice: '1',
    });
  });
});
