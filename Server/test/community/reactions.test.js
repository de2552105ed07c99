import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { RANKED_LIMIT } from '../../services/feed/trending.js';
import { ODD_TEXT } from './oddText.js';
import { comment, postLook, setStatus, startQuietWorld, updatesOf } from './support.js';

const world = await startQuietWorld();
const [author, reader, friend] = [await world.member(), await world.member(), await world.member()];

const like = (her, look) => her.put(`/looks/${look.id}/like`);
const unlike = (her, look) => her.delete(`/looks/${look.id}/like`);
const read = async (her, look) => (await her.get(`/looks/${look.id}`)).look;
const captionsOf = ({ looks }) => looks.map((look) => look.caption);
const listed = async (query) => captionsOf(await reader.get(`/looks?${query}`));

async function postInOrder(captions, her = author) {
  const looks = {};
  for (const caption of captions) looks[caption] = await postLook(her, { caption });
  return looks;
}

/** Every caption of a listing. `meanwhile(count)` runs after each page but the last. */
async function pageThrough(query, meanwhile = () => {}) {
  const seen = [];
  let page = await reader.get(`/looks?${query}`);
  while (page.nextCursor) {
    seen.push(...captionsOf(page));
    await meanwhile(seen.length);
    page = await reader.get(`/looks?${query}&cursor=${page.nextCursor}`);
  }
  return [...seen, ...captionsOf(page)];
}

beforeEach(() => world.context.db.rows('delete from looks'));

describe('a like', () => {
  test('counts once per member, however often it is sent or taken back', async () => {
    const look = await postLook(author);
    await Promise.all([reader, reader, reader, friend].map((her) => like(her, look)));
    const stateFor = async (her) => {
      const { likeCount, isLiked } = await read(her, look);
      return [likeCount, isLiked];
    };
    assert.deepEqual(await stateFor(reader), [2, true]);
    assert.deepEqual(await stateFor(author), [2, false]);

    await Promise.all([unlike(reader, look), unlike(reader, look), unlike(author, look)]);
    assert.deepEqual(await stateFor(reader), [1, false]);
  });

  test('needs a membership that has not ended, but can be taken back after it', async () => {
    const look = await postLook(author);
    const leaver = await world.member();
    await like(leaver, look);
    await setStatus(world, leaver, 'canceled');
    await unlike(leaver, look);

    await assert.rejects(like(leaver, look), { status: 403, code: 'canceled' });
    await assert.rejects(like(await world.member({ plan: null }), look), { code: 'no_plan' });
    await assert.rejects(like(world.ops, look), { status: 403 });
    assert.equal((await read(reader, look)).likeCount, 0);
  });

  test('cannot cross a block', async () => {
    const look = await postLook(author);
    const blocked = await world.member();
    await author.put(`/blocks/${blocked.id}`);
    await assert.rejects(like(blocked, look), { status: 404 });
  });
});

describe('trending', () => {
  test('ranks by likes plus comments, then newest first, and follows their removal', async () => {
    const { a, b, c } = await postInOrder('abcde');
    await like(reader, a);
    await like(reader, c);
    await like(reader, b);
    const remark = await comment(friend, b);
    assert.deepEqual(await listed('sort=trending'), [...'bcaed']);
    assert.deepEqual(await listed('sort=newest'), [...'edcba']);

    await friend.delete(`/looks/${b.id}/comments/${remark.id}`);
    await unlike(reader, c);
    assert.deepEqual(await listed('sort=trending'), [...'baedc']);
  });

  test('counts each reaction for 7 days, whatever the age of its Look', async (t) => {
    t.after(() => world.setClock(null));
    await world.clock('2027-04-01T00:00:00Z');
    const { a, b } = await postInOrder('abc');
    await like(reader, b);
    await comment(friend, b);
    await world.clock('2027-04-04T00:00:00Z');
    await like(reader, a);

    await world.clock('2027-04-07T23:59:59Z');
    assert.deepEqual(await listed('sort=trending'), [...'bac']);
    await world.clock('2027-04-08T00:00:00Z');
    assert.deepEqual(await listed('sort=trending'), [...'acb']);
    await world.clock('2027-04-11T00:00:00Z');
    assert.deepEqual(await listed('sort=trending'), [...'cba']);

    const { likeCount, commentCount } = await read(reader, b);
    assert.deepEqual([likeCount, commentCount], [1, 1]);
    await unlike(reader, b);
    await like(friend, b);
    assert.deepEqual(await listed('sort=trending'), [...'bca']);
  });

  test('reaches every Look when more have reactions than it ranks', async () => {
    const count = RANKED_LIMIT + 5;
    await world.context.db.rows(
      `with posted as (
         insert into looks (author_id, photo_urls, caption, tagged_item_ids, created_at)
         select $1, '{photo}', n, '{}', now() from generate_series(1, $2::int) n returning id
       ) insert into look_likes (look_id, member_id, created_at) select id, $1, now() from posted`,
      [author.id, count],
    );
    const seen = await pageThrough('sort=trending&limit=50');
    assert.deepEqual([seen.length, new Set(seen).size], [count, count]);
  });

  test('refuses a sort or a cursor that cannot exist', async () => {
    for (const query of ['sort=best', 'sort=trending&cursor=1..2', 'sort=trending&cursor=x']) {
      await assert.rejects(reader.get(`/looks?${query}`), { status: 422 }, query);
    }
  });
});

