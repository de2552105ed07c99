const DEADLOCK = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';

/** Whether another change got in the way: by a deadlock, or by deleting a row that this one names. */
export function isLostRace(error) {
  return error.code === DEADLOCK || error.code === FOREIGN_KEY_VIOLATION;
}
