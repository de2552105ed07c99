import { Refusal } from '@clothing-rental/rules/refusal';

/** Something that the person at the terminal can fix, told without a stack trace. */
export class StartupProblem extends Error {}

export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    const isBadArgument = error.code?.startsWith('ERR_PARSE_ARGS');
    const isExplained = error instanceof StartupProblem || error instanceof Refusal;
    console.error(isExplained || isBadArgument ? error.message : error);
    process.exit(1);
  }
}
