import { createI18n } from '../../../i18n/createI18n';
import { getFormatters } from '../../../i18n/useFormatters';
import { createFigureFormatter } from '../formatFigure';
import { listDrawingFigures } from '../listDrawingFigures';
import { LESSONS } from '.';

// Every expected value was calculated apart from the lessons' code, with exact fractions.

const formatFigure = createFigureFormatter(getFormatters(createI18n('en')));
const formatText = (figure) => formatFigure(figure).replaceAll('\u00a0', ' ');
const formatAll = (figures) =>
  Object.fromEntries(Object.entries(figures).map(([name, figure]) => [name, formatText(figure)]));

it.each([
  [
    'market_cap',
    {
      priceA: '$0.10',
      supplyA: '500,000,000',
      priceB: '$200.00',
      supplyB: '100,000',
      questionPrice: '$2.00',
      questionSupply: '3,000,000',
      quotient: '$1.50M',
      supplyAsUsd: '$3.00M',
      product: '$6.00M',
      lowPrice: '$0.01',
      promisedPrice: '$1.00',
      multiple: '100',
    },
  ],
  [
    'candles',
    {
      open: '$100.00',
      high: '$112.00',
      low: '$94.00',
      close: '$108.00',
      questionOpen: '$50.00',
      questionHigh: '$55.00',
      questionClose: '$46.00',
    },
  ],
  [
    'volatility',
    {
      amount: '1,000 USDT',
      smallMove: '2%',
      largeMove: '10%',
      dayCount: '30',
      peg: '$1.00',
      questionAmount: '2,000 USDT',
      questionMove: '5%',
      questionLoss: '100 USDT',
      moveAsUsdt: '5 USDT',
    },
  ],
  ['scams', { deposit: '1,000 USDT', dailyProfit: '1%' }],
  [
    'loss_asymmetry',
    {
      amount: '1,000 USDT',
      change: '20%',
      recovery: '25%',
      balance: '50,000 USDT',
      smallLoss: '10%',
      smallRecovery: '11.1%',
      half: '50%',
      halfRecovery: '100%',
      questionLoss: '75%',
      questionRemainder: '250 USDT',
      questionRecovery: '300%',
      doubledRemainder: '500 USDT',
      afterRise: '1,500 USDT',
      afterRiseAndFall: '750 USDT',
      afterFall: '500 USDT',
    },
  ],
  [
    'stop_loss',
    { amount: '1,000 USDT', entry: '100 USDT', stop: '95 USDT', crashPrice: '70 USDT', gapPrice: '92 USDT' },
  ],
  [
    'position_size',
    {
      balance: '50,000 USDT',
      riskShare: '1%',
      risk: '500 USDT',
      stopDistance: '5%',
      buy: '10,000 USDT',
      lossCount: '10',
      streakLoss: '9.6%',
      largeRiskShare: '10%',
      largeStreakLoss: '65.1%',
      questionRisk: '100 USDT',
      questionDistance: '10%',
      questionBuy: '1,000 USDT',
      smallBuyLoss: '10 USDT',
      largeBuy: '10,000 USDT',
      largeBuyLoss: '1,000 USDT',
    },
  ],
  [
    'reward_risk',
    {
      entry: '100 USDT',
      stop: '95 USDT',
      target: '110 USDT',
      loss: '100 USDT',
      tradeCount: '100',
      questionEntry: '50 USDT',
      questionStop: '45 USDT',
      questionTarget: '65 USDT',
      questionRisk: '5 USDT',
      questionReward: '15 USDT',
      questionRatio: '3',
      rewardAsRatio: '15',
      priceRatio: '1.3',
      winCount: '4',
      lossCount: '6',
      win: '200 USDT',
      totalWin: '800 USDT',
      totalLoss: '600 USDT',
      profit: '200 USDT',
    },
  ],
  [
    'disposition_effect',
    {
      winCount: '7',
      win: '50 USDT',
      lossCount: '3',
      loss: '200 USDT',
      questionWinCount: '9',
      questionWin: '10 USDT',
      questionLoss: '150 USDT',
      questionTotalWin: '+90 USDT',
      questionTotalLoss: '−150 USDT',
      questionResult: '−60 USDT',
    },
  ],
  [
    'chasing',
    {
      startPrice: '100 USDT',
      peakPrice: '150 USDT',
      endPrice: '120 USDT',
      questionRise: '40%',
      doubledPrice: '200 USDT',
      questionFall: '25%',
      questionGain: '50%',
      halvedPrice: '100 USDT',
    },
  ],
  [
    'revenge_trading',
    {
      balance: '50,000 USDT',
      firstLoss: '500 USDT',
      lossCount: '4',
      pauseMinutes: '30',
      questionLossCount: '3',
      winChance: '50%',
    },
  ],
  [
    'luck_or_skill',
    {
      personCount: '512',
      roundCount: '5',
      winnerCount: '16',
      oddsDenominator: '32',
      ownReturn: '+20%',
      holdingReturn: '+35%',
    },
  ],
])('calculates the figures in the texts of %s', (lessonId, expectedFigures) => {
  expect(formatAll(LESSONS[lessonId].figures)).toEqual(expectedFigures);
});

