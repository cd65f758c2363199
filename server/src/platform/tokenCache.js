import { MINUTE_MS, SECOND_MS } from '@zoneahead/core/time/units';

const RENEW_EARLY_MS = MINUTE_MS;

/**
 * Holds an outside service's access token. `fetchToken()` gives
 * `{ token, expiresInS }`. The result, `withToken(call)`, runs `call(token)`,
 * and once more with a new token if `isRejected(error)`.
 */
export function createTokenCache({ clock, fetchToken, isRejected }) {
  let held = null;
  let renewal = null;

  async function renew() {
    const askedAt = clock.now();
    const { token, expiresInS } = await fetchToken();
    held = {
      token,
      renewAt: askedAt + expiresInS * SECOND_MS - RENEW_EARLY_MS,
    };
    return held;
  }

  function current() {
    if (held && clock.now() < held.renewAt) return held;
    renewal ??= renew().finally(() => (renewal = null));
    return renewal;
  }

  return async function withToken(call) {
    const first = await current();
    try {
      return await call(first.token);
    } catch (error) {
      if (!isRejected(error)) throw error;
      if (held === first) held = null;
      return call((await current()).token);
    }
  };
}
