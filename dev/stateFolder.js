import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const FOLDER = fileURLToPath(new URL('./.state', import.meta.url));

/** A path in the untracked folder of what development generates. */
export function statePath(name) {
  mkdirSync(FOLDER, { recursive: true });
  return join(FOLDER, name);
}
