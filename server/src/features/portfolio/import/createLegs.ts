import { Big } from '../../../decimal.js';
import type { CoinDate } from '../../markets/closingPrices.js';
import type { Currency } from '../../markets/exchangeRates/currencies.js';
import type { ExchangeRates } from '../../markets/exchangeRates/service.js';
import { isDollarStablecoin } from '../csv/currencies.js';
import { toStoredDecimal } from '../csv/getNumberReadings.js';
import { skipMovement, type Amount, type Asset } from '../csv/movement.js';
import type { TransactionFields } from '../schemas.js';
import type { FindDayPrice } from './dayPrices.js';
import type { CoinResolution, KnownCoin } from './resolveCoins.js';
import { preferExportedUsd, toCurrency, type ResolvedMovement, type UnitPrice } from './resolveMovements.js';
import type { SkippedImportRow } from './schemas.js';

/** One of the one or two transactions of a movement. */
export interface Leg {
  movement: ResolvedMovement;
  /** This leg's coin and quantity as the file states them. */
  amount: Amount;
  isCounter: boolean;
  coin: KnownCoin;
  coinKey: string;
  fields: TransactionFields;
  missingPrice: CoinDate | undefined;
}

export interface LegContext {
  today: string;
  rates: ExchangeRates;
  findDayPrice: FindDayPrice;
  areWithdrawalsExternal: boolean;
}

type ResolvedCoin = Extract<CoinResolution, { coin: KnownCoin }>;

/** What the whole quantity of a movement's asset is worth. */
interface Value {
  amount: Big;
  currency: Currency;
  amountUsd: Big;
  isEstimated: boolean;
}

const ZERO = new Big('0');
const NO_FEE = { fee: '0', feeCoinId: null, feeUsd: '0' };
const TRANSACTION_KINDS = {
  trade: 'trade',
  conversion: 'trade',
  migration: 'trade',
  reward: 'reward',
  transfer: 'transfer',
  payment: 'transfer',
  fee: 'transfer',
} as const;

// An amount with too many digits becomes '', which createLegs refuses.
const toDecimal = (value: Big) => toStoredDecimal(value) ?? '';

const createUsdValue = (amountUsd: Big, { symbol }: Asset): Value => ({
  amount: amountUsd,
  currency: 'USD',
  amountUsd,
  isEstimated: !isDollarStablecoin(symbol),
});

function findValue(movement: ResolvedMovement, findDayPrice: FindDayPrice): Value | undefined {
  const { asset, assetCoin, counter, counterCoin, statedPrice, date } = movement;
  if (statedPrice) {
    const quantity = new Big(asset.quantity);
    const isEstimated = movement.exported?.isPriceEstimated ?? false;
    return {
      amount: quantity.times(statedPrice.price),
      currency: statedPrice.currency,
      amountUsd: quantity.times(statedPrice.priceUsd),
      isEstimated,
    };
  }
  const sides = [[asset, assetCoin] as const, [counter, counterCoin] as const];
  const values = sides.flatMap(([side, resolution]) => {
    const priceUsd = resolution?.coin && findDayPrice(resolution.coin, date);
    return side?.quantity && priceUsd
      ? [createUsdValue(priceUsd.times(resolution.multiplier).times(side.quantity), side)]
      : [];
  });
  return values.find(({ isEstimated }) => !isEstimated) ?? values[0];
}

function createMoneyFee(
  fee: Amount,
  { price, asset, date, exported }: ResolvedMovement,
  value: Value,
  rates: ExchangeRates,
) {
  const currency = toCurrency(fee.symbol);
  if (currency) {
    const feeUsd = preferExportedUsd(
      rates.convertToUsd(fee.quantity, currency, date),
      currency,
      exported?.feeUsd,
    );
    const amount =
      currency === value.currency ? fee.quantity : rates.convertFromUsd(feeUsd, value.currency, date);
    return { fee: amount, feeCoinId: null, feeUsd };
  }
  // Without an exchange rate, the fee keeps its share of the trade's value.
  if (price?.currency !== fee.symbol || price.amount === '0') return NO_FEE;
  const feeUsd = toDecimal(
    value.amountUsd.times(fee.quantity).div(new Big(price.amount).times(asset.quantity)),
  );
  return { fee: feeUsd, feeCoinId: null, feeUsd };
}

/** A fee in an unknown coin is left out, as that coin has no holding. */
function createFee(
  movement: ResolvedMovement,
  value: Value,
  legs: Leg[],
  { rates, findDayPrice }: LegContext,
) {
  const { fee, feeCoin, date, exported } = movement;
  if (fee?.isCash) return createMoneyFee(fee, movement, value, rates);
  if (!fee || !feeCoin?.coin) return NO_FEE;
  const quantity = new Big(fee.quantity).times(feeCoin.multiplier);
  const legPriceUsd = legs.find(({ coin }) => coin.id === feeCoin.coin.id)?.fields.priceUsd;
  const priceUsd = legPriceUsd || (findDayPrice(feeCoin.coin, date) ?? ZERO);
  return {
    fee: toDecimal(quantity),
    feeCoinId: feeCoin.coin.id,
    feeUsd: exported?.feeUsd ?? toDecimal(quantity.times(priceUsd)),
  };
}

function calculateUnitPrice({ amount, currency, amountUsd }: Value, quantity: Big): UnitPrice {
  const price = toDecimal(amount.div(quantity));
  return { price, currency, priceUsd: currency === 'USD' ? price : toDecimal(amountUsd.div(quantity)) };
}

