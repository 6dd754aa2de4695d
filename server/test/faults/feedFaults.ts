import { createStatusFault, type FeedFault } from '../support/feedServer.js';

/** Each one keeps Bitcoin's row, which is on the first page, from arriving. */
export const FEED_FAULTS: Record<string, FeedFault> = {
  hangs: () => true,
  'answers 429': createStatusFault(429, '{"status":{"error_code":429}}', { 'Retry-After': '5' }),
  'answers HTML': createStatusFault(200, '<html>Maintenance</html>', { 'Content-Type': 'text/html' }),
  'drops a page': (url, response) => url.searchParams.get('page') === '1' && Boolean(response.destroy()),
};

/** Bitcoin and enough other coins to fill a second page. */
export const TWO_PAGES_OF_ROWS = Array.from({ length: 251 }, (_, index) => ({
  id: index === 0 ? 'bitcoin' : `coin-${index}`,
  current_price: 60_000,
  market_cap: 1e9 - index,
}));
