import { createHash } from 'node:crypto';
import { fold } from '@clothing-rental/rules/text';
import { readPage } from '../../database/paging.js';

const STILL_TYPING_MS = 10_000;

/** Saves a search. One that the member has only typed further since is replaced. */
export async function rememberSearch(context, memberId, { query, filters: allFilters }) {
  const filters = Object.fromEntries(Object.entries(allFilters).filter(([, value]) => value));
  if (!query && Object.keys(filters).length === 0) return;
  const described = fold(JSON.stringify([query, filters]));
  const identity = createHash('sha1').update(described).digest('base64');
  const now = context.now();
  await context.db.rows(
    `with half_typed as (
       delete from search_entries
       where member_id = $1 and seq = (select max(seq) from search_entries where member_id = $1)
         and identity <> $2 and filters = $4 and starts_with($3, query) and created_at > $6
     )
     insert into search_entries (member_id, identity, query, filters, created_at)
     values ($1, $2, $3, $4, $5)
     on conflict (member_id, identity)
       do update set seq = default, query = excluded.query, created_at = excluded.created_at`,
    [memberId, identity, query, filters, now, new Date(now - STILL_TYPING_MS)],
  );
}

export function listSearches({ db }, memberId, page) {
  const select = `select seq as id, member_id, query, filters, created_at from search_entries
    where member_id = $1`;
  return readPage(db, select, [memberId], page, { as: 'searches', by: 'id' });
}

export async function clearSearches({ db }, memberId) {
  await db.rows('delete from search_entries where member_id = $1', [memberId]);
}
