import { createHash, timingSafeEqual } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { SessionsService } from '../accounts/sessions.service.js';
import { SETTINGS } from '../platform/injected.js';
import { RateLimits } from '../platform/rateLimits.js';
import { AUDIENCE, RATE_RULE } from './access.js';
import { callerNetwork } from './callerNetwork.js';
import { Refusal } from './refusal.js';

const GENERAL_LIMIT = { name: 'general', tries: 600, seconds: 60 };

const digest = text => createHash('sha256').update(text).digest();

const bearerToken = request =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export const isFromAdmin = (request, { adminToken }) =>
  timingSafeEqual(digest(bearerToken(request)), digest(adminToken));

@Injectable()
@Dependencies(Reflector, SessionsService, RateLimits, SETTINGS)
export class AccessGuard {
  constructor(reflector, sessions, rateLimits, settings) {
    Object.assign(this, { reflector, sessions, rateLimits, settings });
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const marked = key =>
      this.reflector.getAllAndOverride(key, [
        context.getHandler(),
        context.getClass(),
      ]);
    const audience = marked(AUDIENCE) ?? 'driver';
    const rule = marked(RATE_RULE) ?? GENERAL_LIMIT;

    if (audience === 'driver') {
      Object.assign(
        request,
        await this.sessions.identify(bearerToken(request)),
      );
    }
    if (rule) {
      await this.rateLimits.spend(
        rule,
        request.userId ?? callerNetwork(request),
      );
    }
    if (audience === 'driver' && !request.userId) {
      throw new Refusal(401, 'signed-out', 'Sign in to continue.');
    }
    if (audience === 'admin' && !isFromAdmin(request, this.settings)) {
      throw new Refusal(
        401,
        'not-admin',
        'The admin token is missing or wrong.',
      );
    }
    return true;
  }
}
