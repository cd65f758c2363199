import { Bind, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { profileChangeRules } from '@zoneahead/core/schemas/account';
import { UserId } from '../http/access.js';
import { ExactlyOnce } from '../http/exactlyOnce.js';
import { ValidBody } from '../http/input.js';
import { Database } from '../platform/database.js';
import * as sql from './accounts.sql.js';

@Controller('me')
@Dependencies(Database)
export class ProfileController {
  constructor(db) {
    this.db = db;
  }

  @Get()
  @Bind(UserId())
  read(userId) {
    return sql.findProfile(this.db, userId);
  }

  @Patch()
  @ExactlyOnce()
  @Bind(UserId(), ValidBody(profileChangeRules))
  async change(userId, changes) {
    await sql.updateProfile(this.db, userId, changes);
    return changes;
  }
}
