import { randomUUID } from 'node:crypto';
import { transactionPageSchema, type TransactionInput } from '../../src/features/portfolio/schemas.js';
import type { TestUser } from '../support/testUser.js';

const DEFAULT_INPUT: TransactionInput = {
  coinId: 'ethereum',
  side: 'buy',
  quantity: '1',
  priceUsd: '100',
  date: '2024-03-10',
};

export function putTransaction(
  user: TestUser,
  fields: Partial<TransactionInput> = {},
  id: string = randomUUID(),
  writeId?: string,
) {
  return user.put(`/v1/transactions/${id}${writeId ? `?writeId=${writeId}` : ''}`, {
    ...DEFAULT_INPUT,
    ...fields,
  });
}

/** Resolves to the new transaction's id. */
export async function addTransaction(
  user: TestUser,
  fields: Partial<TransactionInput> = {},
): Promise<string> {
  const id = randomUUID();
  const { status, text } = await putTransaction(user, fields, id);
  if (status !== 200) throw new Error(`PUT /v1/transactions answered ${status}: ${text}`);
  return id;
}

export async function listTransactions(user: TestUser) {
  return transactionPageSchema.parse((await user.get('/v1/transactions')).body).items;
}
