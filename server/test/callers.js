import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const newAddress = () => `${randomUUID()}@example.com`;

/** Adds the ways to call `server`, which read its `url` and `env` when used. */
export function withCallers(server) {
  const as = token =>
    supertest.agent(server.url).auth(token, { type: 'bearer' });
  return Object.assign(server, {
    as,
    anonymous: () => supertest(server.url),
    admin: () => as(server.env.ADMIN_TOKEN),
    /** A new driver: `{ user, password, accessToken, refreshToken, api }`. */
    async signUp(details) {
      const form = {
        name: 'Test Driver',
        email: newAddress(),
        password: randomUUID(),
        ...details,
      };
      const { body } = await server
        .anonymous()
        .post('/auth/sign-up')
        .send(form)
        .expect(201);
      return { ...body, password: form.password, api: as(body.accessToken) };
    },
  });
}

/** Starts a request to a route such as `GET /trips/:id`. */
export function call(api, route, id = randomUUID()) {
  const [method, path] = route.split(' ');
  return api[method.toLowerCase()](path.replace(/:\w+/g, id));
}
