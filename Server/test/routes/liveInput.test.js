import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listenAs, openSocket } from '../community/sockets.js';
import * as values from './badValues.js';
import { openScene } from './support/scene.js';

const scene = await openScene();
const { world, her, look } = scene;

const SIGNED_OUT = 4401;

const anyValues = [
  ...[values.WRONG_VALUES, values.ODD_VALUES].flatMap(Object.values).flat(),
  ...values.seededValues('/live', 20),
];

const wrongTopics = ['look', 'thread', 'member', 'session', 'pushes'].flatMap((kind) =>
  [...values.WRONG_IDS, ...values.UNKNOWN_IDS, '', '\0', '\ud800'].map((id) => `${kind}:${id}`),
);

const unreadableFrames = values.WRONG_JSON.filter((frame) => frame.length < 100);

async function answerTo(listener, frame) {
  listener.socket.send(frame);
  return Promise.race([listener.next(), listener.closed.then((closed) => ({ closed }))]);
}

test('after sign-in, a bad message gets an error and the socket carries on', async () => {
  const listener = await listenAs(world, her);
  const messages = [
    ...anyValues,
    ...anyValues.map((type) => ({ type, topic: `look:${look.id}` })),
    ...anyValues.map((token) => ({ type: 'auth', token })),
    ...anyValues.map((topic) => ({ type: 'unsubscribe', topic })),
    ...[...anyValues, ...wrongTopics].map((topic) => ({ type: 'subscribe', topic })),
  ];
  for (const frame of [...unreadableFrames, ...messages.map((each) => JSON.stringify(each))]) {
    const answer = await answerTo(listener, frame);
    assert.equal(answer.type, 'error', `${frame.slice(0, 100)}`);
    assert.match(answer.code, /^[a-z_]+$/);
  }
  assert.equal((await listener.subscribe(`look:${look.id}`)).type, 'subscribed');
});

test('before sign-in, a bad message gets an error and closes the socket', async () => {
  const messages = [
    ...anyValues.map((token) => ({ type: 'auth', token })),
    { type: 'subscribe', topic: `look:${look.id}`, token: her.token },
    { type: 'ping' },
  ];
  for (const frame of [...unreadableFrames, ...messages.map((each) => JSON.stringify(each))]) {
    const visitor = await openSocket(world);
    assert.equal((await answerTo(visitor, frame)).type, 'error', `${frame.slice(0, 100)}`);
    assert.equal(await visitor.closed, SIGNED_OUT);
  }
});

test('an oversize or malformed frame closes that socket alone', async () => {
  const bystander = await listenAs(world, her);
  for (const frame of ['x'.repeat(100_000), Buffer.from([0xff, 0xfe])]) {
    const sender = await listenAs(world, her);
    sender.socket.send(frame, { binary: false });
    await sender.closed;
    assert.deepEqual(await bystander.drain(), []);
  }
});

test('each topic is open only to those whom it concerns', async () => {
  const callers = {
    her,
    member: await world.member(),
    withoutPlan: await world.member({ plan: null }),
    blocked: scene.neighbor,
    stylist: scene.stylist,
    ops: scene.ops,
  };
  const expected = {
    [`look:${look.id}`]: ['her', 'member', 'stylist', 'ops'],
    [`thread:${her.id}`]: ['her', 'stylist'],
    [`member:${her.id}`]: ['her'],
    [`pushes:${her.id}`]: [],
    inbox: ['stylist'],
  };
  for (const [topic, allowed] of Object.entries(expected)) {
    const subscribed = [];
    for (const [name, caller] of Object.entries(callers)) {
      const listener = await listenAs(world, caller);
      if ((await listener.subscribe(topic)).type === 'subscribed') subscribed.push(name);
      listener.socket.close();
    }
    assert.deepEqual(subscribed, allowed, topic);
  }
});
