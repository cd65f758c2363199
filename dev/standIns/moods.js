import express from 'express';

// Longer than any client waits, so a slow service is one that times out.
const SLOW_MS = 30_000;

/** How a stand-in answers in each mood, as Express middleware. */
export const MOODS = {
  normal: (request, response, next) => next(),
  down: (request, response) => response.sendStatus(503),
  slow(request, response, next) {
    const timer = setTimeout(next, SLOW_MS);
    response.on('close', () => clearTimeout(timer));
  },
  wrong: (request, response) =>
    response.type('html').send('<h1>Closed for maintenance</h1>'),
};

/**
 * Lets a stand-in misbehave. Put `middleware` before its own routes and offer
 * `routes` as its controls: GET /mood, and PUT /mood with `{ mood }`.
 */
export function createMoods() {
  const moods = Object.keys(MOODS);
  let mood = 'normal';

  const routes = express.Router();
  routes.get('/mood', (request, response) => response.json({ mood, moods }));
  routes.put('/mood', (request, response) => {
    if (!moods.includes(request.body?.mood)) return response.sendStatus(400);
    mood = request.body.mood;
    response.sendStatus(204);
  });

  return {
    routes,
    middleware: (request, response, next) =>
      MOODS[mood](request, response, next),
    current: () => mood,
    set(next) {
      mood = next;
    },
  };
}
