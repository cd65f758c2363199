import { createAdminClient } from '../../server/src/zones/import/adminClient.js';
import { sampleUpload } from '../samples/zoneTable.js';

export async function seedZones({ url, settings: { adminToken } }) {
  const admin = createAdminClient({ publicUrl: url, adminToken });
  const { version, zones } = await admin.fetchTable();
  if (zones.length) return;
  await admin.upload({ version, zones: sampleUpload(), isImport: true });
}
