import { collectLicenses } from '../../../scripts/collectLicenses';
import licenses from './licenses.json';

it('matches the lock file; run `npm run generate:licenses` after changing a dependency', () => {
  expect(licenses.packages).toEqual(collectLicenses().packages);
});
