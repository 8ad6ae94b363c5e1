import { migrateDatabase } from '../../../apps/api/src/database/migrate-database';
import { MIGRATIONS_DIRECTORY } from '../../../apps/api/src/paths';
import { createTestDatabase } from '../../support/test-database';

/** Migrates one database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const template = await createTestDatabase();
  await migrateDatabase(template.url, MIGRATIONS_DIRECTORY);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
