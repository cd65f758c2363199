import { Controller, Dependencies, Get } from '@nestjs/common';
import { Public, RateLimit } from '../http/access.js';
import { Database } from '../platform/database.js';

@Controller()
@Public()
@RateLimit(false)
@Dependencies(Database)
export class HealthController {
  constructor(db) {
    this.db = db;
  }

  @Get('health')
  health() {
    return { status: 'alive' };
  }

  @Get('ready')
  async ready() {
    await this.db.query('SELECT 1');
    return { status: 'ready' };
  }
}
