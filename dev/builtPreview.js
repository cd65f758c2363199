// The preview as a release build on a scratch database, for browser tests,
// benchmarks and screenshots.
import { build, preview } from 'vite';
import { forkScratchBackend } from './backend/forkScratchBackend.js';
import { statePath } from './stateFolder.js';
import { servingOptions, viteConfig } from './viteConfig.js';

const config = () => viteConfig({ outDir: statePath('preview') });

export const buildPreview = () => build(config());

export async function serveBuiltPreview() {
  const backend = await forkScratchBackend();
  const site = await preview({
    ...config(),
    preview: servingOptions(backend, 0),
  });
  return {
    ...backend,
    previewUrl: site.resolvedUrls.local[0],
    async stop() {
      await site.close();
      await backend.stop();
    },
  };
}
