import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { upload } from '../../../testing/photos.js';
import { audit } from '../../services/audit/audit.js';
import { eventsSent, listenAs } from './sockets.js';
import { comment, memberInSize, postLook, startQuietWorld, updatesOf } from './support.js';

const world = await startQuietWorld();
const { ops } = world;
const reporters = [await world.member(), await world.member(), await world.member()];
const reader = await world.member();

const MISSING = { status: 404, code: 'not_found' };
const RUDE = 'Rude words';

const told = async (writer) => (await updatesOf(writer, 'service')).map(({ title }) => title);

async function assertBooksAgree() {
  assert.deepEqual((await audit(world.context)).tallies, []);
}

async function keptCopiesOf(writer) {
  const { copies } = await world.context.db.one(
    `select count(*)::int as copies from idempotency_keys k
     where member_id = $1 and k::text like '%${RUDE}%'`,
    [writer.id],
  );
  return copies;
}

async function rudeComment() {
  const [author, writer] = [await world.member(), await world.member()];
  const look = await postLook(author, { caption: 'For work' });
  const post = () => writer.post(`/looks/${look.id}/comments`, { text: RUDE }, { key: 'once' });
  const { id } = (await post()).comment;
  const path = `/looks/${look.id}/comments/${id}`;
  return {
    author,
    writer,
    look,
    id,
    path,
    retry: post,
    reportBy: (members) => Promise.all(members.map((member) => member.post(`${path}/reports`))),
    decide: (status) => ops.patch(`/staff/comments/${id}`, { status }),
    inInbox: async () => (await ops.get('/staff/comments')).comments.find((row) => row.id === id),
  };
}

/** How many comments she finds on the Look, in its count, and in the feed's count. */
async function commentsSeen(viewer, look) {
  const { looks } = await viewer.get(`/looks?authorId=${look.authorId}`);
  return [
    (await viewer.get(`/looks/${look.id}/comments`)).comments.length,
    (await viewer.get(`/looks/${look.id}`)).look.commentCount,
    looks[0].commentCount,
  ];
}

async function updatesSeen(member) {
  const { notifications, unread } = await member.get('/notifications');
  assert.equal(unread, notifications.length);
  return notifications.filter(({ data }) => data.lookId).map(({ body }) => body);
}

async function trendingWeight(look) {
  const sql = 'select recent_activity from looks where id = $1';
  return (await world.context.db.one(sql, [look.id])).recentActivity;
}

async function rudeReview() {
  const writer = await world.member();
  const shipment = await world.box(writer);
  await world.sendBack(writer, shipment);
  const [{ item }] = shipment.items;
  const photoUrls = [await upload(writer)];
  const written = { fit: 'small', sizeWorn: 'M', text: RUDE, stars: 1, photoUrls };
  const path = `/items/${item.id}/reviews`;
  const post = () => writer.post(path, written, { key: 'once' });
  const { id } = (await post()).review;

  return {
    writer,
    item,
    path,
    written,
    retry: post,
    reportBy: (members) =>
      Promise.all(members.map((member) => member.post(`/reviews/${id}/reports`))),
    decide: (status) => ops.patch(`/staff/reviews/${id}`, { status }),
    inInbox: async () => (await ops.get('/staff/reviews')).reviews.find((row) => row.id === id),
    async seenBy(viewer) {
      const { reviews, fitCounts } = await viewer.get(path);
      const { status } = await viewer.http.get(photoUrls[0].replace('/api', ''));
      return { reviews: reviews.length, runsSmall: fitCounts.small, photo: status };
    },
    stars: () =>
      world.context.db.one('select rating_sum, rating_count from items where id = $1', [item.id]),
  };
}

const SHOWN = { reviews: 1, runsSmall: 1, photo: 200 };
const NOT_SHOWN = { reviews: 0, runsSmall: 0, photo: 404 };
const ONE_STAR = { ratingSum: 1, ratingCount: 1 };
const UNRATED = { ratingSum: 0, ratingCount: 0 };

