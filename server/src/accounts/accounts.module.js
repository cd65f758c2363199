import { Module } from '@nestjs/common';
import { PasswordsService } from './passwords.service.js';
import { SessionsService } from './sessions.service.js';
import { SignInController } from './signIn.controller.js';

@Module({
  controllers: [SignInController],
  providers: [PasswordsService, SessionsService],
  exports: [SessionsService],
})
export class AccountsModule {}
