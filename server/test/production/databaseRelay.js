import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK } from '../../../dev/backend/loopback.js';

/** A second address for one database, on a line that a test can cut. */
export async function startDatabaseRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const callers = new Set();
  let isCut = false;

  const relay = net.createServer({ noDelay: true }, caller => {
    if (isCut) return caller.destroy();
    callers.add(caller);
    const postgres = net.connect(port || 5432, hostname).setNoDelay();
    pipeline(caller, postgres, caller, () => callers.delete(caller));
  });
  await once(relay.listen(0, LOOPBACK), 'listening');

  function cut() {
    isCut = true;
    callers.forEach(caller => caller.destroy());
  }
  const host = `${LOOPBACK}:${relay.address().port}`;
  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    cut,
    mend() {
      isCut = false;
    },
    stop() {
      cut();
      relay.close();
    },
  };
}
