import Big from 'big.js';
import type { MockAccount, MockOrderReceipt } from '../../api/generated';

/** The cash and positions of `account` after a market order. Applying a receipt twice has no second effect. */
export function applyReceipt(account: MockAccount, { trade, cashUsdt }: MockOrderReceipt): MockAccount {
  const reservedUsdt = new Big(account.cashUsdt).minus(account.availableUsdt);
  const isListed = account.positions.some(({ id }) => id === trade.id);
  const positions = isListed
    ? account.positions.map((position) => (position.id === trade.id ? trade : position))
    : [...account.positions, trade];
  return {
    ...account,
    cashUsdt,
    availableUsdt: new Big(cashUsdt).minus(reservedUsdt).toFixed(),
    positions: positions.filter(({ status }) => status === 'open'),
  };
}
