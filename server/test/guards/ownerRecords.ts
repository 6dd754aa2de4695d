import { randomUUID } from 'node:crypto';
import { createOutboxPushGateway } from '../../src/features/notifications/outboxPushGateway.js';
import { listClusters, publishArticles } from '../news/publishArticles.js';
import { publishPrices } from '../support/prices.js';
import { createTrader } from '../trading/trader.js';

/** A user with a record in every feature. `secrets` are values that only this user's records hold. */
export async function createOwnerRecords(server) {
  server.dependencies.pushGateway = createOutboxPushGateway(server.dependencies.pool);
  const owner = await createTrader(server);
  async function sendRequest(method, path, body?) {
    const response = await owner[method](path, body);
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${response.text}`);
    return response.body;
  }
  const [orderId, transactionId, alertId, writeId] = Array.from({ length: 4 }, () => randomUUID());

  await publishArticles(server, [{ title: 'Exchange opens a new office' }]);
  const [article] = await listClusters(server);
  await sendRequest('put', `/v1/saved-news/${article.id}`);
  await sendRequest('post', `/v1/news/${article.id}/reads`);
  await sendRequest('patch', '/v1/news/preferences', { alertsEnabled: true, languages: ['nl'] });

  const trade = await owner.closeTrade();
  const feedback = await sendRequest('post', '/v1/feedback', {});
  await publishPrices(server, { bitcoin: '60000', 'owner-coin': '5' });
  const { body: receipt } = await owner.buyCoin('bitcoin', { id: orderId, quantity: '0.31337' });
  const limitOrderId = randomUUID();
  await owner.saveLimitOrder({ coinId: 'owner-coin', limitPriceUsd: '4', amountUsdt: '10' }, limitOrderId);

  await sendRequest('put', '/v1/watchlist/items/bitcoin');
  await sendRequest('put', '/v1/watchlist/items/owner-coin');
  await sendRequest('put', `/v1/transactions/${transactionId}?writeId=${writeId}`, {
    coinId: 'bitcoin',
    side: 'buy',
    quantity: '7.654321',
    priceUsd: '50000',
    date: '2027-01-01',
    note: 'private note',
  });

  await sendRequest('put', '/v1/push/device', { token: randomUUID(), platform: 'ios' });
  await sendRequest('put', `/v1/alerts/${alertId}`, {
    coinId: 'bitcoin',
    direction: 'above',
    target: '61234.5',
    active: true,
  });
  await publishPrices(server, { bitcoin: '62000' });
  await server.runJobs();
  const [notification] = (await sendRequest('get', '/v1/push/messages')).items;
  const { leagueGroupId } = await sendRequest('get', '/v1/me');

  return {
    ids: {
      articleId: article.id,
      tradeId: trade.id,
      feedbackId: feedback.id,
      notificationId: notification.id,
      leagueGroupId,
      orderId,
      positionId: receipt.trade.id,
      limitOrderId,
      transactionId,
      alertId,
      writeId,
    },
    secrets: [
      owner.id,
      owner.email,
      trade.id,
      feedback.id,
      'owner-coin',
      '0.31337',
      '7.654321',
      'private note',
      '61234.5',
      '61,234.5',
    ],
  };
}
