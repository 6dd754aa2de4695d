import { writeFileSync } from 'node:fs';
import { collectLicenses } from './collectLicenses';

writeFileSync('src/screens/settings/licenses.json', `${JSON.stringify(collectLicenses(), null, 2)}\n`);
