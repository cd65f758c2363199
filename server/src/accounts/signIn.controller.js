import { Bind, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { object } from 'yup';
import { signInRules, signUpRules } from '@zoneahead/core/schemas/account';
import { textField } from '@zoneahead/core/schemas/fields';
import { Public } from '../http/access.js';
import { ValidBody } from '../http/input.js';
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
  @Bind(ValidBody(signUpRules))
  signUp(details) {
    return this.passwords.signUp(details);
  }

  @Post('sign-in')
  @HttpCode(200)
  @Bind(ValidBody(signInRules))
  signIn(credentials) {
    return this.passwords.signIn(credentials);
  }

  @Post('refresh')
  @HttpCode(200)
  @Bind(ValidBody(refreshRules))
  refresh({ refreshToken }) {
    return this.sessions.renew(refreshToken);
  }

  @Post('sign-out')
  @HttpCode(204)
  @Bind(ValidBody(refreshRules))
  signOut({ refreshToken }) {
    return this.sessions.close(refreshToken);
  }
}
