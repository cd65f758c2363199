import { openFile } from '../../imports/openFile.js';
import { runImport } from '../../imports/runImport.js';
import { loadForecourts } from '../loadForecourts.js';
import { csvForecourts } from './csvForecourts.js';

export function run({ args, ...command }) {
  if (args.length !== 1) throw new Error('Name one Fuel Finder CSV file.');
  return runImport(command, 'fuel station', async tools =>
    loadForecourts(csvForecourts(await openFile(args[0])), tools),
  );
}
