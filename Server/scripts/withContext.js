import { openContext } from '../context.js';
import { describeDatabase } from '../database/location.js';

/** Names the database before opening it, so that a command that fails has named it too. */
export function openNamedContext(settings) {
  console.log(`Database: ${describeDatabase(settings)}`);
  return openContext(settings);
}

/** Opens the database for one command's `work(context)`, and closes it whatever happens. */
export async function withContext(settings, work) {
  const context = await openNamedContext(settings);
  try {
    return await work(context);
  } finally {
    await context.db.close();
  }
}

/** The same, for a command that makes sense only on a database that is already there. */
export function withExistingDatabase(settings, work) {
  return withContext({ ...settings, needsExistingDatabase: true }, work);
}
