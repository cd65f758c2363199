import { buildPreview } from '../../dev/builtPreview.js';

export default async function globalSetup() {
  await buildPreview();
}
