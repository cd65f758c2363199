import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { object } from 'yup';
import { signInRules, signUpRules } from '@zoneahead/core/schemas/account';
import { idField, textField } from '@zoneahead/core/schemas/fields';
import { Public, RateLimit } from '../http/access.js';
import { ValidBody } from '../http/input.js';
import { SIGN_INS, SIGN_UPS } from './limits.js';
import { PasswordsService } from './passwords.service.js';
import { SessionsService } from './sessions.service.js';

const refreshRules = object({ refreshToken: textField(100).required() });

@Controller('auth')
@Public()
@Dependencies(PasswordsService, SessionsService)
export class SignInController {
  constructor(passwords, sessions) {
    Object.assign(this, { passwords, sessions });
  }

  @Post('sign-up')
  @RateLimit(SIGN_UPS)
  @Bind(ValidBody(signUpRules))
  signUp(details) {
    return this.passwords.signUp(details);
  }

  @Post('sign-in')
  @HttpCode(200)
  @RateLimit(SIGN_INS)
  @Bind(ValidBody(signInRules))
  signIn(credentials) {
    return this.passwords.signIn(credentials);
  }

  @Post('refresh')
  @HttpCode(200)
  @Bind(ValidBody(refreshRules.shape({ accountId: idField() })))
  refresh(held) {
    return this.sessions.renew(held);
  }

  @Post('sign-out')
  @HttpCode(204)
  @Bind(ValidBody(refreshRules))
  signOut({ refreshToken }) {
    return this.sessions.close(refreshToken);
  }
}
