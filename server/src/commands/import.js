import { runCommand } from './runCommand.js';

const IMPORTERS = {
  zones: () => import('../zones/import/command.js'),
  places: () => import('../places/import/command.js'),
  parking: () => import('../parking/import/command.js'),
  fuel: () => import('../fuel/import/command.js'),
};

const USAGE = `Usage: npm run import -- zones [FOLDER]
       npm run import -- places [ZIP, FOLDER or CSV]
       npm run import -- parking FILE
       npm run import -- fuel FILE`;

await runCommand(async () => {
  const [kind, ...args] = process.argv.slice(2);
  if (!Object.hasOwn(IMPORTERS, kind)) throw new Error(USAGE);
  const { run } = await IMPORTERS[kind]();
  await run({
    args,
    env: process.env,
    clock: { now: Date.now },
    print: console.log,
  });
});
