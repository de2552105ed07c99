import { DAY_MS } from '@clothing-rental/rules/billing/periods';
import { TRENDING_DAYS } from '@clothing-rental/rules/feed';
import { transaction } from '../../database/transaction.js';
import { checkMayRead } from './access.js';
import { findLooks, withTaggedItems } from './looks.js';

export const RANKED_LIMIT = 200;
const AGED_AT_ONCE = 200;

async function currentRanking({ db }) {
  const rows = await db.rows(
    `select seq from looks where status = 'visible' and recent_activity > 0
     order by recent_activity desc, seq desc limit ${RANKED_LIMIT}`,
  );
  return rows.map((row) => row.seq);
}

/**
 * The Looks with the most recent likes and comments, and then all others, newest first.
 * @param cursor `[after, ...ranking]`: the last Look shown, and the ranking as the member's first
 *   page found it, so that likes arriving while she scrolls make nothing repeat or go missing
 */
export async function listTrending(context, viewer, { cursor, limit, ...filters }) {
  await checkMayRead(context, viewer);
  const [after, ...ranking] = cursor ?? [null, ...(await currentRanking(context))];
  const isPastRanking = after !== null && !ranking.includes(after);

  const inOrder = isPastRanking ? [] : ranking.slice(ranking.indexOf(after) + 1);
  const rows =
    inOrder.length > 0 ? await findLooks(context, viewer, { ...filters, inOrder }, limit + 1) : [];
  if (rows.length <= limit) {
    const rest = { ...filters, except: ranking, before: isPastRanking ? after : null };
    rows.push(...(await findLooks(context, viewer, rest, limit + 1 - rows.length)));
  }

  const looks = await withTaggedItems(context, rows.slice(0, limit));
  const nextCursor = rows.length > limit ? [looks.at(-1).seq, ...ranking].join('.') : null;
  return { looks, nextCursor };
}

// A few Looks at a time, since their likes and comments wait until the statement ends.
const ageSome = (table) => `
  with due as materialized (
    select id from looks where id in (
      select look_id from ${table} where is_recent and created_at <= $1
      order by created_at limit ${AGED_AT_ONCE}
    )
    for no key update skip locked
  )
  update ${table} set is_recent = false
  where is_recent and created_at <= $1 and look_id in (select id from due) returning look_id`;

/** Stops counting the likes and comments that have grown too old. */
export async function ageReactions(context) {
  const oldest = new Date(context.now() - TRENDING_DAYS * DAY_MS);
  for (const table of ['look_likes', 'comments']) {
    let isWorkLeft = true;
    while (isWorkLeft && !context.signal?.aborted) {
      const aged = await transaction(context, ({ db }) => db.search(ageSome(table), [oldest]));
      isWorkLeft = aged.length > 0;
    }
  }
}
