import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { LOCAL_GATEWAY } from '../config/settings.js';
import { StartupProblem } from '../config/startupProblem.js';

/* Loads the module that PAYMENT_GATEWAY names. docs/payments.md is its contract. */

const OUTCOMES = ['paid', 'declined', 'timeout'];
const FUNCTIONS = ['charge', 'outcomeOf', 'payments'];

function unusable(setting, cause) {
  return new StartupProblem(`Could not use PAYMENT_GATEWAY ${setting}: ${cause}`);
}

async function load(setting, tools) {
  const file = setting === LOCAL_GATEWAY ? './local.js' : pathToFileURL(path.resolve(setting));
  const { default: createGateway } = await import(file);
  if (typeof createGateway !== 'function') throw new Error('its default export must be a function');

  const gateway = await createGateway(tools);
  const missing = FUNCTIONS.find((name) => typeof gateway?.[name] !== 'function');
  if (missing) throw new Error(`it has no function “${missing}”`);
  if (!gateway.name) throw new Error('it has no “name”');
  if (gateway.name === LOCAL_GATEWAY && setting !== LOCAL_GATEWAY) {
    throw new Error(`the name “${LOCAL_GATEWAY}” is taken`);
  }
  return gateway;
}

/** Resolves to null once the time is up, so that a silent gateway cannot stop the renewals. */
function answerWithin(milliseconds, call) {
  let timer;
  const silence = new Promise((resolve) => {
    timer = setTimeout(resolve, milliseconds, null);
  });
  return Promise.race([call, silence]).finally(() => clearTimeout(timer));
}

// A charge stays pending on anything but a known outcome, which is never guessed at.
function checkOutcome(outcome) {
  if (OUTCOMES.includes(outcome)) return outcome;
  throw new Error(`The payment gateway answered ${outcome}, which is not an outcome.`);
}

export async function openGateway({ settings, db, log }) {
  const { paymentGateway, gatewayTimeoutMs } = settings;
  const gateway = await load(paymentGateway, { db, log }).catch((error) => {
    throw unusable(paymentGateway, error.message);
  });

  return {
    name: gateway.name,
    hasTestCards: paymentGateway === LOCAL_GATEWAY,
    async charge(charge) {
      const outcome = await answerWithin(gatewayTimeoutMs, gateway.charge(charge));
      return outcome === null ? null : checkOutcome(outcome);
    },
    async outcomeOf(chargeId) {
      return checkOutcome(await answerWithin(gatewayTimeoutMs, gateway.outcomeOf(chargeId)));
    },
    payments: () => gateway.payments(),
  };
}
