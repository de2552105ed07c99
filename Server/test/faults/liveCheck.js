import assert from 'node:assert/strict';
import { openSocket } from '../community/sockets.js';
import { comment, postLook } from '../community/support.js';
import { eventually, via } from './shop.js';

/** A comment posted on one server reaches the Look's author on another, with its push. */
export async function assertLiveCrosses(world, from, to) {
  const [author, commenter] = await Promise.all([world.member(), world.member()]);
  await author.put('/members/me/push-token', { pushToken: `device-of-${author.id}` });
  const look = await postLook(author);

  async function hear(listener) {
    await listener.ask({ type: 'auth', token: author.token });
    await listener.subscribe(`look:${look.id}`);
    const posted = await comment(via(from, commenter), look);
    return { posted, heard: [await listener.next(), await listener.next()] };
  }

  // Like the app, she reconnects if the server drops her.
  const { posted, heard } = await eventually(async () => {
    const listener = await openSocket(to);
    const dropped = listener.closed.then(() => assert.fail('The socket was dropped.'));
    return Promise.race([hear(listener), dropped]).finally(() => listener.socket.terminate());
  });
  const byType = Object.fromEntries(heard.map((message) => [message.type, message]));
  assert.equal(byType.comment.comment.id, posted.id);
  assert.equal(byType.push.notification.data.commentId, posted.id);
}
