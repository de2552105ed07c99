import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listRoutes } from '../../openapi/routeList.js';
import { ODD_VALUES, WRONG_VALUES } from './badValues.js';
import { validRequest } from './requests/index.js';
import { casesFor } from './spoiledRequests.js';
import { watchRows } from './support/rows.js';
import { openScene } from './support/scene.js';
import { send } from './support/send.js';

const routes = listRoutes();
const scene = await openScene();
const { world } = scene;
const changedRows = await watchRows(world);

const A_SENTENCE = /^\p{L}.{5,200}\.$/u;
const LIBRARY_TALK = /undefined|NaN|\[object|Invalid |Unrecognized|Too (big|small)|Error|syntax/;

function checkRefusal({ status, body }) {
  assert.ok(status >= 400 && status < 500);
  assert.match(body.code, /^[a-z_]+$/);
  if (status === 422) assert.ok(Object.keys(body.fields).length > 0);
  for (const message of [body.message, ...Object.values(body.fields ?? {})]) {
    assert.match(message, A_SENTENCE);
    assert.doesNotMatch(message, LIBRARY_TALK);
  }
}

function checkReply(route, reply, statuses) {
  if (statuses) assert.ok(statuses.includes(reply.status));
  if (reply.status !== route.status) checkRefusal(reply);
}

function checkFilledIn(route, { query = {}, body = {} }) {
  const fields = Object.keys((route.query ?? route.body)?.shape ?? {});
  const unfilled = fields.filter((field) => !(field in query || field in body));
  assert.deepEqual(unfilled, [], 'The valid request must fill in every field.');
}

async function tryEveryCase(route) {
  const problems = [];
  let request;

  async function arrange() {
    request = await validRequest(scene, route);
    await changedRows();
  }

  async function attempt({ label, spoil, statuses }) {
    const reply = await send(world, route, { ...request, ...spoil(request) });
    try {
      checkReply(route, reply, statuses);
    } catch {
      problems.push(`${label}: ${reply.status} ${reply.text.slice(0, 200)}`);
    }
    return reply;
  }

  await arrange();
  checkFilledIn(route, request);
  const cases = [...casesFor(route, request)];

  for (const wrong of cases.filter(({ statuses }) => statuses)) await attempt(wrong);
  assert.deepEqual(problems, []);
  assert.deepEqual(await changedRows(), [], 'A refused request changed something.');
  const { status, text } = await send(world, route, request);
  assert.equal(status, route.status, `The unspoiled request failed: ${text}`);

  let hasSucceeded = true;
  for (const odd of cases.filter(({ statuses }) => !statuses)) {
    // A change that went through may have used up its record, which would hide later cases.
    if (hasSucceeded && (await changedRows()).length > 0) await arrange();
    hasSucceeded = (await attempt(odd)).status === route.status;
  }
  assert.deepEqual(problems, []);
}

describe('bad input gets a clear refusal, and never a 500', () => {
  for (const route of routes) test(route.name, () => tryEveryCase(route));

  test('and none of it reached a prototype', () => {
    assert.equal({}.role, undefined);
  });
});

test('a forged For You cursor is refused or followed', async () => {
  const route = routes.find(({ name }) => name === 'GET /items/for-you');
  const request = await validRequest(scene, route);
  const place = JSON.parse(Buffer.from(request.query.cursor, 'base64url'));
  const anyValues = [WRONG_VALUES, ODD_VALUES].flatMap(Object.values).flat();

  for (const [part, fields] of Object.entries(place)) {
    for (const field of Object.keys(fields)) {
      for (const value of anyValues) {
        const forged = JSON.stringify({ ...place, [part]: { ...fields, [field]: value } });
        const cursor = Buffer.from(forged).toString('base64url');
        checkReply(route, await send(world, route, { ...request, query: { cursor } }));
      }
    }
  }
});

test('an unknown address or method is a 404', async () => {
  const unknown = [
    { method: 'GET', path: '/nowhere' },
    { method: 'PUT', path: '/plans' },
    { method: 'PROPFIND', path: '/closet' },
    { method: 'GET', path: '/members//me' },
  ];
  for (const route of unknown)
    checkReply(route, await send(world, route, { by: scene.her }), [404]);
});
