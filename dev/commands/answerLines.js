import { parseArgs } from 'node:util';
import { createZoneIndex } from '@zoneahead/core/geometry/zoneIndex';
import { runCommand } from '../../server/src/commands/runCommand.js';
import { sampleZones } from '../samples/zoneTable.js';
import { zonesFromFolder } from './folderZones.js';
import { jsonLines } from './jsonLines.js';

/**
 * Runs `npm run NAME -- [--zones FOLDER] FILE`. Each line of the file is checked
 * by the yup `schema`, and `answer(line, { zones, index })` gives what to print.
 */
export const answerLines = ({ name, schema, answer }) =>
  runCommand(async () => {
    const { values, positionals } = parseArgs({
      options: { zones: { type: 'string' } },
      allowPositionals: true,
    });
    if (positionals.length !== 1) {
      throw new Error(`Usage: npm run ${name} -- [--zones FOLDER] FILE.jsonl`);
    }
    if (!values.zones) console.error('No --zones: using the sample outlines.');
    const zones = values.zones
      ? await zonesFromFolder(values.zones)
      : sampleZones();
    const table = { zones, index: createZoneIndex(zones) };

    const check = value => schema.validateSync(value);
    for await (const line of jsonLines(positionals[0], check)) {
      for (const row of answer(line, table)) console.log(JSON.stringify(row));
    }
  });
