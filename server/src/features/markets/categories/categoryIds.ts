export const CATEGORY_IDS = [
  'layer-1',
  'layer-2',
  'defi',
  'meme',
  'stablecoins',
  'ai',
  'gaming',
  'real-world-assets',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

/** The `category_id` of each category in the feed's wire format. */
export const FEED_CATEGORY_IDS: Record<CategoryId, string> = {
  'layer-1': 'layer-1',
  'layer-2': 'layer-2',
  defi: 'decentralized-finance-defi',
  meme: 'meme-token',
  stablecoins: 'stablecoins',
  ai: 'artificial-intelligence',
  gaming: 'gaming',
  'real-world-assets': 'real-world-assets-rwa',
};
