import { randomUUID } from 'node:crypto';
import express from 'express';
import { SECOND_MS } from '@zoneahead/core/time/units';

export const TOKEN_PATH = '/tenant/oauth2/v2.0/token';
const SCOPE = 'https://tapi.dvsa.gov.uk/.default';
const TOKEN_LIFE_S = 1199;

export const refuse = (response, status, errorCode, errorMessage) =>
  response
    .status(status)
    .json({ errorCode, errorMessage, requestId: randomUUID() });

/** Microsoft's token endpoint, and DVSA's check of the token and API key. */
export function createDvsaGate(clock) {
  const env = {
    DVSA_CLIENT_ID: randomUUID(),
    DVSA_CLIENT_SECRET: randomUUID(),
    DVSA_API_KEY: randomUUID(),
  };
  const expiries = new Map();

  function grantToken({ body: form = {} }, response) {
    const isKnown =
      form.grant_type === 'client_credentials' &&
      form.scope === SCOPE &&
      form.client_id === env.DVSA_CLIENT_ID &&
      form.client_secret === env.DVSA_CLIENT_SECRET;
    if (!isKnown) return response.status(401).json({ error: 'invalid_client' });
    const token = randomUUID();
    expiries.set(`Bearer ${token}`, clock.now() + TOKEN_LIFE_S * SECOND_MS);
    response.json({
      token_type: 'Bearer',
      expires_in: TOKEN_LIFE_S,
      ext_expires_in: TOKEN_LIFE_S,
      access_token: token,
    });
  }

  function objectionTo({ authorization, 'x-api-key': key }) {
    if (!authorization) return [403, 'MOTH-FB-04', 'No access token'];
    if (!expiries.has(authorization))
      return [401, 'MOTH-UA-01', 'Unauthorised'];
    if (expiries.get(authorization) <= clock.now()) {
      return [403, 'MOTH-FB-02', 'The access token has expired'];
    }
    if (key !== env.DVSA_API_KEY) return [403, 'MOTH-FB-03', 'Unknown API key'];
    return null;
  }

  const middleware = express
    .Router()
    .post(TOKEN_PATH, express.urlencoded(), grantToken)
    .use((request, response, next) => {
      const objection = objectionTo(request.headers);
      return objection ? refuse(response, ...objection) : next();
    });

  return {
    env,
    middleware,
    tokensGranted: () => expiries.size,
    expireTokens: () => expiries.forEach((_, token) => expiries.set(token, 0)),
  };
}
