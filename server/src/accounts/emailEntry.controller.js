import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { string } from 'yup';
import {
  emailRules,
  newcomerRules,
  newPasswordRules,
} from '@zoneahead/core/schemas/account';
import { Public, RateLimit } from '../http/access.js';
import { ValidBody } from '../http/input.js';
import { EmailEntryService } from './emailEntry.service.js';
import { evidenceRules } from './evidenceRules.js';
import { MAIL_REQUESTS, SIGN_INS } from './limits.js';

const purpose = string().required().oneOf(['sign-in', 'reset-password']);

@Controller('auth/email')
@Public()
@RateLimit(SIGN_INS)
@Dependencies(EmailEntryService)
export class EmailEntryController {
  constructor(entry) {
    this.entry = entry;
  }

  @Post('request')
  @HttpCode(204)
  @RateLimit(MAIL_REQUESTS)
  @Bind(ValidBody(emailRules.shape({ purpose })))
  request(form) {
    return this.entry.request(form);
  }

  @Post('check')
  @HttpCode(200)
  @Bind(ValidBody(evidenceRules.shape({ purpose })))
  check(evidence) {
    return this.entry.check(evidence);
  }

  @Post('sign-in')
  @HttpCode(200)
  @Bind(ValidBody(evidenceRules.concat(newcomerRules.partial())))
  signIn(form) {
    return this.entry.signIn(form);
  }

  @Post('reset-password')
  @HttpCode(200)
  @Bind(ValidBody(evidenceRules.concat(newPasswordRules)))
  resetPassword(form) {
    return this.entry.resetPassword(form);
  }
}
