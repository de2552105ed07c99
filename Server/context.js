import { createLog } from './config/log.js';
import { openDatabase } from './database/index.js';
import { openGateway } from './gateways/index.js';
import { followCatalog } from './services/catalog/followCatalog.js';
import { settlePurchase } from './services/shipping/purchases.js';

/** What every service works with. Each takes it as its first argument. */
export async function openContext(settings, now = () => new Date()) {
  const log = createLog(settings.logLevel);
  const db = await openDatabase(settings, log);
  return {
    settings,
    log,
    db,
    now,
    // Null only for a command that moves no money, in a production that has not named one.
    gateway: settings.paymentGateway && (await openGateway({ settings, db, log })),
    catalog: followCatalog(db),
    // What else a kind of charge does as it settles. Billing lies below the services that know.
    settleSteps: { purchase: settlePurchase },
  };
}
