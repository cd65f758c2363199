import express from 'express';
import { bookingForm, bookingReceipt } from './pages.js';

/** A garage's booking site, for each sample partner's .example domain. */
export function startPartner() {
  const routes = express.Router();
  routes
    .route('/sites/:domain/{*page}')
    .get(({ params, query }, response) =>
      response.send(bookingForm(params.domain, query)),
    )
    .post(({ params }, response) =>
      response.send(bookingReceipt(params.domain)),
    );
  return { env: {}, routes };
}
