import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  EMAIL_CODE_LENGTH,
  PROOF_LIFE_MINUTES,
} from '@zoneahead/core/schemas/account';
import { MINUTE_MS } from '@zoneahead/core/time/units';
import { Refusal } from '../http/refusal.js';
import { appLink } from '../links/appLink.js';
import { proofLetter } from '../mail/letters.js';
import { Database } from '../platform/database.js';
import { CLOCK, SETTINGS } from '../platform/injected.js';
import { RateLimits } from '../platform/rateLimits.js';
import { CODES_PER_EMAIL } from './limits.js';
import * as sql from './proofs.sql.js';

const WRONG_TRIES_PER_CODE = 5;

// One answer for every cause, so that it says nothing about the address.
const wrongCode = () =>
  Refusal.ofField(
    422,
    'wrong-code',
    'code',
    'That code is wrong or has expired. Check the latest email, or send a new one.',
  );

const staleLink = () =>
  new Refusal(
    410,
    'stale-link',
    'This link has expired, has been used, or was replaced by a newer email.',
  );

/** The links and codes by which someone shows that they read an inbox. */
@Injectable()
@Dependencies(Database, CLOCK, SETTINGS, RateLimits)
export class ProofsService {
  constructor(db, clock, settings, rateLimits) {
    Object.assign(this, { db, clock, settings, rateLimits });
  }

  /** Stores a new proof, and gives the letter that holds its only copy. */
  async issue(purpose, email, userId) {
    const token = randomBytes(32).toString('hex');
    const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
      EMAIL_CODE_LENGTH,
      '0',
    );
    await sql.storeProof(this.db, {
      email,
      purpose,
      userId,
      linkHash: this.hashOf(token),
      codeHash: this.hashOf(`${email} ${code}`),
      expiresAt: new Date(
        this.clock.now() + PROOF_LIFE_MINUTES[purpose] * MINUTE_MS,
      ),
    });
    const link = appLink(this.settings, purpose, { token });
    return proofLetter(purpose, { link, code });
  }

  /**
   * The proof behind a link's `token`, or an `email` and `code`, still unused.
   * Call it outside a transaction, which would roll back a wrong try's count.
   */
  async check(purpose, { token, email, code }, { userId } = {}) {
    const now = new Date(this.clock.now());
    const proof = token
      ? await sql.findProofByLink(this.db, {
          purpose,
          linkHash: this.hashOf(token),
          now,
        })
      : await this.findByCode({ purpose, email, code, now });
    if (!proof || (userId && proof.userId !== userId)) {
      throw token ? staleLink() : wrongCode();
    }
    return proof;
  }

  // Wrong guesses disable only the code, so the owner's link still works.
  async findByCode({ code, ...wanted }) {
    await this.rateLimits.spend(CODES_PER_EMAIL, wanted.email);
    const proof = await sql.tryCode(this.db, {
      ...wanted,
      codeHash: this.hashOf(`${wanted.email} ${code}`),
      mostTries: WRONG_TRIES_PER_CODE,
    });
    return proof?.isRight ? proof : null;
  }

  /** Of two requests that checked the same proof, only one gets past this. */
  async useUp({ linkHash }) {
    if (!(await sql.deleteProof(this.db, linkHash))) throw staleLink();
  }

  // Keyed, since a plain hash of six digits is undone by trying them all.
  hashOf(secret) {
    return createHmac('sha256', this.settings.jwtSecret)
      .update(`email proof ${secret}`)
      .digest();
  }
}
