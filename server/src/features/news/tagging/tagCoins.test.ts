import { describe, expect, it } from 'vitest';
import type { Language } from '../../../i18n/languages.js';
import { buildCoinIndex } from './coinIndex.js';
import { tagCoins } from './tagCoins.js';

const index = buildCoinIndex(
  (
    [
      [1, 'bitcoin', 'Bitcoin', 'BTC'],
      [2, 'ethereum', 'Ethereum', 'ETH'],
      [4, 'ripple', 'XRP', 'XRP'],
      [6, 'solana', 'Solana', 'SOL'],
      [10, 'cardano', 'Cardano', 'ADA'],
      [15, 'stellar', 'Stellar', 'XLM'],
      [16, 'chainlink', 'Chainlink', 'LINK'],
      [20, 'bitcoin-cash', 'Bitcoin Cash', 'BCH'],
      [22, 'the-open-network', 'Toncoin', 'TON'],
      [25, 'dai', 'Dai', 'DAI'],
      [30, 'sui', 'Sui', 'SUI'],
      [31, 'near', 'NEAR Protocol', 'NEAR'],
      [35, 'aptos', 'Aptos', 'APT'],
      [70, 'adi', 'ADI', 'ADI'],
      [80, 'just', 'JUST', 'JST'],
      [100, 'dash', 'Dash', 'DASH'],
      [190, 'optimism', 'Optimism', 'OP'],
      [250, 'zksync', 'ZKsync', 'ZK'],
      [280, 'aethir', 'Aethir', 'ATH'],
      [300, 'gas', 'Gas', 'GAS'],
      [400, 'nvidia-tokenized', 'NVIDIA (Tokenized Stock)', 'NVDAON'],
      [500, 'nano', 'Nano', 'XNO'],
      [530, 'terra', 'Terra', 'LUNA'],
      [650, 'harmony', 'Harmony', 'ONE'],
      [660, 'tokamak', 'Tokamak Network', 'TON'],
      [700, 'minor', 'Minorium', 'UOB'],
      [800, 'tornado-cash', 'Tornado Cash', 'TORN'],
      [900, 'portal', 'Portal', 'PORTAL'],
      [950, 'meme', 'Memeinu', 'BITCOIN'],
    ] as const
  ).map(([rank, id, name, symbol]) => ({ rank, id, name, symbol })),
);

const tagTitle = (title: string, language: Language = 'en', categories: string[] = []) =>
  tagCoins(index, { title, categories, language });

describe('tagCoins', () => {
  it.each<[string, Language, string[]]>([
    ['Funds buy bitcoin and ether', 'en', ['bitcoin', 'ethereum']],
    ['Ripple wins a licence as XRP and SOL climb', 'en', ['ripple', 'solana']],
    ['Traders eye $link and $ONE', 'en', ['chainlink', 'harmony']],
    ['Harmony (ONE) Doubles', 'en', ['harmony']],
    ['Bitcoin Cash forks again', 'en', ['bitcoin-cash']],
    ['Bitcoin, cash and gold compared', 'en', ['bitcoin']],
    ['BITCOIN SETS A RECORD', 'en', ['bitcoin']],
    ['NEAR, LINK lead the day', 'en', ['near', 'chainlink']],
    ['Dash Price Doubles', 'en', ['dash']],
    ['Banks choose Dash for private payments', 'en', ['dash']],
    ['Stellar Adds Smart Contracts', 'en', ['stellar']],
    ['TON hits a record', 'en', ['the-open-network']],
    ["Bitcoin'in fiyatı ve Ethereum’da son durum", 'tr', ['bitcoin', 'ethereum']],
    ['BİTCOİN rekor kırdı', 'tr', ['bitcoin']],
    ['Bitcoin-Kurs steigt, Bitcoin-Cash-Kurs fällt', 'de', ['bitcoin', 'bitcoin-cash']],
    ["L'Ethereum dépasse ses records", 'fr', ['ethereum']],
    ['Reparten un millón de tokens UOB', 'es', ['minor']],
    ['Los usuarios esperan el reparto de LUNA', 'es', ['terra']],
    ['Optimism estrena una versión más rápida', 'es', ['optimism']],
    ['Los usuarios abandonan Terra tras la caída', 'es', ['terra']],
    ['Nuevas sanciones contra Tornado Cash', 'es', ['tornado-cash']],
    ['Cómo enviar dos ethers a zkSync', 'es', ['ethereum', 'zksync']],
    ['SUI vola sui mercati', 'it', ['sui']],
  ])('tags "%s"', (title, language, expected) => {
    expect(tagTitle(title, language)).toEqual(expected);
  });

  it.each<[string, Language]>([
    ['Bitcoin near one-year high', 'en'],
    ['Bitcoin Near One-Year High As Gas Fees Link To Demand', 'en'],
    ['JUST IN: BITCOIN IS NEAR ONE MORE RECORD', 'en'],
    ["Bitcoin's Stellar Run Ends In A Dash For Cash", 'en'],
    ['Bitcoin sets an ATH of $100K, says UOB, as Nvidia climbs', 'en'],
    ['Sui mercati Bitcoin riparte dai minimi', 'it'],
    ['Sol y playa: pagar con Bitcoin bajo el sol', 'es'],
    ['Ada ülkesi bir ton Bitcoin aldı', 'tr'],
    ['Yeni rekabetin adı Bitcoin', 'tr'],
    ['Bancos aptos para guardar bitcoin en un Ledger Nano', 'es'],
    ['Portal de noticias acepta pagos con bitcoin', 'es'],
    ['El fondo Harmony Capital compra bitcoin otra vez', 'es'],
    ['Fabricante presenta Nano Pod para guardar bitcoin', 'es'],
    ['YENİ REKORUN ADI BİTCOİN', 'tr'],
    ['BİTCOİN KARŞILIĞINDA TON TON BUĞDAY', 'tr'],
    ['Bitcoin-Miner sparen beim Gas', 'de'],
  ])('tags only Bitcoin in "%s"', (title, language) => {
    expect(tagTitle(title, language)).toEqual(['bitcoin']);
  });

  it("does not tag a publisher's name", () => {
    expect(tagTitle('BTC-ECHO sucht Verstärkung', 'de')).toEqual([]);
  });

  it('tags a category that is a coin, but not a section that mentions one', () => {
    expect(tagTitle('Fees fall', 'en', ['Bitcoin News', 'Solana', 'Gas', 'Cardano (ADA)'])).toEqual([
      'solana',
      'cardano',
    ]);
  });
});
