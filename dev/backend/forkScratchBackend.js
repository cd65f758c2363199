import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The sample backend on a scratch database, in a process of its own. */
export async function forkScratchBackend() {
  const child = fork(new URL('./scratchBackend.js', import.meta.url), {
    execArgv: [
      '--import',
      new URL('../../server/register.js', import.meta.url).href,
    ],
  });
  const exited = once(child, 'exit');
  const [backend] = await Promise.race([once(child, 'message'), exited]);
  if (!backend?.url) throw new Error('The backend did not start.');
  return {
    ...backend,
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
