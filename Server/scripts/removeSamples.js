import { parseArgs } from 'node:util';
import { counted } from '@clothing-rental/rules/text';
import { readSettings } from '../config/settings.js';
import { runCommand } from '../config/startupProblem.js';
import { forgetPassword } from '../demo/password.js';
import { removeSamples } from '../demo/removal/index.js';
import { commandLine } from './commands.js';
import { withExistingDatabase } from './withContext.js';

const ADD_MANAGER = commandLine('staff', '--email EMAIL --name NAME --role ops');

const listed = (names, noun) => `${counted(names.length, noun)} (${names.join(', ')})`;

function adoptedAccountLine({ email, newPassword }) {
  const line = `Kept as yours, for its new email: ${email}.`;
  if (!newPassword) return line;
  return `${line} The demo's password no longer opens it. Its new one, shown once: ${newPassword}`;
}

function summaryLines({ adopted, photos, styles, accounts, boxes, looks }) {
  const removed = [
    counted(styles.removed, 'style'),
    counted(accounts.removed, 'account'),
    counted(boxes.removed, 'box', 'boxes'),
    counted(looks.removed, 'Look'),
  ];
  return [
    `Samples removed: ${removed.join(', ')}.`,
    boxes.garmentsPutBack > 0 &&
      `Back in stock from sample boxes: ${counted(boxes.garmentsPutBack, 'garment')} of your own.`,
    photos.saved > 0 &&
      `Saved in ${photos.folder}: ${counted(photos.saved, 'photo')} uploaded through sample accounts.`,
    ...adopted.accounts.map(adoptedAccountLine),
    adopted.styles.length > 0 &&
      `Kept as yours, for a new brand, name or photo: ${listed(adopted.styles, 'style')}. Check the stock.`,
    styles.retired.length > 0 &&
      `Kept but retired, as edited or in a real record: ${listed(styles.retired, 'style')}.`,
    accounts.closed.length > 0 &&
      `Kept but closed, as in a real record: ${listed(accounts.closed, 'account')}.`,
    looks.hidden > 0 &&
      `Kept but hidden, for real comments or likes: ${counted(looks.hidden, 'Look')}.`,
  ].filter(Boolean);
}

await runCommand(async () => {
  parseArgs({ options: {} });
  await withExistingDatabase(readSettings(), async (context) => {
    console.log(summaryLines(await removeSamples(context)).join('\n'));
    if (context.db.isEmbedded) await forgetPassword(context);
    const manager = await context.db.one('select id from members where is_manager and is_active');
    if (!manager) console.log(`No manager can sign in. Add one with: ${ADD_MANAGER}`);
  });
});
