import { Dependencies, Injectable } from '@nestjs/common';
import { hash, verify } from 'argon2';
import { Refusal } from '../http/refusal.js';
import { Database } from '../platform/database.js';
import { CLOCK } from '../platform/tokens.js';
import * as sql from './accounts.sql.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
@Dependencies(Database, CLOCK, SessionsService)
export class PasswordsService {
  constructor(db, clock, sessions) {
    Object.assign(this, { db, clock, sessions });
  }

  async signUp({ password, ...details }) {
    const user = await sql.insertUser(this.db, {
      ...details,
      passwordHash: await hash(password),
      createdAt: new Date(this.clock.now()),
    });
    if (!user) {
      throw new Refusal(
        409,
        'email-taken',
        'This email already has an account.',
      );
    }
    return this.sessions.open(user.id);
  }

  async signIn({ email, password }) {
    const user = await sql.findCredentials(this.db, email);
    if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
      throw new Refusal(401, 'wrong-password', 'Wrong email or password.');
    }
    return this.sessions.open(user.id);
  }
}
