import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { systemClock } from '../../src/clock.js';
import marketPage from '../fixtures/marketPage.json' with { type: 'json' };

export interface FeedRow {
  id: string;
  current_price: number;
  [field: string]: unknown;
}

/** Returns true when it has taken over the response. */
export type FeedFault = (url: URL, response: ServerResponse) => boolean;

export const createStatusFault =
  (status: number, body = '', headers = {}): FeedFault =>
  (_url, response) =>
    Boolean(response.writeHead(status, headers).end(body));

function createMarketPage(rows: FeedRow[], query: URLSearchParams, now: Date) {
  const ids = query.get('ids')?.split(',');
  const pageSize = Number(query.get('per_page'));
  const startIndex = (Number(query.get('page')) - 1) * pageSize;
  const page = rows.filter(({ id }) => !ids || ids.includes(id)).slice(startIndex, startIndex + pageSize);
  return page.map((row) => ({ ...row, last_updated: now.toISOString() }));
}

/** A price feed on loopback, whose rows are always up to date. Edits to `state` apply to the next request. */
export async function startFeedServer(rows: FeedRow[] = structuredClone(marketPage), clock = systemClock) {
  const state = {
    rows,
    fault: undefined as FeedFault | undefined,
    requests: [] as { url: URL; headers: IncomingHttpHeaders }[],
  };
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    state.requests.push({ url, headers: request.headers });
    if (state.fault?.(url, response)) return;
    const body =
      url.pathname === '/coins/markets'
        ? createMarketPage(state.rows, url.searchParams, clock.now())
        : { prices: [] };
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    state,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

export type FeedServer = Awaited<ReturnType<typeof startFeedServer>>;
