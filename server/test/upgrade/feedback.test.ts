import { expect, it } from 'vitest';
import { useUpgradedServer } from './useUpgradedServer.js';

const { getUser } = useUpgradedServer();

it('opens each feedback of release 1 with three complete recommendations', async () => {
  const ada = getUser('ada');
  for (const { id, tradeIds } of ada.responses['/v1/feedback'].items) {
    const { body } = await ada.get(`/v1/feedback/${id}`);
    expect(body.trades).toHaveLength(tradeIds.length);
    expect(body.recommendations).toEqual(Array(3).fill(expect.not.stringContaining('{{')));
  }
});

it('writes a new feedback instead of offering one of release 1', async () => {
  const { body } = await getUser('ada').post('/v1/feedback', { preferExisting: true });
  expect(body).toMatchObject({ isExisting: false, habitChanges: expect.any(Array) });
});
