import { exitWithError } from '../server/setup-error';
import { PATIENT_ACCOUNTS } from './content/accounts';
import { seedHistoryPatient } from './history/seed-history-patient';
import { prepareDevDatabase } from './prepare-dev-database';
import { getSystemSeedTime } from './seed-time';

async function seedHistory(): Promise<void> {
  const database = await prepareDevDatabase();
  const isCreated = await seedHistoryPatient(database, getSystemSeedTime());
  await database.$client.end();

  const { name, email } = PATIENT_ACCOUNTS.history;
  console.log(
    isCreated
      ? `Added ${name} (${email}) with 90 days of history.`
      : `${name} (${email}) already exists. Nothing changed.`,
  );
}

await seedHistory().catch(exitWithError);
