import { LOCAL_GATEWAY } from '../config/settings.js';
import { StartupProblem } from '../config/startupProblem.js';

/* With the local gateway anyone can pay with a test card, so a real shop never gets it by default. */

const HOW_TO_CHOOSE = `Set PAYMENT_GATEWAY to the path of your gateway's module, or to "${LOCAL_GATEWAY}" to simulate payments.`;

export function checkGatewayIsNamed(settings) {
  if (settings.paymentGateway) return;
  throw new StartupProblem(`With NODE_ENV=production no gateway is assumed. ${HOW_TO_CHOOSE}`);
}

export async function checkGatewayIsNotForgotten({ settings, db }) {
  if (settings.isGatewayChosen) return;
  const real = await db.one(`select gateway from charges where gateway <> 'local' limit 1`);
  if (!real) return;
  throw new StartupProblem(
    `This shop has taken payments through ${real.gateway}. ${HOW_TO_CHOOSE}`,
  );
}
