import express from 'express';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { newSecret } from '../../backend/localSettings.js';
import { listenOnLoopback } from '../../backend/loopback.js';
import { sampleForecourts } from '../../samples/nearby/forecourts.js';
import { createMoods } from '../moods.js';
import { pricesReply, stationReply } from './replies.js';

const BATCH_SIZE = 500;
const TOKEN_LIFE_S = 3600;

const refuse = (response, status, message) =>
  response.status(status).json({ success: false, message });

/**
 * Fuel Finder's protocol on loopback. A test steers it through `state`: the
 * `forecourts`, the live `tokens`, and how many calls to `throttle`.
 */
export async function startFuelFinder({
  clock,
  forecourts = sampleForecourts(),
}) {
  const client = { id: 'zoneahead-dev', secret: newSecret() };
  const state = { forecourts, tokens: new Map(), throttle: 0 };
  const moods = createMoods();
  const app = express().use(moods.middleware, express.json());

  app.post('/api/v1/oauth/generate_access_token', ({ body }, response) => {
    if (body?.client_id !== client.id || body.client_secret !== client.secret) {
      return refuse(response, 401, 'Invalid client credentials');
    }
    const token = newSecret();
    state.tokens.set(`Bearer ${token}`, clock.now() + TOKEN_LIFE_S * SECOND_MS);
    response.json({
      success: true,
      data: {
        access_token: token,
        token_type: 'Bearer',
        expires_in: TOKEN_LIFE_S,
      },
    });
  });

  const serveBatches = toReply => (request, response) => {
    if (!(state.tokens.get(request.headers.authorization) > clock.now())) {
      return refuse(response, 403, 'Unauthorized');
    }
    if (state.throttle > 0) {
      state.throttle -= 1;
      return refuse(response.set('Retry-After', '0'), 429, 'Too many requests');
    }
    const number = Number(request.query['batch-number']);
    if (!(number >= 1)) return refuse(response, 400, 'Give a batch-number');
    const batch = state.forecourts.slice(
      (number - 1) * BATCH_SIZE,
      number * BATCH_SIZE,
    );
    if (!batch.length) return refuse(response, 404, 'No such batch');
    response.json(batch.map(forecourt => toReply(forecourt, clock.now())));
  };
  app.get('/api/v1/pfs', serveBatches(stationReply));
  app.get('/api/v1/pfs/fuel-prices', serveBatches(pricesReply));

  const { url, stop } = await listenOnLoopback(app);
  return {
    env: {
      FUEL_FINDER_URL: url,
      FUEL_FINDER_CLIENT_ID: client.id,
      FUEL_FINDER_CLIENT_SECRET: client.secret,
    },
    routes: moods.routes,
    moods,
    state,
    stop,
  };
}
