import { Controller, Dependencies, Get } from '@nestjs/common';
import { Public, RateLimit } from '../http/access.js';
import { Database } from '../platform/database.js';

@Controller()
@Public()
@RateLimit(false)
@Dependencies(Database)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get('health')
  health() {
    return { status: 'alive' };
  }

  @Get('ready')
  async ready() {
    await this.database.query('SELECT 1');
    return { status: 'ready' };
  }
}
