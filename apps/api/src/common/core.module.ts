import { Inject, Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';

import { CONFIG, type Config } from '../config/config';
import { DATABASE, type Database } from '../database/database';
import { PUSH_SENDER, type PushSender } from '../modules/notifications/push-sender';
import { BackgroundTasks } from './background-tasks';
import { CLOCK, type Clock } from './clock';
import { LOGGER, type Logger } from './logger';

export interface AppDependencies {
  config: Config;
  /** The app closes the database when it shuts down. */
  database: Database;
  pushSender: PushSender;
  clock: Clock;
  logger: Logger;
}

/** Makes the dependencies that `createApp` receives injectable in every module. */
@Module({})
export class CoreModule implements OnApplicationShutdown {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly backgroundTasks: BackgroundTasks,
  ) {}

  static register(dependencies: AppDependencies): DynamicModule {
    const providers = [
      { provide: CONFIG, useValue: dependencies.config },
      { provide: DATABASE, useValue: dependencies.database },
      { provide: PUSH_SENDER, useValue: dependencies.pushSender },
      { provide: CLOCK, useValue: dependencies.clock },
      { provide: LOGGER, useValue: dependencies.logger },
      BackgroundTasks,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.backgroundTasks.waitUntilIdle();
    await this.database.$client.end();
  }
}
