import { sql, type SQLWrapper } from 'drizzle-orm';
import { Big } from '../../../decimal.js';
import type { Redenomination } from '../tables.js';

const QUANTITY_FACTOR_DIGIT_COUNT = 10;

export type UnitRatio = Pick<Redenomination, 'oldUnitCount' | 'newUnitCount'>;

export const getPriceFactor = ({ oldUnitCount, newUnitCount }: UnitRatio) =>
  Number(oldUnitCount) / Number(newUnitCount);

export const convertPrice = (price: string, { oldUnitCount, newUnitCount }: UnitRatio) =>
  new Big(price).times(oldUnitCount).div(newUnitCount).toFixed();

/** A price per old unit as a price per new unit. */
export const convertPriceSql = (price: SQLWrapper, { oldUnitCount, newUnitCount }: UnitRatio) =>
  sql`trim_scale(round(round(${price}::numeric, 40) * ${oldUnitCount}::numeric / ${newUnitCount}::numeric, 20))`;

/** The factor is rounded and its products are not, so quantities that summed to 0 still do. */
const getQuantityFactor = ({ oldUnitCount, newUnitCount }: UnitRatio) =>
  new Big(newUnitCount).div(oldUnitCount).prec(QUANTITY_FACTOR_DIGIT_COUNT).toFixed();

export const convertQuantity = (quantity: string, unitRatio: UnitRatio) =>
  new Big(quantity).times(getQuantityFactor(unitRatio)).toFixed();

export const convertQuantitySql = (quantity: SQLWrapper, unitRatio: UnitRatio) =>
  sql`trim_scale(${quantity} * ${getQuantityFactor(unitRatio)}::numeric)`;
