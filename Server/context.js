import { createLog } from './config/log.js';
import { openDatabase } from './database/index.js';
import { createLocalGateway } from './services/billing/localGateway.js';
import { followCatalog } from './services/catalog/followCatalog.js';

/** What every service works with. Each takes it as its first argument. */
export async function openContext(settings, now = () => new Date()) {
  const log = createLog(settings.logLevel);
  const db = await openDatabase(settings, log);
  return {
    settings,
    log,
    db,
    now,
    gateway: createLocalGateway(db),
    catalog: followCatalog(db),
  };
}
