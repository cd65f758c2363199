// The preview as a release build on a scratch database, for browser tests,
// benchmarks and screenshots.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { build, preview } from 'vite';
import { statePath } from './stateFolder.js';
import { servingOptions, viteConfig } from './viteConfig.js';

const config = () => viteConfig({ outDir: statePath('preview') });

export const buildPreview = () => build(config());

export async function serveBuiltPreview() {
  const child = fork(new URL('./backend/scratchBackend.js', import.meta.url), {
    execArgv: [
      '--import',
      new URL('../server/register.js', import.meta.url).href,
    ],
  });
  const exited = once(child, 'exit');
  const [backend] = await Promise.race([once(child, 'message'), exited]);
  if (!backend?.url) throw new Error('The backend did not start.');

  const site = await preview({
    ...config(),
    preview: servingOptions(backend, 0),
  });
  return {
    ...backend,
    previewUrl: site.resolvedUrls.local[0],
    async stop() {
      await site.close();
      child.disconnect();
      await exited;
    },
  };
}
