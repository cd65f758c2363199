import axios from 'axios';
import { jwtDecode } from 'jwt-decode';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { signedOutFault, toRequestFault } from './requestFault';

const TIMEOUT_MS = 15 * SECOND_MS;

const isUnauthorised = fault =>
  fault.kind === 'refused' && fault.status === 401;

// A Wi-Fi sign-in page answers 200 too. Our server sends JSON or no body.
const isFromElsewhere = ({ status, data }) =>
  typeof data === 'string' && ![204, 304].includes(status);

/**
 * Both calls take an axios request and give its response, or throw a
 * RequestFault. `asDriver` adds the bearer token and keeps it fresh.
 */
export function createHttp({
  baseURL,
  adapter,
  credentials,
  clock,
  onExpired,
}) {
  const client = axios.create({ baseURL, adapter, timeout: TIMEOUT_MS });
  let renewal = null;

  async function asPublic(request) {
    const response = await client.request(request).catch(error => {
      throw toRequestFault(error);
    });
    if (isFromElsewhere(response)) throw toRequestFault({ response });
    return response;
  }

  /** Keeps one driver's request, and its reply, away from the next driver. */
  function tokensOf(accountId) {
    const held = credentials.current();
    if (!held?.refreshToken || held.accountId !== accountId) {
      throw signedOutFault();
    }
    return held;
  }

  async function exchange(held) {
    const { accountId, refreshToken } = held;
    const { tokens, refusal } = await asPublic({
      method: 'post',
      url: '/auth/refresh',
      data: { accountId, refreshToken },
    }).then(
      response => ({ tokens: response.data }),
      fault =>
        isUnauthorised(fault) ? { refusal: fault } : Promise.reject(fault),
    );
    if (credentials.current() !== held) return;
    await credentials.keep({ accountId, ...tokens });
    if (refusal) await onExpired(refusal);
  }

  function renew(stale) {
    if (credentials.current() === stale) {
      renewal ??= exchange(stale).finally(() => (renewal = null));
    }
    return renewal;
  }

  async function sendWith({ accountId, accessToken }, request) {
    const response = await asPublic({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
    });
    tokensOf(accountId);
    return response;
  }

  async function asDriver(request) {
    const accountId = credentials.current()?.accountId;
    let held = tokensOf(accountId);
    if (jwtDecode(held.accessToken).exp * SECOND_MS <= clock.now()) {
      await renew(held);
      held = tokensOf(accountId);
    }
    try {
      return await sendWith(held, request);
    } catch (fault) {
      if (!isUnauthorised(fault)) throw fault;
      await renew(held);
      return sendWith(tokensOf(accountId), request);
    }
  }

  return {
    asPublic,
    asDriver,
    get: async (url, params) => (await asDriver({ url, params })).data,
    post: async (url, data) =>
      (await asDriver({ method: 'post', url, data })).data,
  };
}
