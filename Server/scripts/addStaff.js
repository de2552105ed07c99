import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { signUpSchema } from '@clothing-rental/rules/schemas/account';
import { oneOf } from '@clothing-rental/rules/schemas/fields';
import { readSettings } from '../config/settings.js';
import { runCommand, StartupProblem } from '../config/startupProblem.js';
import { parse } from '../middleware/input.js';
import { createAccount } from '../services/accounts/credentials.js';
import { usageOf } from './commands.js';
import { withContext } from './withContext.js';

const staffSchema = signUpSchema.extend({ role: oneOf('Role', ['ops', 'stylist']) });

await runCommand(async () => {
  const text = { type: 'string' };
  const { email, name, role } = parseArgs({
    options: { email: text, name: text, role: text },
  }).values;
  if (!email || !name || !role) throw new StartupProblem(usageOf('staff'));

  // Generated, so that it never sits in a shell's history.
  const password = randomBytes(15).toString('base64url');
  const account = parse(staffSchema, { email, displayName: name, role, password });
  await withContext(readSettings(), (context) =>
    createAccount(context, account, { role: account.role }),
  );
  console.log(`Added ${account.email} as ${account.role}. Password, shown once: ${password}`);
});
