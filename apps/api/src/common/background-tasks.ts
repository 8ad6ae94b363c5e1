import { Inject, Injectable } from '@nestjs/common';

import { describeError, LOGGER, type Logger } from './logger';

/** Runs work that must neither delay nor fail a response. */
@Injectable()
export class BackgroundTasks {
  private readonly pendingTasks = new Set<Promise<void>>();

  constructor(@Inject(LOGGER) private readonly logger: Logger) {}

  startTask(taskName: string, runTask: () => Promise<void>): void {
    const task = runTask()
      .catch((error: unknown) => {
        this.logger.error({ taskName, error: describeError(error) }, 'Background task failed');
      })
      .finally(() => this.pendingTasks.delete(task));
    this.pendingTasks.add(task);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.pendingTasks);
  }
}
