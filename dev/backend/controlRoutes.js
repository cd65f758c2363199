import express from 'express';

/** What the dev panel and the browser tests use to steer the backend. */
export function controlRoutes({ clock, standIns }) {
  const app = express().use(express.json());
  app.get('/clock', (request, response) => response.json({ now: clock.now() }));
  app.put('/clock', (request, response) => {
    if (!Number.isFinite(request.body?.now)) return response.sendStatus(400);
    clock.set(request.body.now);
    response.sendStatus(204);
  });
  for (const [name, { routes }] of Object.entries(standIns)) {
    if (routes) app.use(`/${name}`, routes);
  }
  return app;
}