describe('a comment', () => {
  test('is deleted by its Look’s author, and a late retry does not bring it back', async () => {
    const { author, writer, look, path, retry } = await rudeComment();
    await author.delete(path);
    await assert.rejects(retry(), MISSING);
    assert.deepEqual(await commentsSeen(reader, look), [0, 0, 0]);
    assert.deepEqual(await updatesSeen(author), []);
    assert.equal(await keptCopiesOf(writer), 0);
    assert.deepEqual(await told(writer), []);
  });

  test('can’t be deleted by way of another Look', async () => {
    const { id, look } = await rudeComment();
    const other = await postLook(reader);
    await assert.rejects(reader.delete(`/looks/${other.id}/comments/${id}`), MISSING);
    await assert.rejects(reader.post(`/looks/${other.id}/comments/${id}/reports`), MISSING);
    assert.deepEqual(await commentsSeen(reader, look), [1, 1, 1]);
  });

  test('is deleted by ops, and its writer is told once', async () => {
    const { writer, look, path, decide } = await rudeComment();
    await ops.delete(path);
    await assert.rejects(decide('removed'), MISSING);
    assert.deepEqual(await commentsSeen(reader, look), [0, 0, 0]);
    assert.deepEqual(await told(writer), ['We removed one of your comments']);
  });

  test('reaches ops at its first report, and leaves only the reporter’s sight', async () => {
    const { author, writer, look, reportBy, inInbox } = await rudeComment();
    await assert.rejects(reportBy([writer]), { status: 409, code: 'own_comment' });
    assert.equal(await inInbox(), undefined);

    await reportBy([reporters[0], reporters[0], reporters[0]]);
    const waiting = await inInbox();
    assert.deepEqual(
      [waiting.text, waiting.reportCount, waiting.status, waiting.author.id],
      [RUDE, 1, 'visible', writer.id],
    );
    assert.deepEqual([waiting.look.caption, waiting.look.author.id], ['For work', author.id]);
    assert.equal(waiting.isHiddenByAuthor, false);
    assert.deepEqual(await commentsSeen(reporters[0], look), [0, 0, 0]);
    assert.deepEqual(await commentsSeen(reader, look), [1, 1, 1]);
  });

  test('that its Look’s author reports is left to its writer and ops, even if kept', async () => {
    const { author, writer, look, reportBy, decide, inInbox } = await rudeComment();
    await reportBy([author]);
    assert.equal((await inInbox()).isHiddenByAuthor, true);
    assert.deepEqual(await updatesSeen(author), []);
    assert.deepEqual(await commentsSeen(reader, look), [0, 0, 0]);

    await decide('visible');
    assert.equal(await inInbox(), undefined);
    for (const her of [author, reader]) assert.deepEqual(await commentsSeen(her, look), [0, 0, 0]);
    for (const her of [writer, ops]) assert.deepEqual(await commentsSeen(her, look), [1, 1, 1]);
    assert.deepEqual(await told(writer), []);
  });

  test('is hidden by three reports, and everything follows until ops keeps it', async () => {
    const { author, writer, look, id, retry, reportBy, decide, inInbox } = await rudeComment();
    const listener = await listenAs(world, reader, [`look:${look.id}`]);
    const reporter = await listenAs(world, reporters[0], [`look:${look.id}`]);
    await reportBy(reporters);
    assert.deepEqual(await listener.next(), {
      type: 'comment_deleted',
      lookId: look.id,
      commentId: id,
    });
    assert.deepEqual(await commentsSeen(reader, look), [0, 0, 0]);
    assert.equal(await trendingWeight(look), 0);
    assert.deepEqual(await updatesSeen(author), []);
    assert.equal((await inInbox()).status, 'reported');
    await assert.rejects(retry(), MISSING);
    await assertBooksAgree();

    await Promise.all([decide('visible'), decide('visible')]);
    assert.equal((await listener.next()).comment.text, RUDE);
    await eventsSent(world);
    assert.deepEqual(
      (await reporter.drain()).map(({ type }) => type),
      ['comment_deleted'],
    );
    assert.equal((await retry()).comment.id, id);
    assert.equal(await trendingWeight(look), 1);
    assert.deepEqual(await updatesSeen(author), [RUDE]);
    assert.deepEqual(await told(writer), [
      'Your comment is back',
      'One of your comments is hidden for now',
    ]);

    await reportBy(reporters);
    assert.deepEqual(await commentsSeen(reader, look), [1, 1, 1]);
    assert.equal(await inInbox(), undefined);
    await assertBooksAgree();
  });

  test('that is hidden is not counted down again when it ages or is removed', async () => {
    const { writer, look, id, reportBy, decide } = await rudeComment();
    await comment(reader, look);
    await reportBy(reporters);
    await world.context.db.rows('update comments set is_recent = false where id = $1', [id]);
    await decide('removed');
    assert.deepEqual(await commentsSeen(reader, look), [1, 1, 1]);
    assert.equal(await trendingWeight(look), 1);
    assert.equal(await keptCopiesOf(writer), 0);
    await assertBooksAgree();
  });

  test('that is hidden waits for ops after its reporters leave, but not after its Look', async () => {
    const { look, reportBy, inInbox } = await rudeComment();
    const leavers = [await world.member(), await world.member(), await world.member()];
    await reportBy(leavers);
    for (const leaver of leavers) await leaver.delete('/account');
    assert.equal((await inInbox()).status, 'reported');
    await ops.patch(`/staff/looks/${look.id}`, { status: 'removed' });
    assert.equal(await inInbox(), undefined);
  });
});

