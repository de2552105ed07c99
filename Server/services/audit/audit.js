import { transaction } from '../../database/transaction.js';
import { CHARGE_CHECKS } from './charges.js';
import { GARMENT_CHECKS } from './garments.js';
import { compareWithGateway, GATEWAY_CHECKS } from './gateway.js';
import { PURCHASE_CHECKS } from './purchases.js';
import { SLOT_CHECKS } from './slots.js';
import { TALLY_CHECKS } from './tallies.js';

// A check is a query with one `problem` for each discrepancy. It works out its own answer, and
// shares no code with the service that it checks.
const AREAS = {
  garments: GARMENT_CHECKS,
  slots: SLOT_CHECKS,
  charges: CHARGE_CHECKS,
  purchases: PURCHASE_CHECKS,
  gateway: GATEWAY_CHECKS,
  tallies: TALLY_CHECKS,
};

function checkOwnBooks(context) {
  return transaction(context, async ({ db }) => {
    await db.rows('set transaction isolation level repeatable read, read only');
    await db.rows(`set local work_mem = '64MB'`);
    const findings = {};
    for (const [area, checks] of Object.entries(AREAS)) {
      const found = [];
      for (const check of checks) found.push(await db.rows(check));
      findings[area] = found.flat().map(({ problem }) => problem);
    }
    return findings;
  });
}

/**
 * Checks stock, shipments and charges as they stood at one instant, without holding up any change.
 * @returns for each area, a sentence for each discrepancy
 */
export async function audit(context) {
  const findings = await checkOwnBooks(context);
  return { ...findings, gateway: [...findings.gateway, ...(await compareWithGateway(context))] };
}
