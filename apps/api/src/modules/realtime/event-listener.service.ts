import { EventEmitter } from 'node:events';

import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Client } from 'pg';

import { describeError, LOGGER, type Logger } from '../../common/logger';
import { CONFIG, type Config } from '../../config/config';
import { CONNECTION_TIMEOUT_MS } from '../../database/database';
import { EVENT_CHANNEL, type ServerEvent } from './server-events';

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 15_000;

/** Holds this instance's LISTEN connection and replaces it when it is lost. */
@Injectable()
export class EventListenerService implements OnModuleInit, OnModuleDestroy {
  /** Events that are published between `disconnect` and the next connection are not delivered. */
  readonly emitter = new EventEmitter<{ event: [ServerEvent]; disconnect: [] }>();
  isListening = false;

  private client: Client | null = null;
  private timer?: NodeJS.Timeout;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  onModuleInit(): Promise<void> {
    return this.openConnection();
  }

  onModuleDestroy(): Promise<void> {
    return this.closeConnection();
  }

  private async openConnection(): Promise<void> {
    const client = new Client({
      connectionString: this.config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ payload }) => {
      if (payload) this.emitter.emit('event', JSON.parse(payload) as ServerEvent);
    });
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
    } catch (error) {
      this.handleFailure(client, error);
    }
    if (client !== this.client) return;
    this.isListening = true;
    // A listener sends nothing, so without a query it would not notice a failed network path.
    this.timer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => this.handleFailure(client, error));
    }, HEALTH_CHECK_INTERVAL_MS);
  }

  private async closeConnection(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  private handleFailure(client: Client, error: unknown): void {
    if (client !== this.client) return;
    if (this.isListening) {
      this.logger.warn({ error: describeError(error) }, 'Event listener connection lost');
    }
    void this.closeConnection();
    this.emitter.emit('disconnect');
    this.timer = setTimeout(() => void this.openConnection(), RECONNECT_DELAY_MS);
  }
}
