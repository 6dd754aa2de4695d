import { z } from 'zod';
import { decimalSchema, timestampSchema } from '../../../http/schemas.js';
import { setupTagSchema, tradeNoteSchema } from '../schemas.js';

export const journalSchema = z
  .object({
    setupTag: setupTagSchema.nullable(),
    entryNote: tradeNoteSchema.nullable(),
    exitNote: tradeNoteSchema.nullable(),
  })
  .meta({ id: 'TradeJournal' });

export const journalChangesSchema = journalSchema.partial().meta({
  id: 'TradeJournalChanges',
  description: 'An omitted field keeps its value; null or blank text clears it',
});

export const tradeChartSchema = z
  .object({ points: z.array(z.object({ time: timestampSchema, priceUsd: decimalSchema })) })
  .meta({ id: 'TradeChart' });

export const tradeExportSchema = z.object({ csv: z.string() }).meta({ id: 'TradeExport' });

export type JournalChanges = z.infer<typeof journalChangesSchema>;
