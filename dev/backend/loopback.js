import { once } from 'node:events';
import { createServer } from 'node:http';
import net from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Serves `handler` on loopback; port 0 takes any free port. */
export async function listenOnLoopback(handler, port = 0) {
  const server = createServer(handler).listen(port, LOOPBACK);
  await once(server, 'listening');
  return {
    port: server.address().port,
    url: `http://${LOOPBACK}:${server.address().port}`,
    stop() {
      const closed = new Promise(resolve => server.close(resolve));
      server.closeAllConnections();
      return closed;
    },
  };
}

/** A service that is down: it hangs up on every caller. */
export async function startOutage() {
  const server = net.createServer(socket => socket.destroy());
  await once(server.listen(0, LOOPBACK), 'listening');
  return { port: server.address().port, stop: () => server.close() };
}

export async function requireFreePort(port, settingName) {
  try {
    await (await listenOnLoopback(undefined, Number(port))).stop();
  } catch {
    throw new Error(
      `Port ${port} is not free: stop what is using it, or set ${settingName} to another port.`,
    );
  }
}
