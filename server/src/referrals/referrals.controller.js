import { Bind, Controller, Dependencies, Get } from '@nestjs/common';
import { UserId } from '../http/access.js';
import { appLink } from '../links/appLink.js';
import { Database } from '../platform/database.js';
import { SETTINGS } from '../platform/injected.js';
import { tallyReferrals } from './referrals.sql.js';

@Controller('referrals')
@Dependencies(Database, SETTINGS)
export class ReferralsController {
  constructor(db, settings) {
    Object.assign(this, { db, settings });
  }

  @Get()
  @Bind(UserId())
  async tally(userId) {
    const tally = await tallyReferrals(this.db, userId);
    const link = appLink(this.settings, 'join', { referralCode: tally.code });
    return { ...tally, link };
  }
}
