import { Global, Module } from '@nestjs/common';
import { MailService } from '../mail/mail.service.js';
import { EmailChangeService } from './emailChange.service.js';
import { EmailEntryController } from './emailEntry.controller.js';
import { EmailEntryService } from './emailEntry.service.js';
import { ErasureService } from './erasure.service.js';
import { PasswordsService } from './passwords.service.js';
import { ProfileController } from './profile.controller.js';
import { ProofsService } from './proofs.service.js';
import { SecurityController } from './security.controller.js';
import { SessionsService } from './sessions.service.js';
import { SignInController } from './signIn.controller.js';

@Global()
@Module({
  controllers: [
    EmailEntryController,
    ProfileController,
    SecurityController,
    SignInController,
  ],
  providers: [
    EmailChangeService,
    EmailEntryService,
    ErasureService,
    MailService,
    PasswordsService,
    ProofsService,
    SessionsService,
  ],
  exports: [SessionsService],
})
export class AccountsModule {}
