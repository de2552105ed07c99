import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { id } from '@clothing-rental/rules/schemas/fields';
import { readSettings } from '../config/settings.js';
import { runCommand, StartupProblem } from '../config/startupProblem.js';
import { openContext } from '../context.js';
import { checkGatewayIsNamed } from '../gateways/choice.js';
import { checkContract } from '../gateways/contract.js';
import { openGateway } from '../gateways/index.js';
import { usageOf } from './commands.js';
import { endCommand } from './withContext.js';

function memberIdFrom(option, gateway) {
  if (!option && gateway.hasTestCards) return randomUUID();
  if (id.safeParse(option).success) return id.parse(option);
  throw new StartupProblem(
    `Give the ids (UUIDs) of two members whom your gateway's sandbox knows.\n${usageOf('check-gateway')}`,
  );
}

async function addSampleMember({ db, now }, memberId, testCard) {
  await db.rows(
    `insert into members
       (id, email, password_hash, display_name, search_text, notif_prefs, test_card, created_at)
     values ($1, $2 || '@example.com', '', 'Sample Member', '', '{}', $2, $3)`,
    [memberId, testCard, now()],
  );
  return memberId;
}

async function tryGateway(context, options) {
  const { gateway } = context;
  return checkContract({
    gateway,
    reopen: () => openGateway(context),
    paying: await addSampleMember(context, memberIdFrom(options.paying, gateway), 'approves'),
    declining: await addSampleMember(context, memberIdFrom(options.declining, gateway), 'declines'),
  });
}

await runCommand(async () => {
  const text = { type: 'string' };
  const { values } = parseArgs({ options: { paying: text, declining: text } });
  const settings = readSettings();
  checkGatewayIsNamed(settings);

  // Its charges are in no ledger, so they must not reach the shop's database.
  const context = await openContext({ ...settings, databaseUrl: undefined, dataDir: null });
  console.error(`Checking the gateway “${context.gateway.name}”, on a database in memory.`);
  const results = await tryGateway(context, values).finally(() => endCommand(context));
  for (const { name, problem } of results) {
    console.log(problem ? `FAILED  ${name}. ${problem}` : `passed  ${name}`);
  }
  if (results.some(({ problem }) => problem)) process.exitCode = 1;
});
