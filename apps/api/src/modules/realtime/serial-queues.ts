/** Runs tasks that have the same key one at a time, in the order of their submission. */
export class SerialQueues<Key> {
  private readonly lastTasks = new Map<Key, Promise<void>>();

  /** A task that rejects does not affect later ones. */
  async runTask(key: Key, startTask: () => Promise<void>): Promise<void> {
    const task = this.waitForTasks(key).then(startTask);
    this.lastTasks.set(key, task);
    try {
      await task;
    } finally {
      if (this.lastTasks.get(key) === task) this.lastTasks.delete(key);
    }
  }

  /** Resolves when the tasks that were submitted before this call have settled. */
  async waitForTasks(key: Key): Promise<void> {
    await Promise.allSettled([this.lastTasks.get(key)]);
  }
}
