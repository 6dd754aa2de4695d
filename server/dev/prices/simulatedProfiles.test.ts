import { expect, it } from 'vitest';
import { simulatedCoins } from './catalog.js';
import { getSimulatedProfile } from './simulatedProfiles.js';

it('describes the 50 largest coins and no others', () => {
  const describedCoins = simulatedCoins.filter(({ id }) => getSimulatedProfile(id).descriptions.en);
  expect(describedCoins).toEqual(simulatedCoins.slice(0, 50));
});