describe('a review', () => {
  test('reaches ops at its first report, and leaves only the reporter’s sight', async () => {
    const { writer, item, reportBy, inInbox, seenBy, stars } = await rudeReview();
    await assert.rejects(reportBy([writer]), { status: 409, code: 'own_review' });
    await reportBy([reporters[0], reporters[0], reporters[0]]);
    const waiting = await inInbox();
    assert.deepEqual([waiting.text, waiting.reportCount, waiting.item.name], [RUDE, 1, item.name]);
    assert.deepEqual(await seenBy(reporters[0]), NOT_SHOWN);
    assert.deepEqual(await seenBy(reader), SHOWN);
    assert.deepEqual(await stars(), ONE_STAR);
  });

  test('is hidden by three reports, even once edited, until ops keeps it', async () => {
    const { writer, path, written, retry, reportBy, decide, seenBy, stars } = await rudeReview();
    await reportBy(reporters);
    await assert.rejects(retry(), MISSING);
    await writer.post(path, { ...written, stars: 2 });
    assert.equal((await writer.get(`${path}/mine`)).review.status, 'reported');
    assert.deepEqual(await seenBy(reader), NOT_SHOWN);
    for (const judge of [ops, writer]) assert.equal((await seenBy(judge)).photo, 200);
    assert.deepEqual(await stars(), UNRATED);
    await assertBooksAgree();

    await decide('visible');
    assert.deepEqual(await seenBy(reader), SHOWN);
    assert.deepEqual(await stars(), { ratingSum: 2, ratingCount: 1 });
    assert.deepEqual(await told(writer), [
      'Your review is back',
      'One of your reviews is hidden for now',
    ]);
    await assertBooksAgree();
  });

  for (const [status, reportCount, seenByReader, rating] of [
    ['visible', 1, 1, ONE_STAR],
    ['reported', 3, 0, UNRATED],
  ]) {
    test(`is still ${status}, with its reports, once deleted and written again`, async () => {
      const { writer, path, written, retry, reportBy, inInbox, seenBy, stars } = await rudeReview();
      await reportBy(reporters.slice(0, reportCount));
      assert.deepEqual((await inInbox()).reportedTexts, []);
      await writer.delete(`${path}/mine`);
      await assert.rejects(retry(), MISSING);
      await assert.rejects(reportBy([reader]), MISSING);
      assert.equal((await writer.get(`${path}/mine`)).review, null);
      assert.deepEqual(await seenBy(ops), NOT_SHOWN);
      assert.deepEqual(await stars(), UNRATED);
      assert.equal(await inInbox(), undefined);

      await writer.post(path, { ...written, text: 'Kind words', photoUrls: [] });
      const waiting = await inInbox();
      assert.deepEqual(
        [waiting.status, waiting.reportCount, waiting.text, waiting.reportedTexts],
        [status, reportCount, 'Kind words', [RUDE]],
      );
      assert.equal((await seenBy(reporters[0])).reviews, 0);
      assert.equal((await seenBy(reader)).reviews, seenByReader);
      assert.deepEqual(await stars(), rating);
      await assertBooksAgree();
    });
  }

  test('shows ops each text that was reported, once it is edited', async () => {
    const { writer, path, written, reportBy, inInbox } = await rudeReview();
    await reportBy([reporters[0]]);
    await writer.post(path, { ...written, text: 'Ruder words' });
    await reportBy([reporters[0], reporters[1]]);
    await writer.post(path, { ...written, text: 'Kind words' });
    assert.deepEqual((await inInbox()).reportedTexts, [RUDE, 'Ruder words']);
  });

  test('is not hidden by accounts that never had a plan, though ops hears of it', async () => {
    const { reportBy, inInbox, seenBy } = await rudeReview();
    await reportBy(await Promise.all([1, 2, 3].map(() => world.member({ plan: null }))));
    assert.deepEqual(await seenBy(reader), SHOWN);
    assert.equal((await inInbox()).reportCount, 3);
  });

  test('is removed by ops without any report, with its photo and its stars', async () => {
    const { writer, item, retry, decide, seenBy, stars } = await rudeReview();
    await decide('removed');
    await assert.rejects(retry(), MISSING);
    await assert.rejects(decide('visible'), MISSING);
    assert.deepEqual(await seenBy(writer), NOT_SHOWN);
    assert.deepEqual(await stars(), UNRATED);
    assert.equal(await keptCopiesOf(writer), 0);
    const [notice] = await updatesOf(writer, 'service');
    assert.equal(notice.title, 'We removed one of your reviews');
    assert.ok(notice.body.includes(item.name));
  });
});

