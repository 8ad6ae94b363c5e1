import { Controller, Get, HttpCode, HttpStatus, Inject } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { DATABASE, type Database } from '../../database/database';
import { Access } from '../access/access.decorators';

@Controller('system')
@Access('public')
export class SystemController {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  @Get('live')
  @HttpCode(HttpStatus.NO_CONTENT)
  checkLiveness(): void {
    // A response is the whole check.
  }

  @Get('ready')
  @HttpCode(HttpStatus.NO_CONTENT)
  async checkReadiness(): Promise<void> {
    await this.database.execute(sql`select 1`);
  }
}
