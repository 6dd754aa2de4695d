import { z } from 'zod';

const RATE_SIGNIFICANT_DIGIT_COUNT = 10;

const responseSchema = z.object({ rates: z.record(z.string(), z.unknown()) });
const unitsPerBitcoinSchema = z.object({ value: z.number().min(1e-6).max(1e20) });

export const divideRates = (dividend: number, divisor: number) =>
  Number((dividend / divisor).toPrecision(RATE_SIGNIFICANT_DIGIT_COUNT));

/** Units per USD by upper-case code. Drops each invalid rate, and all of them when `usd` is invalid or absent. */
export function parseExchangeRates(body: unknown): Map<string, number> {
  const rates = responseSchema.safeParse(body).data?.rates ?? {};
  const usd = unitsPerBitcoinSchema.safeParse(rates.usd).data;
  return new Map(
    Object.entries(rates).flatMap(([code, rate]) => {
      const { data } = unitsPerBitcoinSchema.safeParse(rate);
      return data && usd ? [[code.toUpperCase(), divideRates(data.value, usd.value)] as const] : [];
    }),
  );
}
