import { Counter, Gauge, Histogram, Registry } from 'prom-client';

/** Each instance has its own registry. No label holds a value that a client chooses. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: 'paperwick_http_request_duration_seconds',
      help: 'Duration of HTTP requests by route pattern',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.02, 0.05, 0.1, 0.3, 1, 5],
      registers,
    }),
    pollDuration: new Histogram({
      name: 'paperwick_price_poll_duration_seconds',
      help: 'Duration of price polls by outcome: complete, partial, failed or error',
      labelNames: ['outcome'],
      buckets: [0.1, 0.3, 1, 3, 10],
      registers,
    }),
    isPollLeader: new Gauge({
      name: 'paperwick_price_poll_leader',
      help: '1 on the instance that holds the poll lock',
      registers,
    }),
    jobFailures: new Counter({
      name: 'paperwick_job_failures_total',
      help: 'Failed job attempts',
      labelNames: ['job'],
      registers,
    }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
