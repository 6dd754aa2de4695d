import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { ConfigError } from '../../config.js';
import { languageSchema } from '../../i18n/languages.js';
import type { NewsFeed } from './newsSource.js';

const newsFeedsSchema = z.array(
  z.object({
    name: z.string().trim().min(1).max(60),
    url: z.url({ protocol: /^https?$/ }),
    language: languageSchema,
  }),
);

/** Throws a `ConfigError` that names the invalid entry. */
export function readNewsFeedsFile(path: string): NewsFeed[] {
  try {
    // TextDecoder removes the byte order mark that Windows editors write.
    return newsFeedsSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new ConfigError(
      `NEWS_FEEDS_FILE must be the path of a JSON array of { name, url, language }, received "${path}":\n${reason}`,
    );
  }
}
