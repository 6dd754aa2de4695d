import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { LANGUAGES, type Language } from '../../src/i18n/languages.js';
import { getSimulatedPrice } from '../prices/simulatedPrices.js';
import { DEMO_TEXTS } from './texts/demoTexts.js';

export const CLUSTER_KINDS = ['scheduled', 'breaking'] as const;
export const CLUSTER_INTERVAL_MS = 40 * MINUTE_MS;
/** Each further publisher follows the first by this delay. */
const FOLLOW_UP_DELAY_MS = 1000;

/** A cluster is a pure function of its key, so an article's URL is enough to render its page. */
export interface ClusterKey {
  kind: (typeof CLUSTER_KINDS)[number];
  language: Language;
  timeMs: number;
}

// The two lengths share no factor, so a headline is not repeated for the same coin within days.
const TOPIC_CYCLE = ['price', 'report', 'analysis', 'price', 'report'] as const;
const COIN_CYCLE = [
  ['bitcoin', 'Bitcoin'],
  ['solana', 'Solana'],
  ['ethereum', 'Ethereum'],
  ['dogecoin', 'Dogecoin'],
  ['ripple', 'XRP'],
  ['bitcoin', 'Bitcoin'],
  ['chainlink', 'Chainlink'],
  ['cardano', 'Cardano'],
  ['ethereum', 'Ethereum'],
  ['litecoin', 'Litecoin'],
  ['binancecoin', 'BNB'],
  ['polkadot', 'Polkadot'],
  ['tron', 'TRON'],
] as const;

function selectCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`Expected a non-negative integer index, received ${index}`);
  return item;
}

function selectHeadlines({ kind, language }: ClusterKey, sequenceNumber: number, change: number): string[] {
  const text = DEMO_TEXTS[language];
  if (kind === 'breaking') return text.incident;
  const choices = {
    price: change >= 0 ? text.rises : text.falls,
    report: text.reports,
    analysis: text.analyses,
  };
  return selectCyclic(choices[selectCyclic(TOPIC_CYCLE, sequenceNumber)], sequenceNumber);
}

/** The articles of one cluster, one per publisher, with the simulated prices at its time. */
export function createClusterArticles(key: ClusterKey) {
  const { kind, language, timeMs } = key;
  const text = DEMO_TEXTS[language];
  // The offset keeps a reader of two languages from seeing each cluster next to its translation.
  const sequenceNumber =
    (kind === 'breaking' ? timeMs : Math.floor(timeMs / CLUSTER_INTERVAL_MS)) + LANGUAGES.indexOf(language);
  const [coinId, coinName] = selectCyclic(COIN_CYCLE, sequenceNumber);
  const priceUsd = Number(getSimulatedPrice(coinId, new Date(timeMs)));
  const change = priceUsd / Number(getSimulatedPrice(coinId, new Date(timeMs - DAY_MS))) - 1;

  const priceText = priceUsd.toLocaleString(language, {
    style: 'currency',
    currency: 'USD',
    maximumSignificantDigits: priceUsd >= 100 ? 3 : undefined,
  });
  const fillTemplate = (template: string, signDisplay: 'never' | 'exceptZero') =>
    template
      .replace('{coin}', coinName)
      .replace('{price}', () => priceText)
      .replace(
        '{change}',
        change.toLocaleString(language, { style: 'percent', maximumFractionDigits: 1, signDisplay }),
      );

  // Breaking articles always have the same publishers, so they cannot join an earlier breaking cluster.
  const firstPublisherIndex = kind === 'breaking' ? 0 : Math.floor(sequenceNumber / 2);
  return selectHeadlines(key, sequenceNumber, change).map((headline, articleIndex, headlines) => ({
    path: `/dev/news/${language}/${kind}/${timeMs}/${articleIndex}`,
    publisher: selectCyclic(text.publishers, firstPublisherIndex + articleIndex),
    title: fillTemplate(headline, 'never'),
    summary: fillTemplate(text.summary, 'exceptZero'),
    paragraphs: text.paragraphs.map((paragraph) => fillTemplate(paragraph, 'never')),
    publishedAt: new Date(timeMs - (headlines.length - articleIndex) * FOLLOW_UP_DELAY_MS),
  }));
}

export type SimulatedArticle = ReturnType<typeof createClusterArticles>[number];
