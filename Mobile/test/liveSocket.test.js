import { once } from 'node:events';
import { openWorld } from '../../testing/world';
import { SERVER_URL } from '../src/services/device/serverAddress';
import { LiveSocket } from '../src/services/liveSocket';

const opened = [];

globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    opened.push(this);
  }
};

const heard = (live, type) =>
  new Promise((resolve) => live.listen((message) => message.type === type && resolve(message)));

test('a closing socket is sent nothing, and the next one takes up the topics', async () => {
  const world = await openWorld(SERVER_URL);
  const member = await world.member();
  const topic = `thread:${member.id}`;
  const live = new LiveSocket(member.token, () => {});
  live.open();
  try {
    await heard(live, 'ready');
    const [socket] = opened;
    const send = jest.spyOn(socket, 'send');

    socket.close();
    const unsubscribe = live.subscribe(topic);
    unsubscribe();
    live.subscribe(topic);
    expect(send).not.toHaveBeenCalled();

    await once(socket, 'close');
    live.open();
    expect(await heard(live, 'subscribed')).toMatchObject({ topic });
  } finally {
    live.close();
  }
});
