import { createHash, createSecretKey, randomBytes } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { jwtVerify, SignJWT } from 'jose';
import { DAY_MS, MINUTE_MS } from '@zoneahead/core/time/units';
import { Refusal } from '../http/refusal.js';
import { Database } from '../platform/database.js';
import { CLOCK, SETTINGS } from '../platform/injected.js';
import { findProfile, holdCredentials, updateProfile } from './accounts.sql.js';
import * as sql from './sessions.sql.js';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const IDLE_SESSION_LIFE_MS = 400 * DAY_MS;

const signedOut = () => new Refusal(401, 'signed-out', 'Sign in again.');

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
      user: await findProfile(this.db, userId),
    };
  }

  async renew({ refreshToken, accountId }) {
    const session = await sql.extendSession(this.db, {
      refreshHash: hashOf(refreshToken),
      now: this.fromNow(0),
      expiresAt: this.fromNow(IDLE_SESSION_LIFE_MS),
    });
    if (session) {
      return { accessToken: await this.signAccessToken(session), refreshToken };
    }
    // This is how a driver's other phones learn to erase their copy.
    if (accountId && !(await findProfile(this.db, accountId))) {
      throw new Refusal(401, 'account-deleted', 'This account was deleted.');
    }
    throw signedOut();
  }

  async close(refreshToken) {
    const session = await sql.deleteSession(this.db, hashOf(refreshToken));
    if (session) await this.dropPushToken(session.userId);
  }

  async closeAll(userId, { except = null } = {}) {
    await sql.deleteSessionsOf(this.db, userId, except);
    await this.dropPushToken(userId);
  }

  // A phone that is still signed in registers its token again at its next sync.
  dropPushToken(userId) {
    return updateProfile(this.db, userId, { pushToken: null });
  }

  /**
   * Runs `work(credentials)` in a transaction, unless the caller was signed out
   * while their request was on its way.
   */
  whileOpen({ userId, sessionId }, work) {
    return this.db.transaction(async () => {
      const credentials = await holdCredentials(this.db, userId);
      if (!(await sql.findSession(this.db, sessionId))) throw signedOut();
      return work(credentials);
    });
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
