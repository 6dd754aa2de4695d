import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORY = 'src/api/generated';

const readFiles = (directory) =>
  Object.fromEntries(
    readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name), 'utf8')]),
  );

it('src/api/generated matches server/openapi.json (run `npm run generate:api`)', () => {
  // Inside the project, the generator finds the same tsconfig.json and writes the same import paths.
  const outputDirectory = mkdtempSync('node_modules/.generated-api-');
  try {
    execSync(`npx openapi-ts --silent --no-log-file --output ./${outputDirectory}`);
    expect(readFiles(GENERATED_DIRECTORY)).toEqual(readFiles(outputDirectory));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
});
