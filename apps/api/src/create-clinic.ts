import { parseArgs } from 'node:util';

import { emailSchema, nameSchema, timeZoneSchema } from '@sorrel/contracts';
import { pino } from 'pino';
import * as z from 'zod';

import { exitWithError } from './common/exit-with-error';
import { describeIssues } from './common/validation';
import { describeMissingValue, readDatabaseUrl } from './config/config';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { insertClinic, type ClinicInput } from './modules/clinic/insert-clinic';
import { MIGRATIONS_DIRECTORY } from './paths';

const USAGE =
  'Usage: npm run clinic:create -- --name N --timezone Z --admin-name A --admin-email E';

const optionsSchema = z.object({
  name: nameSchema,
  // Node also accepts abbreviations, but "EST" has no daylight saving time.
  timezone: timeZoneSchema.regex(/\/|^UTC$/, 'must be written like America/New_York'),
  'admin-name': nameSchema,
  'admin-email': emailSchema,
});

function readClinicInput(): ClinicInput {
  const option = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { name: option, timezone: option, 'admin-name': option, 'admin-email': option },
  });
  const { data, error } = optionsSchema.safeParse(values, { error: describeMissingValue });
  if (error) throw new Error(`${describeIssues(error.issues)}\n${USAGE}`);
  return {
    name: data.name,
    timeZone: data.timezone,
    admin: { name: data['admin-name'], email: data['admin-email'] },
  };
}

async function createClinic(): Promise<void> {
  const input = readClinicInput();
  const databaseUrl = readDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
  const database = createDatabase(databaseUrl, pino());
  await insertClinic(database, input);
  await database.$client.end();
  console.log(`Created ${input.name}. ${input.admin.email} can now sign in to the portal.`);
}

await createClinic().catch(exitWithError);
