import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import {
  emailRules,
  newPasswordRules,
  passwordCheckRules,
} from '@zoneahead/core/schemas/account';
import { Caller, RateLimit } from '../http/access.js';
import { ValidBody } from '../http/input.js';
import { EmailChangeService } from './emailChange.service.js';
import { ErasureService } from './erasure.service.js';
import { evidenceRules } from './evidenceRules.js';
import { RISKY_CHANGES } from './limits.js';
import { PasswordsService } from './passwords.service.js';

// Whether the account has a password to give is for the service to find out.
const guarded = passwordCheckRules(false);

@Controller('me')
@RateLimit(RISKY_CHANGES)
@Dependencies(PasswordsService, EmailChangeService, ErasureService)
export class SecurityController {
  constructor(passwords, emailChange, erasure) {
    Object.assign(this, { passwords, emailChange, erasure });
  }

  @Post('password')
  @HttpCode(200)
  @Bind(Caller(), ValidBody(guarded.concat(newPasswordRules)))
  setPassword(caller, form) {
    return this.passwords.change(caller, form);
  }

  @Post('email')
  @HttpCode(204)
  @Bind(Caller(), ValidBody(guarded.concat(emailRules)))
  requestEmail(caller, form) {
    return this.emailChange.request(caller, form);
  }

  @Post('email/confirm')
  @HttpCode(200)
  @Bind(Caller(), ValidBody(evidenceRules))
  confirmEmail(caller, evidence) {
    return this.emailChange.confirm(caller, evidence);
  }

  // A POST, since proxies may drop the body of a DELETE.
  @Post('delete')
  @HttpCode(204)
  @Bind(Caller(), ValidBody(guarded))
  deleteAccount(caller, form) {
    return this.erasure.eraseAccount(caller, form);
  }
}
