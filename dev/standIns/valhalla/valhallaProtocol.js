import { STATUS_CODES } from 'node:http';
import express from 'express';

const refuse = (response, { code, message, httpCode }) =>
  response.status(httpCode).json({
    error_code: code,
    error: message,
    status_code: httpCode,
    status: STATUS_CODES[httpCode],
  });

/** Valhalla's HTTP service, which its npm package leaves out. */
export function valhallaProtocol(actor, actions) {
  const readBody = express.text({ type: () => true, limit: '10mb' });

  return express.Router().use(readBody, async (request, response) => {
    const action = request.path.slice(1);
    if (!['GET', 'POST'].includes(request.method)) {
      const message = 'Try a POST or GET request instead';
      return refuse(response, { code: 101, message, httpCode: 405 });
    }
    if (!actions.includes(action)) {
      const message = `Try any of: ${actions.map(name => `'/${name}'`).join(' ')}`;
      return refuse(response, { code: 106, message, httpCode: 404 });
    }
    try {
      response.json(
        await actor[action](request.body || request.query.json || '{}'),
      );
    } catch (error) {
      if (error.name !== 'ValhallaError') throw error;
      refuse(response, error);
    }
  });
}
