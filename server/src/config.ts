import { z } from 'zod';

const createUrlSchema = (protocol: RegExp, expected: string) =>
  z.url({ protocol, error: `must be ${expected}` });

const createIntegerSchema = (min: number, max: number) =>
  z.coerce
    .number({ error: (issue) => `must be an integer from ${min} to ${max}, received ${String(issue.input)}` })
    .int()
    .min(min)
    .max(max);

function parseJsonOrNull(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return null;
  }
}

const httpUrlSchema = createUrlSchema(/^https?$/, 'an http(s) URL');

/** The variables that every entry point needs. */
export const coreConfigSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'a postgres:// URL'),
  HOST: z.string().optional(),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  METRICS_PORT: createIntegerSchema(1, 65_535).optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: httpUrlSchema,
  JWT_SECRET: z.string('must have 32 characters or more').min(32),
  PRICE_FEED_NAME: z.string().optional(),
  PRICE_FEED_REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000).optional(),
  PRICE_FEED_TIMEOUT_MS: createIntegerSchema(1, 60_000).default(8000),
  PRICE_POLL_INTERVAL_SECONDS: createIntegerSchema(1, 25).default(15),
  NEWS_POLL_INTERVAL_SECONDS: createIntegerSchema(1, 86_400).default(300),
  TRUST_PROXY: z.preprocess((value) => (value === 'off' ? 0 : value), createIntegerSchema(0, 10)).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

/** The addresses of the outside systems, which dev and test entry points replace with stand-ins. */
export const gatewayConfigSchema = z.object({
  SMTP_URL: createUrlSchema(/^smtps?$/, 'an smtp(s) URL'),
  MAIL_FROM: z.string('must be the sender address of emails'),
  PRICE_FEED_URL: httpUrlSchema,
  PRICE_FEED_HEADERS: z
    .preprocess(parseJsonOrNull, z.record(z.string(), z.string(), 'must be a JSON object of header values'))
    .default({}),
  NEWS_FEEDS_FILE: z.string('must be the path of a JSON array of { name, url, language }'),
});

export const productionConfigSchema = coreConfigSchema.extend(gatewayConfigSchema.shape);

export type Config = z.infer<typeof coreConfigSchema>;

export class ConfigError extends Error {}

/** An empty variable counts as unset. The error names every invalid variable, and never a secret's value. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new ConfigError(
    result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'),
  );
}
