import express, { Router } from 'express';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import type { Dependencies } from '../../src/dependencies.js';
import { publishSnapshot } from '../../src/features/markets/publishSnapshot.js';
import { ApiError } from '../../src/http/ApiError.js';
import { parseInput } from '../../src/http/parseInput.js';
import { positiveDecimalInputSchema } from '../../src/http/schemas.js';
import { simulatedCoinsById } from './catalog.js';
import { findPendingRows } from './findPendingRows.js';
import { renderLogo } from './renderLogo.js';
import type { SimulatedPriceSource } from './simulatedPriceSource.js';

const pinSchema = z.object({ priceUsd: positiveDecimalInputSchema });

function getSimulatedCoin(coinId: string) {
  const coin = simulatedCoinsById.get(coinId);
  if (!coin) throw new ApiError(404, 'coin_not_found');
  return coin;
}

/** A move of more than 50% needs a later row to confirm it, which the simulator produces once its clock has advanced. */
async function publishConfirmedPrices(dependencies: Dependencies): Promise<void> {
  const { coins } = await dependencies.priceSource.fetchTopCoins();
  await publishSnapshot(dependencies, coins, dependencies.clock.now());
  const pendingRows = await findPendingRows(dependencies.database, coins);
  if (pendingRows.length === 0) return void (await dependencies.marketCache.reloadValue());
  await setTimeout(2);
  await publishConfirmedPrices(dependencies);
}

/** Serves the logos, and pins and releases prices. Each change is published before the response. */
export function createPriceRouter(
  dependencies: Dependencies,
  { pinnedPrices }: SimulatedPriceSource,
): Router {
  const router = Router();

  router.get('/dev/logos/:coinId.png', async (request, response) => {
    const png = await renderLogo(getSimulatedCoin(request.params.coinId));
    response
      .set({ 'Cache-Control': 'max-age=86400', 'Cross-Origin-Resource-Policy': 'cross-origin' })
      .type('png')
      .send(png);
  });

  router.get('/dev/prices', (_request, response) => {
    response.json({ pinnedPrices: Object.fromEntries(pinnedPrices) });
  });

  router.put('/dev/prices/:coinId', express.json(), async (request, response) => {
    pinnedPrices.set(
      getSimulatedCoin(request.params.coinId).id,
      parseInput(pinSchema, request.body, 'body').priceUsd,
    );
    await publishConfirmedPrices(dependencies);
    response.status(204).end();
  });

  router.delete('/dev/prices/:coinId', async (request, response) => {
    pinnedPrices.delete(getSimulatedCoin(request.params.coinId).id);
    await publishConfirmedPrices(dependencies);
    response.status(204).end();
  });

  return router;
}
