import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { counted } from '@clothing-rental/rules/text';
import { readSettings } from '../config/settings.js';
import { runCommand, StartupProblem } from '../config/startupProblem.js';
import { audit } from '../services/audit/audit.js';
import { withContext } from './withContext.js';

await runCommand(async () => {
  parseArgs({ options: {} });
  const settings = readSettings();
  // Opening it would make an empty one, whose books are clean.
  if (!settings.databaseUrl && !existsSync(path.join(settings.dataDir, 'database'))) {
    throw new StartupProblem(
      `There is no database in ${settings.dataDir}. Set DATABASE_URL or DATA_DIR.`,
    );
  }

  const findings = await withContext(settings, audit);
  for (const [book, problems] of Object.entries(findings)) {
    console.log(
      `${book}: ${problems.length === 0 ? 'clean' : counted(problems.length, 'problem')}`,
    );
    for (const problem of problems) console.log(`  ${problem}`);
    if (problems.length > 0) process.exitCode = 1;
  }
});
