import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/healthz',
    operationId: 'getLiveness',
    summary: 'Answers while the process runs',
    access: 'public',
    response: healthSchema,
    handle: () => ({ status: 'ok' as const }),
  }),
  defineRoute({
    method: 'get',
    path: '/readyz',
    operationId: 'getReadiness',
    summary: 'Answers 200 while the database does, and 503 otherwise',
    access: 'public',
    response: healthSchema,
    async handle(_input, { database }) {
      await database.execute(sql`SELECT 1`);
      return { status: 'ok' as const };
    },
  }),
];
