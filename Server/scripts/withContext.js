import { openContext } from '../context.js';

/** Opens the database for one command's `work(context)`, and closes it whatever happens. */
export async function withContext(settings, work) {
  const context = await openContext(settings);
  try {
    return await work(context);
  } finally {
    await context.db.close();
  }
}
