// A route needs a signed-in driver unless it is marked here.
import { createParamDecorator, SetMetadata } from '@nestjs/common';

export const AUDIENCE = 'audience';
export const RATE_RULE = 'rateRule';

export const Public = () => SetMetadata(AUDIENCE, 'public');

/** Needs ADMIN_TOKEN as the bearer token. */
export const AdminOnly = () => SetMetadata(AUDIENCE, 'admin');

/**
 * Replaces the general limit with a `{ name, tries, seconds }` rule, or with
 * none when given false. It counts by driver, or else by network address.
 */
export const RateLimit = rule => SetMetadata(RATE_RULE, rule);

const fromRequest = key =>
  createParamDecorator(
    (_, context) => context.switchToHttp().getRequest()[key],
  );

export const UserId = fromRequest('userId');
export const SessionId = fromRequest('sessionId');
