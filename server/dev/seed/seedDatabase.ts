import type { Dependencies } from '../../src/dependencies.js';
import { seedAccounts } from './seedAccounts.js';
import { seedLearner } from './seedLearner.js';
import { seedPortfolio } from './seedPortfolio.js';

/** Run in this order, before the background services start. */
const seedSteps: ((dependencies: Dependencies) => Promise<void>)[] = [
  seedAccounts,
  seedPortfolio,
  seedLearner,
];

/** Seeds a database once. An empty schema marks it as seeded, so the migrations need no dev table. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  const { rowCount } = await dependencies.pool.query("SELECT FROM pg_namespace WHERE nspname = 'dev_seeded'");
  if (rowCount) return;
  for (const seedStep of seedSteps) await seedStep(dependencies);
  await dependencies.pool.query('CREATE SCHEMA dev_seeded');
}
