import type { TestProject } from 'vitest/node';
import { createTestDatabase } from './testDatabase.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
