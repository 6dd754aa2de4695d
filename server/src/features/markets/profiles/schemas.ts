import { z } from 'zod';
import { COIN_LINK_KINDS } from '../../../gateways/priceSource.js';
import { languageSchema } from '../../../i18n/languages.js';
import { categoryIdSchema } from '../schemas.js';

const coinLinkSchema = z
  .object({ kind: z.enum(COIN_LINK_KINDS), url: z.string().meta({ description: 'http or https' }) })
  .meta({ id: 'CoinLink' });

export const profileQuerySchema = z.object({
  language: languageSchema.optional().meta({ description: 'English is the default and the fallback' }),
});

export const coinProfileSchema = z
  .object({
    description: z.string().nullable().meta({ description: 'Plain text; null when unknown' }),
    descriptionLanguage: languageSchema.nullable(),
    links: z.array(coinLinkSchema),
    categoryIds: z.array(categoryIdSchema),
    isPending: z.boolean().meta({ description: 'The price feed has yet to be asked; ask again shortly' }),
  })
  .meta({ id: 'CoinProfile' });

export type CoinProfile = z.infer<typeof coinProfileSchema>;
