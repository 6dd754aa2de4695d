import { writeFileSync } from 'node:fs';
import { collectLicenses } from './collectLicenses';

writeFileSync('src/assets/licenses.json', `${JSON.stringify(collectLicenses(), null, 2)}\n`);
