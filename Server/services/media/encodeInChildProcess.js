import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Refusal } from '@clothing-rental/rules/refusal';

/**
 * As `encodePhoto`, on an open file and in a child process. glibc keeps much of what a large
 * decode frees, in every thread that has run one, and gives it back only when the process ends.
 */
export async function encodeInChildProcess(fd) {
  const child = fork(new URL('encodeWorker.js', import.meta.url), {
    execArgv: [],
    serialization: 'advanced',
    stdio: [fd, 'ignore', 'inherit', 'ipc'],
  });
  let result;
  child.once('message', (message) => {
    result = message;
  });
  const [status, signal] = await once(child, 'close');
  if (!result) throw new Error(`Encoding a photo ended with ${signal ?? status}`);
  if (result.jpeg) return result.jpeg;
  const { code, message, ...details } = result.refusal;
  throw new Refusal(code, message, details);
}
