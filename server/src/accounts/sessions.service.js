import { createHash, createSecretKey, randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { jwtVerify, SignJWT } from 'jose';
import { DAY_MS, MINUTE_MS } from '@zoneahead/core/time/units';
import { Refusal } from '../http/refusal.js';
import { Database } from '../platform/database.js';
import { CLOCK, SETTINGS } from '../platform/tokens.js';
import * as sql from './accounts.sql.js';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const IDLE_SESSION_LIFE_MS = 400 * DAY_MS;

const hashOf = token => createHash('sha256').update(token).digest();

@Injectable()
@Dependencies(Database, CLOCK, SETTINGS)
export class SessionsService {
  constructor(db, clock, settings) {
    this.db = db;
    this.clock = clock;
    this.signingKey = createSecretKey(settings.jwtSecret, 'utf8');
  }

  async open(userId) {
    const refreshToken = randomBytes(32).toString('base64url');
    const session = await sql.insertSession(this.db, {
      userId,
      refreshHash: hashOf(refreshToken),
      expiresAt: this.fromNow(IDLE_SESSION_LIFE_MS),
    });
    return {
      accessToken: await this.signAccessToken(session),
      refreshToken,
      user: await sql.findProfile(this.db, userId),
    };
  }

  async renew(refreshToken) {
    const session = await sql.extendSession(this.db, {
      refreshHash: hashOf(refreshToken),
      now: this.fromNow(0),
      expiresAt: this.fromNow(IDLE_SESSION_LIFE_MS),
    });
    if (!session) throw new Refusal(401, 'signed-out', 'Sign in again.');
    return { accessToken: await this.signAccessToken(session), refreshToken };
  }

  async close(refreshToken) {
    await sql.deleteSession(this.db, hashOf(refreshToken));
  }

  /** `{ userId, sessionId }`, or null for a bad, expired or revoked token. */
  async identify(accessToken) {
    const verified = await jwtVerify(accessToken, this.signingKey, {
      algorithms: ['HS256'],
      currentDate: this.fromNow(0),
    }).catch(() => null);
    return verified && sql.findSession(this.db, verified.payload.sid);
  }

  signAccessToken(session) {
    return new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(session.userId)
      .setExpirationTime(this.fromNow(ACCESS_LIFE_MS))
      .sign(this.signingKey);
  }

  fromNow(ms) {
    return new Date(this.clock.now() + ms);
  }
}
