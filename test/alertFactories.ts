import uuid from 'react-native-uuid';
import type { PriceAlert, RecentNotification } from '../src/api/generated';

export function createPriceAlert(overrides: Partial<PriceAlert> = {}): PriceAlert {
  return {
    id: uuid.v4(),
    coinId: 'bitcoin',
    direction: 'above',
    target: '70000',
    currency: 'USD',
    active: true,
    firedAt: null,
    firedPriceUsd: null,
    createdAt: '2026-01-05T09:00:00.000Z',
    ...overrides,
  };
}

export function createNotification(id: number): RecentNotification {
  return {
    id,
    title: `Notification ${id}`,
    body: 'Bitcoin traded at $70,100.00.',
    target: { type: 'coin', coinId: 'bitcoin' },
    isRead: true,
    createdAt: '2026-01-05T09:00:00.000Z',
  };
}