it.each([
  ['market_cap', ['$50.0M', '$20.0M']],
  ['candles', ['$100.00', '$112.00', '$94.00', '$108.00']],
  ['volatility', ['−20 USDT', '−100 USDT']],
  ['scams', ['1,000 USDT', '6,116 USDT', '37,783 USDT']],
  ['loss_asymmetry', ['1,000 USDT', '800 USDT', '960 USDT']],
  ['stop_loss', ['−50 USDT', '−300 USDT']],
  ['position_size', ['500 USDT', '5%', '10,000 USDT']],
  ['reward_risk', ['+10 USDT', '−5 USDT', '2']],
  ['disposition_effect', ['+350 USDT', '−600 USDT', '−250 USDT']],
  ['chasing', ['+20%', '−20%']],
  ['revenge_trading', ['−2,000 USDT', '−7,500 USDT']],
  ['luck_or_skill', ['512', '256', '16']],
])('calculates the worked example of %s', (lessonId, expectedRows) => {
  expect(LESSONS[lessonId].exampleRows.map(({ figure }) => formatText(figure))).toEqual(expectedRows);
});

it.each([
  ['market_cap', 200_000_000, ['$20.0M', '$20.0M'], { supply: '200,000,000', marketCap: '$20.0M' }],
  ['candles', 7, ['$103.00', '$100.00', '$94.00', '$94.00'], { hour: '7', change: '−6%' }],
  ['candles', 24, ['$112.00', '$108.00', '$100.00', '$94.00'], { hour: '24', change: '+8%' }],
  ['volatility', 0, ['1,000 USDT', '1,000 USDT'], { lowest: '1,000 USDT', highest: '1,000 USDT' }],
  ['volatility', 10, ['1,000 USDT', '860 USDT'], { lowest: '673 USDT', highest: '1,449 USDT' }],
  ['scams', 2, ['1,000 USDT', '1,377,408 USDT'], { yearValue: '1,377,408 USDT' }],
  ['loss_asymmetry', 50, ['−50%', '+100%'], { remainder: '25,000 USDT' }],
  ['loss_asymmetry', 90, ['−90%', '+900%'], { remainder: '5,000 USDT' }],
  ['stop_loss', 6, ['94 USDT', '−6%', '−6%'], { resultA: '−6%', resultB: '−6%' }],
  ['stop_loss', 7, ['93 USDT', '+12%', '−7%'], { resultA: '+12%', resultB: '−7%' }],
  ['position_size', 20, ['2,500 USDT', '500 USDT'], { size: '2,500 USDT', distance: '20%' }],
  ['reward_risk', 100, ['50', '50'], { requiredWinCount: '50' }],
  ['reward_risk', 200, ['34', '66'], { requiredWinCount: '34' }],
  ['disposition_effect', 100, ['+350 USDT', '−300 USDT'], { result: '+50 USDT' }],
  ['chasing', 1, ['100 USDT', '+20%'], { entry: '100 USDT', result: '+20%' }],
  ['chasing', 10, ['142 USDT', '−15.5%'], { entry: '142 USDT', result: '−15.5%' }],
  ['revenge_trading', 6, ['−3,000 USDT', '−31,500 USDT'], { lostShare: '63%' }],
  ['luck_or_skill', 9, ['1', '511'], { remainingCount: '1' }],
])('calculates the picture of %s at %d', (lessonId, sliderValue, expectedDrawing, expectedCaption) => {
  const { drawing, figures } = LESSONS[lessonId].picture.calculate(sliderValue);

  expect(listDrawingFigures(drawing).map(({ figure }) => formatText(figure))).toEqual(expectedDrawing);
  expect(formatAll(figures)).toEqual(expectedCaption);
});
