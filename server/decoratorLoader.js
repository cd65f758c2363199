// Compiles Nest's decorators as modules load, so the server has no build step.
import { fileURLToPath } from 'node:url';
import { transform } from '@swc/core';

const SOURCE_FOLDER = new URL('./src/', import.meta.url).href;

export async function load(url, context, nextLoad) {
  const loaded = await nextLoad(url, context);
  if (!url.startsWith(SOURCE_FOLDER)) return loaded;
  const { code } = await transform(loaded.source.toString(), {
    filename: fileURLToPath(url),
    sourceMaps: 'inline',
  });
  return { ...loaded, source: code };
}
