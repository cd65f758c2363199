import { mixed, object } from 'yup';
import { momentField } from '@zoneahead/core/schemas/fields';
import { SECOND_MS } from '@zoneahead/core/time/units';
import { answerLines } from './answerLines.js';
import { fixesOf, replayDrive } from './replayDrive.js';
import { trackField } from './trackField.js';

// The values after the time go to the tracker unchecked, as a phone's do.
const isFix = row =>
  Array.isArray(row) && row.length >= 4 && Number.isFinite(row[0]);

const schema = object({
  id: mixed().required(),
  startsAt: momentField().required(),
  fixes: trackField()
    .test(
      'numbers',
      'Give positions as numbers, without quotes',
      rows => !rows?.length || !rows.every(row => typeof row?.[1] === 'string'),
    )
    .test((rows, { createError }) => {
      const bad = rows?.findIndex(row => !isFix(row)) ?? -1;
      const message = `Fix ${bad + 1} is not [seconds, lat, lng, accuracyM, speedMps, heading]`;
      return bad === -1 || createError({ message });
    }),
});

const answer = (drive, { index }) =>
  replayDrive(index, fixesOf(drive))
    .filter(({ kind }) => kind !== 'exit')
    .map(({ kind, zoneId, time }) => ({
      drive: drive.id,
      t: (time - Date.parse(drive.startsAt)) / SECOND_MS,
      zone: zoneId,
      kind,
    }));

await answerLines({ name: 'replay', schema, answer });
