import { Module } from '@nestjs/common';
import { PasswordsService } from './passwords.service.js';
import { ProfileController } from './profile.controller.js';
import { SessionsService } from './sessions.service.js';
import { SignInController } from './signIn.controller.js';

@Module({
  controllers: [ProfileController, SignInController],
  providers: [PasswordsService, SessionsService],
  exports: [SessionsService],
})
export class AccountsModule {}
