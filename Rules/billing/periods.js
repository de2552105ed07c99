import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Counting from the anchor, not from the last period, is what brings Feb 28 back to Mar 31. */
export function periodContaining(anchorAt, time) {
  const boundary = (months) => new Date(addMonths(anchorAt, months, { in: utc }).getTime());
  const calendarMonths = differenceInCalendarMonths(time, anchorAt, { in: utc });
  const months = boundary(calendarMonths) > time ? calendarMonths - 1 : calendarMonths;
  return { currentPeriodStart: boundary(months), currentPeriodEnd: boundary(months + 1) };
}
