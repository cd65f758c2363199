import { formatMetres } from '../format/amounts.js';
import { sayMetres } from '../format/speech.js';

/** A described alert that looks and sounds like a charge but names no real one. */
export const testAlert = distanceM => ({
  zone: { id: 'test', type: 'LOCAL', shortName: 'Test alert' },
  outcome: 'charge',
  isQuiet: false,
  lead: formatMetres(distanceM),
  cost: 'Test',
  note: "A real alert gives your vehicle's price and the zone's hours",
  status: 'Nothing to pay',
  hours: [],
  speech: `This is a test. Charging zone in ${sayMetres(distanceM)}.`,
});
