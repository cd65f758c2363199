import { formatMetres } from '../format/amounts.js';
import { sayMetres } from '../format/speech.js';

/** A described alert that looks and sounds like a charge but names no real one. */
export const testAlert = distanceM => ({
  zone: { id: 'test', type: 'LOCAL', shortName: 'Test alert' },
  outcome: 'charge',
  isQuiet: false,
  lead: formatMetres(distanceM),
  cost: 'Test',
  note: 'A real alert shows the price for your vehicle',
  status: 'Nothing to pay',
  speech: `This is a test. Charging zone in ${sayMetres(distanceM)}.`,
});
