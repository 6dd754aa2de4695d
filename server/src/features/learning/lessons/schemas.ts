import { z } from 'zod';
import { xpLineSchema } from '../../progress/schemas.js';

export const lessonIdSchema = z
  .enum([
    'market_cap',
    'candles',
    'volatility',
    'scams',
    'loss_asymmetry',
    'stop_loss',
    'position_size',
    'reward_risk',
    'disposition_effect',
    'chasing',
    'revenge_trading',
    'luck_or_skill',
  ])
  .meta({ id: 'LessonId' });

export type LessonId = z.infer<typeof lessonIdSchema>;

export const finishedLessonsSchema = z
  .object({
    lessonIds: z
      .array(z.string())
      .describe('Values of LessonId; a client ignores those that it does not know'),
  })
  .meta({ id: 'FinishedLessons' });

export const lessonCompletionSchema = z
  .object({ lessonId: lessonIdSchema, xpLines: z.array(xpLineSchema) })
  .meta({ id: 'LessonCompletion' });

export type LessonCompletion = z.infer<typeof lessonCompletionSchema>;
