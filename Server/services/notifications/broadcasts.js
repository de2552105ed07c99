import { DAY_MS } from '@clothing-rental/rules/billing/periods';
import { STATUSES_THAT_MAY_POST } from '@clothing-rental/rules/feed';
import { sizesMatching } from '@clothing-rental/rules/sizes';
import { transaction } from '../../database/transaction.js';
import { notBlocked } from '../visibility.js';
import { notify } from './notify.js';

const BATCH_SIZE = 2000;

/** Queues a notice for every member or, given a Look, for those who can advise on its fit. */
export async function queueBroadcast({ db }, notice, lookId = null) {
  await db.rows('insert into broadcasts (notice, look_id) values ($1, $2)', [notice, lookId]);
}

function everyMember({ db }, broadcast) {
  return db.rows(
    `select id, seq from members where role = 'member' and seq > $1 order by seq limit $2`,
    [broadcast.lastMemberSeq, BATCH_SIZE],
  );
}

async function fitAdvisers(context, broadcast) {
  const look = await context.db.one(
    `select author_id, feedback_size from looks where id = $1 and status = 'visible'`,
    [broadcast.lookId],
  );
  if (!look) return [];
  return context.db.rows(
    `select m.id, m.seq from members m
     join subscriptions s on s.member_id = m.id and s.status = any($3)
     where m.seq > $1 and m.sizes ->> 'dress' = any($4) and m.id <> $5
       and ${notBlocked('m.id', '$5')}
       and $7 > (
         select count(*) from notifications n
         where n.member_id = m.id and n.kind = 'fit_feedback' and n.created_at > $6
       )
     order by m.seq limit $2`,
    [
      broadcast.lastMemberSeq,
      BATCH_SIZE,
      STATUSES_THAT_MAY_POST,
      sizesMatching(look.feedbackSize),
      look.authorId,
      new Date(context.now() - DAY_MS),
      context.settings.fitRequestsPerDay,
    ],
  );
}

async function deliverNextBatch(context) {
  // One batch at a time across all processes keeps the daily limit exact.
  await context.db.rows(`select pg_advisory_xact_lock(hashtext('broadcasts'))`);
  const broadcast = await context.db.one(
    'select id, notice, look_id, last_member_seq from broadcasts order by id limit 1 for update',
  );
  if (!broadcast) return false;

  const audience = await (broadcast.lookId ? fitAdvisers : everyMember)(context, broadcast);
  const memberIds = audience.map((member) => member.id);
  await notify(context, memberIds, broadcast.notice);
  if (audience.length < BATCH_SIZE) {
    await context.db.rows('delete from broadcasts where id = $1', [broadcast.id]);
  } else {
    await context.db.rows('update broadcasts set last_member_seq = $2 where id = $1', [
      broadcast.id,
      audience.at(-1).seq,
    ]);
  }
  return true;
}

export async function deliverBroadcasts(context) {
  let isWorkLeft = true;
  while (isWorkLeft && !context.signal?.aborted) {
    isWorkLeft = await transaction(context, deliverNextBatch);
  }
}