function createLeg(
  movement: ResolvedMovement,
  amount: Amount,
  resolution: ResolvedCoin,
  value: Value,
  context: LegContext,
): Leg {
  const { kind, date, time, note } = movement;
  const isCounter = amount !== movement.asset;
  const side = (movement.side === 'buy') === isCounter ? 'sell' : 'buy';
  const isWithdrawal = kind === 'transfer' && side === 'sell';
  const quantity = new Big(amount.quantity).times(resolution.multiplier);
  // Division is most of the cost of a plan, and the stated price needs none.
  const statedPrice = isCounter || resolution.multiplier !== '1' ? undefined : movement.statedPrice;
  const fields: TransactionFields = {
    coinId: resolution.coin.id,
    side,
    kind: TRANSACTION_KINDS[kind],
    isExternal: kind === 'payment' || kind === 'fee' || (isWithdrawal && context.areWithdrawalsExternal),
    quantity: toDecimal(quantity),
    ...(statedPrice ?? calculateUnitPrice(value, quantity)),
    isPriceEstimated: value.isEstimated,
    ...NO_FEE,
    date,
    time,
    note,
  };
  return {
    movement,
    amount,
    isCounter,
    coin: resolution.coin,
    coinKey: resolution.coinKey,
    fields,
    missingPrice: undefined,
  };
}

/** The coin that is paid also covers a fee in money, and the coin that is received is net of it. */
function calculateCounterValue(movement: ResolvedMovement, value: Value, rates: ExchangeRates): Value {
  if (!movement.fee?.isCash) return value;
  const { fee, feeUsd } = createMoneyFee(movement.fee, movement, value, rates);
  const operation = movement.side === 'buy' ? 'plus' : 'minus';
  const amount = value.amount[operation](fee || ZERO);
  return amount.gt(ZERO)
    ? { ...value, amount, amountUsd: value.amountUsd[operation](feeUsd || ZERO) }
    : value;
}

/** Undefined when the file gives no quantity and the coin has no price from which to derive one. */
function createCounterLeg(
  movement: ResolvedMovement,
  counter: NonNullable<ResolvedMovement['counter']>,
  resolution: ResolvedCoin,
  assetValue: Value,
  context: LegContext,
) {
  const value = calculateCounterValue(movement, assetValue, context.rates);
  const { quantity } = counter;
  if (quantity) {
    const counterValue = isDollarStablecoin(counter.symbol)
      ? createUsdValue(new Big(quantity), counter)
      : value;
    return createLeg(movement, { ...counter, quantity }, resolution, counterValue, context);
  }
  const priceUsd = context.findDayPrice(resolution.coin, movement.date)?.times(resolution.multiplier);
  const derivedQuantity = priceUsd?.gt(ZERO) && toStoredDecimal(value.amountUsd.div(priceUsd).prec(10));
  if (!derivedQuantity || derivedQuantity === '0') return undefined;
  return createLeg(
    movement,
    { ...counter, quantity: derivedQuantity },
    resolution,
    { ...value, isEstimated: true },
    context,
  );
}

function isStorable({
  coinId,
  side,
  quantity,
  price,
  priceUsd,
  fee,
  feeCoinId,
  feeUsd,
}: TransactionFields): boolean {
  if (![quantity, price, priceUsd, fee, feeUsd].every(Boolean) || quantity === '0') return false;
  return side === 'sell' || feeCoinId !== coinId || new Big(fee).lte(quantity);
}

/** All the transactions of `movement`, or the reason why it has none. */
export function createLegs(movement: ResolvedMovement, context: LegContext): Leg[] | SkippedImportRow {
  const { asset, assetCoin, counter, counterCoin, feeCoin, date } = movement;
  const skipRow = (reason: SkippedImportRow['reason'], text: string) => ({
    ...skipMovement(movement, reason, text),
    date,
  });
  const skipForCoin = ({ coinKey, reason }: Exclude<CoinResolution, ResolvedCoin>) => ({
    ...skipRow(reason, coinKey),
    coinKey,
  });
  const skipForPrice = (coin: KnownCoin) => ({
    ...skipRow('no_stored_price', coin.symbol.toUpperCase()),
    missingPrice: { coinId: coin.id, date },
  });

  if (date > context.today) return skipRow('future_date', date);
  if (!assetCoin.coin) return skipForCoin(assetCoin);
  if (counterCoin && !counterCoin.coin) return skipForCoin(counterCoin);
  if (feeCoin && !feeCoin.coin && feeCoin.reason === 'needs_answer') return skipForCoin(feeCoin);

  // Money that was paid needs a price. Anything else is added at 0, so that the quantities still match the exchange.
  const knownValue = findValue(movement, context.findDayPrice);
  if (!knownValue && movement.kind === 'trade' && !counter) return skipForPrice(assetCoin.coin);
  const value = knownValue ?? createUsdValue(ZERO, asset);

  const assetLeg = createLeg(movement, asset, assetCoin, value, context);
  const counterLeg =
    counter && counterCoin && createCounterLeg(movement, counter, counterCoin, value, context);
  if (counterCoin && !counterLeg) return skipForPrice(knownValue ? counterCoin.coin : assetCoin.coin);
  if (counterLeg?.coin === assetLeg.coin && counterLeg.fields.quantity === assetLeg.fields.quantity)
    return skipRow('transfer', `${asset.symbol} → ${counterLeg.amount.symbol}`);

  const legs = counterLeg ? [assetLeg, counterLeg] : [assetLeg];
  Object.assign(assetLeg.fields, createFee(movement, value, legs, context));
  const isPriceUsed = assetLeg.fields.kind !== 'transfer' || movement.side === 'buy';
  if (!knownValue && isPriceUsed) assetLeg.missingPrice = { coinId: assetCoin.coin.id, date };
  return legs.every(({ fields }) => isStorable(fields)) ? legs : skipRow('invalid_quantity', asset.quantity);
}
