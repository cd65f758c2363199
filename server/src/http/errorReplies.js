import { Catch, Dependencies } from '@nestjs/common';
import { isPassingFault } from '../platform/databaseFaults.js';
import { LOG } from '../platform/injected.js';
import { Refusal } from './refusal.js';
import { routeOf } from './requestLog.js';

const FRAMEWORK_REFUSALS = {
  404: ['not-found', 'There is nothing at this address.'],
  413: ['too-large', 'The request is too large.'],
  415: ['unsupported', 'Send UTF-8 JSON: plain, gzip, deflate or br.'],
};

// The parser's own message can quote the body, so only its position is kept.
function whyUnreadable({ message }) {
  if (!/JSON/.test(message)) return 'The request could not be read.';
  const [where = ''] = / at position \d+/.exec(message) ?? [];
  return `The body is not valid JSON${where}.`;
}

function toRefusal(error) {
  // Nest wraps a refusal that comes out of the body parser.
  const ours = [error, error.cause].find(each => each instanceof Refusal);
  if (ours) return ours;
  const status = error.getStatus?.() ?? error.statusCode;
  if (status >= 400 && status < 500) {
    return new Refusal(
      status,
      ...(FRAMEWORK_REFUSALS[status] ?? ['unreadable', whyUnreadable(error)]),
    );
  }
  return isPassingFault(error)
    ? new Refusal(503, 'unavailable', 'ZoneAhead is busy. Try again shortly.')
    : new Refusal(500, 'failed', 'Something went wrong on our side.');
}

@Catch()
@Dependencies(LOG)
export class ErrorReplies {
  constructor(log) {
    this.log = log;
  }

  catch(err, host) {
    const refusal = toRefusal(err);
    const body = refusal.getResponse();
    const response = host.switchToHttp().getResponse();
    if (refusal.getStatus() >= 500) {
      this.log.error({ ...routeOf(response.req), err }, 'request failed');
    }
    if (body.retryAfterS) response.set('Retry-After', body.retryAfterS);
    response.status(refusal.getStatus()).json(body);
  }
}
