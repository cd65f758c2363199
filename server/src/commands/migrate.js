import { migrate } from '../platform/migrations.js';
import { readSettings } from '../settings.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { databaseUrl } = readSettings(process.env, ['DATABASE_URL']);
  const applied = await migrate(databaseUrl);
  console.log(
    applied.length ? `Applied ${applied.join(', ')}.` : 'Already up to date.',
  );
});