describe('while she pages', () => {
  const ORDERS = { newest: 'gfedcba', trending: 'becgfda' };

  for (const [sort, order] of Object.entries(ORDERS)) {
    test(`through ${sort}, posts, likes and comments repeat and skip nothing`, async () => {
      const looks = await postInOrder('abcdefg');
      for (const caption of 'bec') await like(friend, looks[caption]);
      await comment(friend, looks.b);

      const seen = await pageThrough(`sort=${sort}&limit=2`, async (count) => {
        await like(friend, await postLook(friend, { caption: `new ${count}` }));
        // The first that she saw sinks, and the last that she has yet to see rises to the top.
        await unlike(friend, looks[order[0]]);
        for (const her of [author, reader, friend]) await comment(her, looks[order.at(-1)]);
      });
      assert.equal(new Set(seen).size, seen.length);
      assert.deepEqual(
        seen.filter((caption) => caption in looks),
        [...order],
      );
    });

    test(`through ${sort}, the last Look that she saw can be deleted`, async () => {
      const looks = await postInOrder('abcdefg');
      for (const caption of 'bec') await like(friend, looks[caption]);
      await comment(friend, looks.b);
      const seen = await pageThrough(`sort=${sort}&limit=2`, (count) =>
        author.delete(`/looks/${looks[order[count - 1]].id}`),
      );
      assert.deepEqual(seen, [...order]);
    });
  }
});

test('an author’s Looks are hers alone, in either sort, and closed by a block', async () => {
  const { a } = await postInOrder('ab');
  await like(reader, (await postInOrder('x', friend)).x);
  await postInOrder('c');
  await like(reader, a);
  assert.deepEqual(await pageThrough(`authorId=${author.id}&limit=1`), [...'cba']);
  assert.deepEqual(await pageThrough(`authorId=${author.id}&limit=1&sort=trending`), [...'acb']);

  const blocker = await world.member();
  await blocker.put(`/blocks/${author.id}`);
  assert.deepEqual((await blocker.get(`/looks?authorId=${author.id}`)).looks, []);
  assert.deepEqual(captionsOf(await blocker.get('/looks?sort=trending')), ['x']);
});

test('markup, emoji and right-to-left text come back as they were typed', async () => {
  const her = await world.member({ name: ODD_TEXT });
  const look = await read(reader, await postLook(her, { caption: ODD_TEXT }));
  assert.deepEqual([look.caption, look.author.displayName], [ODD_TEXT, ODD_TEXT]);

  const host = await world.member();
  const commented = await postLook(host);
  await comment(her, commented, ODD_TEXT);
  const { headers, data } = await host.http.get(`/looks/${commented.id}/comments`);
  assert.match(headers['content-type'], /^application\/json/);
  assert.equal(data.comments[0].text, ODD_TEXT);
  const [{ title, body }] = await updatesOf(host, 'look_comment');
  assert.deepEqual([title, body], [`${ODD_TEXT} commented on your Look`, ODD_TEXT]);
});
