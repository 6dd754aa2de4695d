import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getRandomScenario } from '../../src/features/learning/replay/scenarios.js';
import { replayScenarioIdSchema } from '../../src/features/learning/replay/schemas.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const RESULT = {
  scenarioId: 'covid_crash_2020',
  startDate: '2020-01-11',
  returnPct: 5.8,
  holdingReturnPct: -10.9,
  tradeCount: 2,
  randomBaselinePercentile: 84,
};

const getCandles = async (path: string) =>
  (await server.guest.get(`/v1/replay-scenarios/${path}`)).body.candles;
const calculateChange = (candles) => candles[149].close / candles[59].close - 1;

describe('scenarios', () => {
  it('gives a guest 150 consecutive days', async () => {
    const candles = await getCandles('random?seed=7');

    expect(candles).toHaveLength(150);
    expect(Date.parse(candles[149].date) - Date.parse(candles[0].date)).toBe(149 * 86_400_000);
  });

  it('gives the same period for the same seed', async () => {
    expect(await getCandles('random?seed=-3')).toEqual(await getCandles('random?seed=-3'));
  });

  it.each([
    ['rising', (change) => change > 0.1],
    ['falling', (change) => change < -0.1],
    ['sideways', (change) => Math.abs(change) <= 0.1],
  ])('draws a %s period for a third of the seeds', (_trend, hasTrend) => {
    const changes = Array.from({ length: 3000 }, (_, seed) => calculateChange(getRandomScenario(seed)));

    expect(changes.filter(hasTrend).length / changes.length).toBeCloseTo(1 / 3, 1);
  });

  it.each(replayScenarioIdSchema.options)('plays %s in the year of its name', async (scenarioId) => {
    const candles = await getCandles(scenarioId);

    expect(candles).toHaveLength(150);
    expect(candles[60].date.slice(0, 4)).toBe(scenarioId.slice(-4));
  });

  it('holds the real close of 12 March 2020', async () => {
    expect(await getCandles('covid_crash_2020')).toContainEqual(
      expect.objectContaining({ date: '2020-03-12', close: 4841.67 }),
    );
  });
});

describe('results', () => {
  it('stores a result that is sent twice once', async () => {
    const user = await server.createUser();
    const id = randomUUID();

    await user.put(`/v1/replay-results/${id}`, RESULT);
    await user.put(`/v1/replay-results/${id}`, RESULT);

    expect((await user.get('/v1/replay-results')).body.items).toMatchObject([{ ...RESULT, id }]);
  });

  it('pages through results of the same time without a gap', async () => {
    const user = await server.createUser();
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    for (const id of ids) await user.put(`/v1/replay-results/${id}`, RESULT);

    const firstPage = (await user.get('/v1/replay-results?limit=2')).body;
    const secondPage = (await user.get(`/v1/replay-results?cursor=${firstPage.nextCursor}`)).body;

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  });

  it('leaves the mock account and the trading statistics as they are', async () => {
    const user = await server.createUser();
    const readRecords = async () => ({
      account: (await user.get('/v1/mock/account')).body,
      statistics: (await user.get('/v1/progress')).body.statistics,
    });
    const recordsBefore = await readRecords();

    await user.put(`/v1/replay-results/${randomUUID()}`, RESULT);

    expect(await readRecords()).toEqual(recordsBefore);
  });
});
