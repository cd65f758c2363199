// A route needs a signed-in driver unless it is marked here.
import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const AUDIENCE = 'audience';
export const RATE_RULE = 'rateRule';

export const Public = () =>
  applyDecorators(SetMetadata(AUDIENCE, 'public'), ApiSecurity({}));

/** Needs ADMIN_TOKEN as the bearer token. */
export const AdminOnly = () =>
  applyDecorators(SetMetadata(AUDIENCE, 'admin'), ApiSecurity('admin'));

/**
 * Replaces the general limit with a `{ name, tries, seconds }` rule, or with
 * none when given false. It counts by driver, or else by network address.
 */
export const RateLimit = rule => SetMetadata(RATE_RULE, rule);

export function callerIn(context) {
  const { userId, sessionId } = context.switchToHttp().getRequest();
  return { userId, sessionId };
}

/** The signed-in driver's `{ userId, sessionId }`. */
export const Caller = createParamDecorator((_, context) => callerIn(context));

export const UserId = createParamDecorator(
  (_, context) => callerIn(context).userId,
);
