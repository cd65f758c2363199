// A child process: the sample backend on a scratch database, until its parent goes.
import { once } from 'node:events';
import { untilStopped } from '../../server/src/commands/runCommand.js';
import { createShiftableClock, TUESDAY_10AM } from '../shiftableClock.js';
import { createScratchDatabase } from './databases.js';
import { startSampleBackend } from './startSampleBackend.js';

const finished = Promise.race([once(process, 'disconnect'), untilStopped()]);
const scratch = await createScratchDatabase();
try {
  const { url, controlUrl, env, stop } = await startSampleBackend({
    databaseUrl: scratch.url,
    clock: createShiftableClock(TUESDAY_10AM),
  });
  if (process.connected) process.send({ url, controlUrl, env });
  await finished;
  await stop();
} finally {
  await scratch.drop();
}
process.exit(0);
