import concurrently from 'concurrently';

import { prepareDevDatabase } from '../seed/prepare-dev-database';
import { getDevSettings } from './dev-settings';
import { formatSummary } from './format-summary';
import { assertPortIsFree, waitForPort } from './ports';
import { selectServices } from './services';
import { exitWithError } from './setup-error';
import { watchApiBuild } from './watch-api-build';

/** Usage: `npm run dev`, or `npm run dev -- portal` to start only some services. */
async function runDev(): Promise<never> {
  const services = selectServices(getDevSettings(), process.argv.slice(2));
  for (const { name, ports } of services) {
    for (const port of ports) await assertPortIsFree(name, port);
  }
  const database = await prepareDevDatabase();
  await database.$client.end();
  await watchApiBuild();

  const { result } = concurrently(services, {
    prefixColors: ['auto'],
    killOthersOn: ['success', 'failure'],
  });
  const ports = services.flatMap((service) => service.ports);
  void Promise.all(ports.map(waitForPort)).then(() => console.log(formatSummary(services)));

  // The explicit exit also ends the build watcher.
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}

await runDev().catch(exitWithError);
