import { parseArgs } from 'node:util';
import { emailSchema, signUpSchema } from '@clothing-rental/rules/schemas/account';
import { oneOf } from '@clothing-rental/rules/schemas/fields';
import { readSettings } from '../config/settings.js';
import { runCommand, StartupProblem } from '../config/startupProblem.js';
import { parse } from '../middleware/input.js';
import { liftSignInLimits } from '../middleware/rateLimits.js';
import { createAccount } from '../services/accounts/credentials.js';
import { mailConfirmCode } from '../services/accounts/emails.js';
import {
  generatePassword,
  giveNewPassword,
  listStaff,
  updateStaff,
} from '../services/accounts/team.js';
import { isMailSetUp } from '../services/mail.js';
import { usageOf } from './commands.js';
import { withContext, withExistingDatabase } from './withContext.js';

const newStaffSchema = signUpSchema.extend({ role: oneOf('Role', ['ops', 'stylist']) });

const wrongUsage = () => new StartupProblem(usageOf('staff'));

function add(settings, { email, name, role }) {
  if (!email || !name || !role) throw wrongUsage();
  const password = generatePassword();
  const account = parse(newStaffSchema, { email, displayName: name, role, password });
  return withContext(settings, async (context) => {
    const member = await createAccount(context, account, { role: account.role });
    console.log(`Added ${account.email} as ${account.role}. Password, shown once: ${password}`);
    if (!isMailSetUp(context)) return;
    // The account stands, and can ask for another code under Account.
    await mailConfirmCode(context, member).catch(({ message }) => console.error(message));
  });
}

async function list(settings) {
  const staff = await withExistingDatabase(settings, listStaff);
  if (staff.length === 0) console.log('There are no staff accounts.');
  const emailWidth = Math.max(...staff.map(({ email }) => email.length));
  for (const { email, displayName, role, manager, active } of staff) {
    const standing = [role, manager && 'manager', !active && 'deactivated'].filter(Boolean);
    console.log(`${email.padEnd(emailWidth)}  ${displayName} (${standing.join(', ')})`);
  }
}

/** Makes an action that runs `change(context, staffMember)` on the account with that email. */
function onAccount(change) {
  return (settings, options) => {
    if (!options.email) throw wrongUsage();
    const { email } = parse(emailSchema, options);
    return withExistingDatabase(settings, async (context) => {
      const staffMember = (await listStaff(context)).find((one) => one.email === email);
      if (!staffMember) throw new StartupProblem(`No staff account has the email ${email}.`);
      await change(context, staffMember);
    });
  };
}

async function deactivate(context, { id, email }) {
  await updateStaff(context, null, id, { active: false });
  console.log(`Deactivated ${email}, and ended its sessions.`);
}

async function reactivate(context, { id, email }) {
  await updateStaff(context, null, id, { active: true });
  console.log(`Reactivated ${email}.`);
}

async function newPassword(context, { id, email }) {
  const { password } = await giveNewPassword(context, null, id);
  await liftSignInLimits(context, email);
  console.log(`Ended the sessions of ${email}. Password, shown once: ${password}`);
}

const ACTIONS = {
  add,
  list,
  deactivate: onAccount(deactivate),
  reactivate: onAccount(reactivate),
  'new-password': onAccount(newPassword),
};

await runCommand(async () => {
  const text = { type: 'string' };
  const { values, positionals } = parseArgs({
    options: { email: text, name: text, role: text },
    allowPositionals: true,
  });
  const [action = 'add', email = values.email, ...extra] = positionals;
  if (!Object.hasOwn(ACTIONS, action) || extra.length > 0) throw wrongUsage();
  await ACTIONS[action](readSettings(), { ...values, email });
});
