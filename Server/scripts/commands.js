import { IS_INSTALLED } from '../config/places.js';

/** What `clothing-rental` offers. A checkout runs the same files through `npmScript`. */
export const COMMANDS = {
  start: {
    file: 'index.js',
    npmScript: 'serve',
    summary: 'Serves the API and the web app. This is the default.',
  },
  import: {
    file: 'scripts/importCatalog.js',
    npmScript: 'catalog:import',
    parameters: 'FILE [--set-stock]',
    summary: 'Loads styles and photos from a CSV file. --set-stock also recounts existing sizes.',
  },
  staff: {
    file: 'scripts/staff.js',
    npmScript: 'staff',
    parameters:
      '--email EMAIL --name NAME --role ops|stylist, or list, or deactivate|reactivate|new-password EMAIL',
    summary: 'Adds, lists and changes staff accounts. A new password is printed once.',
  },
  audit: {
    file: 'scripts/audit.js',
    npmScript: 'audit',
    summary: 'Checks that stock, shipments and charges add up.',
  },
  'check-gateway': {
    file: 'scripts/checkGateway.js',
    npmScript: 'gateway:check',
    parameters: '--paying MEMBER_ID --declining MEMBER_ID',
    summary: 'Tests PAYMENT_GATEWAY with a few charges of $1. Point it at a sandbox.',
  },
  'remove-samples': {
    file: 'scripts/removeSamples.js',
    npmScript: 'samples:remove',
    summary: 'Removes the demo’s styles and accounts for good, and nothing real.',
  },
};

/** How to run a command here: installed, or in a checkout. */
export function commandLine(name, parameters = COMMANDS[name].parameters) {
  const { npmScript } = COMMANDS[name];
  const words = IS_INSTALLED
    ? ['clothing-rental', name, parameters]
    : ['npm run', npmScript, parameters && `-- ${parameters}`];
  return words.filter(Boolean).join(' ');
}

export function usageOf(name) {
  return `Usage: ${commandLine(name)}`;
}
