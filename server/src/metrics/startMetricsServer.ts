import { once } from 'node:events';
import express, { type Express } from 'express';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import type { Dependencies } from '../dependencies.js';
import type { StopService } from '../backgroundServices.js';

/** Adds the gauges that are read at each scrape. None needs the database, so a scrape works during an outage. */
export function createMetricsApp({ metrics: { registry }, marketCache, pool, clock }: Dependencies): Express {
  new Gauge({
    name: 'paperwick_snapshot_age_seconds',
    help: 'Age of the prices that this instance serves',
    registers: [registry],
    async collect() {
      const state = await marketCache.getValue();
      this.set(state ? (clock.now().getTime() - state.quotedAt.getTime()) / 1000 : Infinity);
    },
  });
  new Gauge({
    name: 'paperwick_database_pool_waiting',
    help: 'Queries that wait for a PostgreSQL connection',
    registers: [registry],
    collect() {
      this.set(pool.waitingCount);
    },
  });

  return express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}

/** Metrics have a port of their own, so that the public one never exposes them. */
export async function startMetricsServer(dependencies: Dependencies): Promise<StopService> {
  const { METRICS_PORT, METRICS_HOST } = dependencies.config;
  if (METRICS_PORT === undefined) return () => undefined;
  collectDefaultMetrics({ register: dependencies.metrics.registry });
  const server = createMetricsApp(dependencies).listen(METRICS_PORT, METRICS_HOST);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
