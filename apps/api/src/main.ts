import { pino } from 'pino';

import { systemClock } from './common/clock';
import { exitWithError } from './common/exit-with-error';
import { createPortalMiddleware } from './common/http-middleware';
import { readConfig } from './config/config';
import { createApp } from './create-app';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import { createPushSender } from './modules/notifications/create-push-sender';
import { MIGRATIONS_DIRECTORY, PORTAL_DIRECTORY } from './paths';

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  await migrateDatabase(config.DATABASE_URL, MIGRATIONS_DIRECTORY);

  const logger = pino();
  const database = createDatabase(config.DATABASE_URL, logger);
  const pushSender = createPushSender(config, database, logger);
  const app = await createApp({ config, database, pushSender, clock: systemClock, logger });
  app.use(createPortalMiddleware(PORTAL_DIRECTORY));
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(config.PORT, config.HOST);
  logger.info({ host: config.HOST, port: config.PORT }, 'Server is listening');
}

await startServer().catch(exitWithError);
