import { parseArgs } from 'node:util';
import { counted } from '@clothing-rental/rules/text';
import { readSettings } from '../config/settings.js';
import { runCommand } from '../config/startupProblem.js';
import { checkGatewayIsNamed, checkGatewayIsNotForgotten } from '../gateways/choice.js';
import { audit } from '../services/audit/audit.js';
import { withExistingDatabase } from './withContext.js';

await runCommand(async () => {
  parseArgs({ options: {} });
  const settings = readSettings();
  checkGatewayIsNamed(settings);
  const findings = await withExistingDatabase(settings, async (context) => {
    await checkGatewayIsNotForgotten(context);
    return audit(context);
  });
  for (const [area, problems] of Object.entries(findings)) {
    console.log(
      `${area}: ${problems.length === 0 ? 'clean' : counted(problems.length, 'problem')}`,
    );
    for (const problem of problems) console.log(`  ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
  }
});
