import path from 'node:path';
import { parseArgs } from 'node:util';
import { counted } from '@clothing-rental/rules/text';
import { readSettings } from '../config/settings.js';
import { runCommand, StartupProblem } from '../config/startupProblem.js';
import { importCatalog } from '../services/catalogImport/importCatalog.js';
import { readCatalog } from '../services/catalogImport/readCatalog.js';
import { usageOf } from './commands.js';
import { withContext } from './withContext.js';

const PROGRESS_EVERY_MS = 2000;

const figure = (number) => number.toLocaleString('en-US');

function progressPrinter() {
  let printedAt = Date.now();
  return (stage, done, total) => {
    if (done < total && Date.now() - printedAt < PROGRESS_EVERY_MS) return;
    printedAt = Date.now();
    console.error(`${stage}: ${figure(done)} of ${figure(total)}`);
  };
}

function summaryLines({ styles, photos, ignoredColumns, skippedRows }, summary) {
  const { statusesKept, sizesLeftAlone } = summary;
  const outcomes = ['added', 'updated', 'unchanged'].map(
    (name) => `${figure(summary[name])} ${name}`,
  );
  return [
    `Imported ${counted(styles.length, 'style')}: ${outcomes.join(', ')}.`,
    `Stock set for ${counted(summary.sizesCounted, 'size')}: ${counted(summary.garments, 'garment')}.`,
    `Photos: ${figure(summary.photosAdded)} new of ${figure(photos.length)}.`,
    sizesLeftAlone > 0 &&
      `Stock left alone for ${counted(sizesLeftAlone, 'size')} where the file differs. Add --set-stock to set it.`,
    statusesKept > 0 &&
      `Status kept for ${counted(statusesKept, 'style')} that the file would move backwards.`,
    ignoredColumns.length > 0 && `Ignored columns: ${ignoredColumns.join(', ')}.`,
    skippedRows.length > 0 &&
      `Skipped rows of totals, units or headings: ${skippedRows.join(', ')}.`,
  ].filter(Boolean);
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { 'set-stock': { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new StartupProblem(usageOf('import'));
  const settings = readSettings();

  // npm runs a script in the project's root, and says in INIT_CWD where it was called from.
  const file = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  console.error(`Checking ${file}`);
  const catalog = await readCatalog(file);

  const options = { setsStock: values['set-stock'], onProgress: progressPrinter() };
  const summary = await withContext(settings, (context) =>
    importCatalog(context, catalog, options),
  );
  console.log(summaryLines(catalog, summary).join('\n'));
});
