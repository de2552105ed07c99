/*
 * Which way imports run. Each list goes from the top floor down, and a part may import only itself
 * and parts on lower floors. eslint.config.js enforces it.
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './setup.js';

const FLOORS = {
  Server: [
    ['test'],
    ['cli.js', 'index.js', 'standIn', 'openapi'],
    ['scripts', 'server.js'],
    ['app.js', 'context.js', 'demo', 'drain.js', 'jobs.js', 'live', 'tuning.js'],
    ['routes'],
    ['middleware'],
    ['services'],
    ['database', 'gateways'],
    ['config', 'migrations'],
  ],
  'Server/services': [
    ['accountDeletion.js', 'audit', 'housekeeping.js', 'moderation', 'shipping', 'support'],
    ['billing', 'catalogImport', 'closet', 'feed', 'reviews', 'stylist'],
    ['catalog', 'standing'],
    ['accounts', 'inventory'],
    ['media', 'notifications'],
    ['idempotencyKeys.js', 'mail.js', 'threadPool.js', 'visibility.js'],
  ],
  'Mobile/src': [
    ['navigation'],
    ['Screens'],
    ['Components'],
    ['hooks'],
    ['Context'],
    ['services', 'theme'],
  ],
};

function zonesOf(folder, floors) {
  const inFolder = (part) => path.join(ROOT, folder, part);
  const parts = readdirSync(inFolder('')).filter((part) => !part.startsWith('.'));
  const unplaced = parts.find((part) => !floors.flat().includes(part));
  if (unplaced) throw new Error(`Put ${folder}/${unplaced} on a floor in scripts/floors.js.`);

  return floors.flatMap((floor, level) => {
    const notBelow = floors.slice(0, level + 1).flat();
    return floor.map((part) => ({
      target: inFolder(part),
      from: notBelow.filter((other) => other !== part).map(inFolder),
      message: `${part} may import only from lower floors. See scripts/floors.js.`,
    }));
  });
}

/** For `import/no-restricted-paths`. */
export const ZONES = [
  ...Object.entries(FLOORS).flatMap(([folder, floors]) => zonesOf(folder, floors)),
  {
    target: path.join(ROOT, 'Rules'),
    from: ['Server', 'Mobile'].map((one) => path.join(ROOT, one)),
  },
].filter(({ from }) => from.length > 0);
