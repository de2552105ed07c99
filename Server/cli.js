#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_DATA_DIR, PROJECT_ROOT, WEB_ROOT } from './config/places.js';
import { runCommand, StartupProblem } from './config/startupProblem.js';
import { COMMANDS, usageOf } from './scripts/commands.js';

const isHelp = (word) => ['--help', '-h'].includes(word);

function help() {
  const commands = Object.entries(COMMANDS).map(
    ([name, { parameters = '', summary }]) =>
      `  ${`${name} ${parameters}`.trim()}\n      ${summary}`,
  );
  return `Usage: clothing-rental [COMMAND]

${commands.join('\n')}
  --help, --version

Settings are environment variables:
  HOST, PORT     Where to listen
  DATABASE_URL   PostgreSQL. Without it, the data is in DATA_DIR
  DATA_DIR       ${DEFAULT_DATA_DIR} unless set
  DEMO=false     Starts an empty database without the samples
The others are in ${path.join(PROJECT_ROOT, 'docs/operations.md')}`;
}

function version() {
  return JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package.json'), 'utf8')).version;
}

function checkStart(args) {
  if (args.length > 0) {
    throw new StartupProblem(`“start” takes no arguments. See clothing-rental --help.`);
  }
  if (!existsSync(path.join(WEB_ROOT, 'index.html'))) {
    throw new StartupProblem(
      'The web app is not built. Install again without --ignore-scripts, or in a checkout run npm run build.',
    );
  }
}

await runCommand(async () => {
  // Taking the name out leaves each command its own arguments.
  const [name = 'start'] = process.argv.splice(2, 1);
  const args = process.argv.slice(2);
  if (isHelp(name) || name === 'help') return console.log(help());
  if (['--version', '-v'].includes(name)) return console.log(version());
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new StartupProblem(`“${name}” is not a command. See clothing-rental --help.`);
  }
  if (args.some(isHelp)) return console.log(`${usageOf(name)}\n${COMMANDS[name].summary}`);
  if (name === 'start') checkStart(args);

  // Paths start from this folder, also when an npm script that began elsewhere calls this.
  delete process.env.INIT_CWD;
  await import(`./${COMMANDS[name].file}`);
});
