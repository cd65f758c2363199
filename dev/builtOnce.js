import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { statePath } from './stateFolder.js';

async function fingerprint(files) {
  const hash = createHash('sha256');
  for (const file of files) {
    for await (const chunk of createReadStream(file)) hash.update(chunk);
  }
  return hash.digest('hex').slice(0, 16);
}

/**
 * A folder that `build(folder)` fills, kept until one of `inputFiles` changes.
 * It appears whole or not at all, so test workers may ask for it together.
 */
export async function builtOnce(name, inputFiles, build) {
  const folder = statePath(`${name}-${await fingerprint(inputFiles)}`);
  if (existsSync(folder)) return folder;

  const draft = await mkdtemp(`${folder}.draft-`);
  try {
    await build(draft);
    await rename(draft, folder);
  } catch (error) {
    const anotherFinishedFirst = existsSync(folder);
    if (!anotherFinishedFirst) throw error;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return folder;
}
