/**
 * The database can't be reached, or the connection broke, so a change may or may not have been
 * made. It is not a Refusal, which an idempotency key would keep as the final answer.
 */
export class DatabaseUnavailable extends Error {
  name = 'DatabaseUnavailable';

  constructor(cause) {
    super('The database is not answering.', { cause });
  }
}
