import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { pino } from 'pino';

import { systemClock } from '../../apps/api/src/common/clock';
import { readConfig } from '../../apps/api/src/config/config';
import { createApp } from '../../apps/api/src/create-app';
import { createDatabase } from '../../apps/api/src/database/database';
import { createFakePushSender } from '../fakes/fake-push-sender';
import { getDevDatabaseUrl } from './dev-database';
import { getDevSettings, LOOPBACK_ADDRESS, OPENAPI_PATH } from './dev-settings';

const { bindAddress, ports, urls } = getDevSettings();
const config = readConfig({
  DATABASE_URL: getDevDatabaseUrl(),
  SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${ports.smtp}?ignoreTLS=true`,
  MAIL_FROM: 'Sorrel <sorrel@example.com>',
  PUBLIC_URL: urls.portal,
  AUTH_SECRET: 'dev-secret-that-protects-only-sample-data',
});
const logger = pino({ level: 'warn' });

const app = await createApp({
  config,
  logger,
  clock: systemClock,
  database: createDatabase(config.DATABASE_URL, logger),
  pushSender: createFakePushSender(({ ownerId, body }) => {
    console.log(`Push to patient ${ownerId}: ${body}`);
  }),
});
// Production needs no CORS: phones send no Origin, and the API serves the portal.
app.enableCors({ origin: [urls.preview] });

const openApiConfig = new DocumentBuilder()
  .setTitle('Sorrel API')
  .addBearerAuth()
  .addSecurityRequirements('bearer')
  .build();
SwaggerModule.setup(OPENAPI_PATH, app, () => SwaggerModule.createDocument(app, openApiConfig), {
  // By default, Swagger UI sends the document's URL to validator.swagger.io.
  swaggerOptions: { validatorUrl: null },
});

await app.listen(ports.api, bindAddress);
