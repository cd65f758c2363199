import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';

const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'));
const PATIENCE_MS = 150_000;
// A developer's database password may be in PGPASSWORD or ~/.pgpass.
const { PATH, HOME, PGPASSWORD } = process.env;

/** Polls until `check` gives something, and gives that. */
export async function until(check) {
  const patience = AbortSignal.timeout(PATIENCE_MS);
  for (;;) {
    const found = await check();
    if (found) return found;
    await pause(25, null, { signal: patience });
  }
}

/**
 * Gives a test file `run(script, env, args)`, which starts one of package.json's
 * scripts with no settings but those in `env`.
 */
export function useScripts() {
  const started = [];
  afterAll(() => Promise.all(started.map(each => each.signal('SIGKILL'))));

  return function run(script, env, args = []) {
    // npm signals only its shell, so "start" has to hand over to Node by itself.
    const command = `${script === 'start' ? '' : 'exec'} ${scripts[script]} "$@"`;
    const child = spawn('sh', ['-c', command, script, ...args], {
      env: { PATH, HOME, PGPASSWORD, ...env },
    });
    const running = {
      output: '',
      ended: once(child, 'close').then(([code]) => {
        running.hasEnded = true;
        return { code, output: running.output };
      }),
      signal(name) {
        child.kill(name);
        return running.ended;
      },
      printed: pattern =>
        until(() => {
          const match = pattern.exec(running.output);
          if (!match && running.hasEnded) throw new Error(running.output);
          return match;
        }),
    };
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => (running.output += text));
    }
    started.push(running);
    return running;
  };
}
