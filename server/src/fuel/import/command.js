import { createReadStream } from 'node:fs';
import { runImport } from '../../imports/runImport.js';
import { loadForecourts } from '../loadForecourts.js';
import { csvForecourts } from './csvForecourts.js';

export function run({ args, ...command }) {
  if (args.length !== 1) throw new Error('Name one Fuel Finder CSV file.');
  return runImport(command, 'fuel station', tools =>
    loadForecourts(csvForecourts(createReadStream(args[0])), tools),
  );
}
