import { hostname } from 'node:os';

const GIVEAWAYS = [
  /\w@example\.com/,
  // An access token; an id; a link's token or a secret setting.
  /eyJ[\w-]+\./,
  /[\da-f]{8}-[\da-f]{4}-/,
  /[\da-f]{64}/,
];

/** Gives the lines that an instance has logged, none of which may hold `secrets`. */
export function expectDiscreetLog({ output, env }, secrets) {
  const keys = Object.keys(env).filter(name =>
    /(SECRET|KEY|TOKEN)$/.test(name),
  );
  const texts = [...secrets.map(String), ...keys.map(name => env[name])];
  // This machine's own names can look like ids.
  const lines = output
    .replaceAll(process.cwd(), '')
    .replaceAll(`"${hostname()}"`, '""')
    .split('\n')
    .slice(0, -1);
  const leak = lines.find(
    line =>
      GIVEAWAYS.some(pattern => pattern.test(line)) ||
      texts.some(text => line.includes(text)),
  );
  expect(leak).toBeUndefined();
  return lines.map(line => JSON.parse(line));
}
