import { openContext } from '../context.js';
import { describeDatabase } from '../database/location.js';
import { holdsDemo } from '../demo/presence.js';
import { commandLine } from './commands.js';

/** Names the database before opening it, so that a command that fails has named it too. */
export function openNamedContext(settings) {
  console.log(`Database: ${describeDatabase(settings)}`);
  return openContext(settings);
}

/** What to tell someone whose database holds the demo, or null. */
export async function demoAdvice(context) {
  if (!(await holdsDemo(context))) return null;
  return `This database holds the demo. Before real use, run: ${commandLine('remove-samples')}`;
}

export async function endCommand({ db }) {
  await db.close();
  // An operator's gateway may hold a timer or a connection, which would keep the process alive.
  setTimeout(() => process.exit(), 1000).unref();
}

/** Opens the database for one command's `work(context)`, and closes it whatever happens. */
export async function withContext(settings, work) {
  const context = await openNamedContext(settings);
  try {
    const result = await work(context);
    const advice = await demoAdvice(context);
    if (advice) console.log(advice);
    return result;
  } finally {
    await endCommand(context);
  }
}

/** The same, for a command that makes sense only on a database that is already there. */
export function withExistingDatabase(settings, work) {
  return withContext({ ...settings, needsExistingDatabase: true }, work);
}
