import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const PACKAGE_DIRECTORY_PREFIX = /^.*node_modules\//;
const BUNDLED_FONT = { name: 'Inter', license: 'OFL-1.1', directory: 'src/assets/fonts' };

const lockFileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({
      license: z.string().default('UNKNOWN'),
      dependencies: z.record(z.string(), z.string()).default({}),
      dev: z.boolean().optional(),
      devOptional: z.boolean().optional(),
      optional: z.boolean().optional(),
    }),
  ),
});

/** Returns '' when the package ships no license file. Hard line wraps are removed, since a phone wraps earlier. */
function readLicenseText(directory: string): string {
  const fileName = readdirSync(directory)
    .sort()
    .find((name) => /^(licen[cs]e|ofl)\b/i.test(name));
  const text = fileName ? readFileSync(join(directory, fileName), 'utf8') : '';
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** Lists the font and the lock file's production packages, direct ones first. Equal texts are stored once. */
export function collectLicenses() {
  const lockFile = lockFileSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
  // Optional packages are build binaries for one host platform, which never reach a phone.
  const lockedPackages = Object.entries(lockFile.packages)
    .filter(([directory, entry]) => directory && !entry.dev && !entry.devOptional && !entry.optional)
    .map(([directory, { license }]) => ({
      name: directory.replace(PACKAGE_DIRECTORY_PREFIX, ''),
      license,
      directory,
    }));
  const packagesByName = new Map([BUNDLED_FONT, ...lockedPackages].map((entry) => [entry.name, entry]));
  const directNames = [BUNDLED_FONT.name, ...Object.keys(lockFile.packages['']?.dependencies ?? {})];
  const getDepth = (name: string) => (directNames.includes(name) ? 0 : 1);
  const entries = [...packagesByName.values()]
    .sort(
      (first, second) =>
        getDepth(first.name) - getDepth(second.name) || first.name.localeCompare(second.name, 'en'),
    )
    .map(({ directory, ...entry }) => ({ ...entry, text: readLicenseText(directory) }));
  const texts = [...new Set(entries.map(({ text }) => text))];
  return {
    packages: entries.map(({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) })),
    // Hermes stores equal strings once, and most licenses differ only in their copyright paragraph.
    texts: texts.map((text) => text.split('\n\n')),
  };
}
