import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../../durations.js';
import { findClusterId, type ClusterableItem } from './findCluster.js';
import { extractHeadlineFeatures } from './headlineFeatures.js';

const COIN_IDS = ['bitcoin', 'solana', 'cardano'];
const THEFT_TITLE = 'Vaultly probes theft of $86 million from hardware wallets';

function createItem(title: string, fields: Partial<ClusterableItem> = {}): ClusterableItem {
  const coinTags = COIN_IDS.filter((coinId) => title.toLowerCase().includes(coinId));
  return {
    ...extractHeadlineFeatures(title, 'en'),
    source: 'Second',
    publishedAt: new Date(0),
    coinTags,
    isAnalysis: false,
    ...fields,
  };
}

function isMerged(storedTitle: string, title: string, fields?: Partial<ClusterableItem>): boolean {
  const member = { ...createItem(storedTitle, { source: 'First' }), clusterId: 'cluster' };
  return findClusterId(createItem(title, fields), [member]) === 'cluster';
}

describe('findClusterId', () => {
  it.each([
    [THEFT_TITLE, 'Hardware Wallet Maker Vaultly Confirms $87M Theft'],
    [
      'Norway sanctions three exchanges over mixer links',
      'Three exchanges sanctioned by Norway for ties to mixer',
    ],
    ['Bitcoin plunges 7% to $80,000', 'Bitcoin falls below $80K in sudden move'],
    ['Bitcoin hits new high', 'Bitcoin Hits New High'],
  ])('merges "%s" and "%s"', (storedTitle, title) => {
    expect(isMerged(storedTitle, title)).toBe(true);
  });

  it.each([
    ['another coin', 'Acme Capital files for spot Solana ETF', 'Acme Capital files for spot Cardano ETF'],
    [
      'the opposite outcome',
      'Regulator approves Acme spot Solana ETF',
      'Regulator rejects Acme spot Solana ETF',
    ],
    ['the opposite direction', 'Bitcoin jumps to $80,000', 'Bitcoin falls to $80,000'],
    [
      'another figure',
      'Acme Holdings adds 500 bitcoin to its treasury',
      'Acme Holdings adds 2,100 bitcoin to its treasury',
    ],
    [
      'only generic words in common',
      'Bitcoin price rally leads crypto market today',
      'Crypto market today: Bitcoin price rally fades',
    ],
    ['a digest', 'What happened in crypto today', 'What happened in crypto today'],
  ])('does not merge %s', (_name, storedTitle, title) => {
    expect(isMerged(storedTitle, title)).toBe(false);
  });

  it.each([
    ['the same publisher', { source: 'First' }],
    ['two days later', { publishedAt: new Date(48 * HOUR_MS) }],
    ['an analysis piece', { isAnalysis: true }],
  ])('does not merge an equal title from %s', (_name, fields) => {
    expect(isMerged(THEFT_TITLE, THEFT_TITLE, fields)).toBe(false);
  });
});