describe('a block', () => {
  for (const [blocker, blocked] of [
    ['author', 'writer'],
    ['writer', 'author'],
  ]) {
    test(`by the ${blocker} takes a comment out of Updates and counts, until undone`, async () => {
      const people = await rudeComment();
      const { author, look } = people;
      const path = `/blocks/${people[blocked].id}`;
      await people[blocker].put(path);
      assert.deepEqual(await updatesSeen(author), []);
      assert.deepEqual(await commentsSeen(author, look), [0, 0, 0]);
      assert.deepEqual(await commentsSeen(reader, look), [0, 0, 0]);
      assert.deepEqual(await commentsSeen(ops, look), [1, 1, 1]);

      await people[blocker].delete(path);
      assert.deepEqual(await updatesSeen(author), [RUDE]);
      assert.deepEqual(await commentsSeen(reader, look), [1, 1, 1]);
      assert.deepEqual(await commentsSeen(author, look), [1, 1, 1]);
    });
  }

  test('keeps the count right for a comment that lands just after it', async () => {
    const [author, writer] = [await world.member(), await world.member()];
    const look = await postLook(author);
    await author.put(`/blocks/${writer.id}`);
    await world.context.db.rows(
      'insert into comments (look_id, author_id, text, created_at) values ($1, $2, $3, now())',
      [look.id, writer.id, RUDE],
    );
    assert.deepEqual(await commentsSeen(reader, look), [0, 0, 0]);
  });

  test('takes her review out of the fit counts', async () => {
    const { writer, seenBy } = await rudeReview();
    const other = await world.member();
    await writer.put(`/blocks/${other.id}`);
    assert.deepEqual(await seenBy(other), NOT_SHOWN);
    await writer.delete(`/blocks/${other.id}`);
    assert.deepEqual(await seenBy(other), SHOWN);
  });

  test('takes her fit request out of Updates', async () => {
    const [asker, adviser] = [await memberInSize(world, '16'), await memberInSize(world, '16')];
    await postLook(asker, { askFeedback: true });
    await world.clock();
    assert.equal((await updatesSeen(adviser)).length, 1);
    await adviser.put(`/blocks/${asker.id}`);
    assert.deepEqual(await updatesSeen(adviser), []);
  });

  test('has both members’ devices look again, and so does its end', async () => {
    const pair = [await world.member(), await world.member()];
    const listeners = await Promise.all(
      pair.map((her) => listenAs(world, her, [`member:${her.id}`])),
    );
    for (const method of ['put', 'put', 'delete', 'delete'])
      await pair[0][method](`/blocks/${pair[1].id}`);
    await eventsSent(world);
    const changed = { type: 'changed', subject: 'feed' };
    for (const listener of listeners) assert.deepEqual(await listener.drain(), [changed, changed]);
  });
});
