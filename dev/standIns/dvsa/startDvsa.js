import express from 'express';
import { londonDate } from '@zoneahead/core/time/london';
import { listenOnLoopback } from '../../backend/loopback.js';
import { createMoods, MOODS } from '../moods.js';
import { createDvsaGate, refuse, TOKEN_PATH } from './dvsaGate.js';
import { samplePlates } from './samplePlates.js';

/**
 * The DVSA MOT history API on loopback. Besides the mood, its controls are
 * GET /vehicles, and DELETE /lookups, which makes the stale vehicle fresh again.
 */
export async function startDvsa({ clock }) {
  const plates = samplePlates(londonDate(clock.now()));
  const lookups = [];
  const moods = createMoods();
  const gate = createDvsaGate(clock);

  function answer(request, response) {
    const { registration } = request.params;
    const plate = plates.find(each => each.registration === registration) ?? {};
    const reply =
      (lookups.includes(registration) && plate.laterReply) || plate.reply;
    lookups.push(registration);

    const fail = () => refuse(response, 500, 'MOTH-UN-01', 'Unknown error');
    if (plate.trouble === 'error') return fail();
    if (plate.trouble === 'timeout') return MOODS.slow(request, response, fail);
    if (!reply) return refuse(response, 404, 'MOTH-NF-01', 'No data found');
    response.json({ registration, ...reply });
  }

  const { url, stop } = await listenOnLoopback(
    express()
      .use(moods.middleware, gate.middleware)
      .get('/v1/trade/vehicles/registration/:registration', answer)
      .use((request, response) =>
        refuse(response, 404, 'MOTH-NF-02', 'No such resource'),
      ),
  );

  const routes = express
    .Router()
    .use(moods.routes)
    .get('/vehicles', (request, response) =>
      response.json(
        plates.map(({ registration, summary }) => ({ registration, summary })),
      ),
    )
    .delete('/lookups', (request, response) => {
      lookups.length = 0;
      response.sendStatus(204);
    });

  const env = {
    ...gate.env,
    DVSA_API_URL: url,
    DVSA_TOKEN_URL: url + TOKEN_PATH,
  };
  return { env, routes, stop, gate, lookups, moods, plates };
}
