import { Bind, Controller, Dependencies, Get, Patch } from '@nestjs/common';
import { profileChangeRules } from '@zoneahead/core/schemas/account';
import { UserId } from '../http/access.js';
import { ExactlyOnce } from '../http/exactlyOnce.js';
import { ValidBody } from '../http/input.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/injected.js';
import { replanReminders } from '../reminders/replanReminders.js';
import * as sql from './accounts.sql.js';

@Controller('me')
@Dependencies(Database, CLOCK)
export class ProfileController {
  constructor(db, clock) {
    Object.assign(this, { db, clock });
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
    if (changes.pushToken) {
      await sql.releasePushToken(this.db, changes.pushToken);
    }
    await sql.updateProfile(this.db, userId, changes);
    if (changes.motLeadDays || changes.insuranceLeadDays) {
      await replanReminders(this.db, userId, this.clock.now());
    }
    return changes;
  }
}
