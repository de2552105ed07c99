import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listRoutes } from '../../openapi/routeList.js';
import {
  ALLOWED,
  EXPECTED_ACCESS,
  MAY_KNOW,
  STYLISTS_TABLES,
  THEIR_OWN,
  WRONG_ROLE,
} from './expectedAccess.js';
import { VALID_REQUESTS, validRequest } from './requests/index.js';
import { watchRows } from './support/rows.js';
import { openScene, SECRETS } from './support/scene.js';
import { send } from './support/send.js';

const routes = listRoutes();
const scene = await openScene();
const { world } = scene;
const changedRows = await watchRows(world);
const shownToHer = new Set();

const newCaller = (kind) => (kind === 'member' ? world.member() : world.staff(kind));

const usualCallers = {
  signedOut: null,
  member: await newCaller('member'),
  stylist: await newCaller('stylist'),
  ops: await newCaller('ops'),
};

/** A change to one's own account, such as signing out, is left to a caller made for it. */
async function callersOf(route) {
  const callers = [];
  for (const [kind, outcome] of Object.entries(EXPECTED_ACCESS[route.name])) {
    const changesCaller = route.method !== 'GET' && !route.isPublic && outcome === THEIR_OWN;
    callers.push([kind, changesCaller ? await newCaller(kind) : usualCallers[kind]]);
  }
  return callers;
}

function secretsIn(text) {
  const secrets = Object.keys(SECRETS).filter((name) => text.includes(SECRETS[name]));
  if ([...scene.privateEmails].some((email) => text.includes(email))) secrets.push('email');
  return secrets;
}

const isAboutHer = (text) => text.match(/[\da-f-]{36}/g)?.some((id) => scene.privateIds.has(id));

function checkOutcome(route, kind, reply, changed) {
  const expected = EXPECTED_ACCESS[route.name][kind];
  const context = `As ${kind}: ${reply.status} ${reply.text.slice(0, 300)}`;
  const leaked = secretsIn(reply.text).filter((secret) => !MAY_KNOW[kind].includes(secret));
  assert.deepEqual(leaked, [], context);
  assert.doesNotMatch(reply.text, /passwordHash|tokenHash|\$2b\$/, context);

  if (kind === 'stylist') {
    const outOfBounds = changed.filter(({ table }) => !STYLISTS_TABLES.includes(table));
    assert.deepEqual(outOfBounds, [], context);
  }
  if (expected !== ALLOWED) {
    const hers = changed.filter(({ line }) => isAboutHer(line));
    assert.deepEqual(hers, [], context);
    assert.ok(!isAboutHer(reply.text), context);
  }
  if (expected === ALLOWED || expected === THEIR_OWN) {
    assert.equal(reply.status, route.status, context);
  } else {
    assert.equal(`${reply.status} ${reply.body?.code}`, expected, context);
    // A wrong code uses up one of the caller's own tries.
    const mayChange = reply.body.code === 'wrong_code' ? 'mailed_codes' : null;
    const others = changed.filter(({ table }) => table !== mayChange);
    assert.deepEqual(others, [], context);
  }
}

async function tryEveryCaller(route) {
  async function arrange() {
    const request = await validRequest(scene, route);
    await changedRows();
    return request;
  }

  const isWrite = route.method !== 'GET';
  const callers = await callersOf(route);
  let request = await arrange();
  // A staff route is closed also to the member whose record it is about.
  if (request.by && request.by.role !== 'member') callers.unshift(['member', request.owner]);

  for (const [kind, by] of callers) {
    const reply = await send(world, route, { ...request, by });
    checkOutcome(route, kind, reply, await changedRows());
    const mayBeUsedUp = EXPECTED_ACCESS[route.name][kind] === ALLOWED || route.isPublic;
    if (isWrite && mayBeUsedUp) request = await arrange();
  }

  // The same request works for its sender, so the refusals were about who asked.
  const reply = await send(world, route, request);
  assert.equal(reply.status, route.status, reply.text);
  if (request.by === scene.her) secretsIn(reply.text).forEach((secret) => shownToHer.add(secret));
}

test('the requests and expectations name exactly the router’s routes', () => {
  const names = routes.map(({ name }) => name).sort();
  assert.deepEqual(Object.keys(VALID_REQUESTS).sort(), names);
  assert.deepEqual(Object.keys(EXPECTED_ACCESS).sort(), names);
});

test('the list of routes says who may call each', () => {
  for (const { name, roles, isPublic } of routes) {
    const { signedOut, ...byRole } = EXPECTED_ACCESS[name];
    const letIn = Object.keys(byRole).filter((role) => byRole[role] !== WRONG_ROLE);
    assert.deepEqual(roles, letIn, name);
    assert.equal(isPublic, signedOut === THEIR_OWN, name);
  }
});

describe('signed out, as another member, as a stylist and as ops', () => {
  for (const route of routes) test(route.name, () => tryEveryCaller(route));

  test('each secret that was searched for is in a reply to her', () => {
    assert.deepEqual([...shownToHer].sort(), [...Object.keys(SECRETS), 'email'].sort());
  });
});

describe('her photos', () => {
  test('cannot be put in another member’s Look or review', async () => {
    const { owner: other } = await scene.newReturn('good');
    const review = { fit: 'true', sizeWorn: 'M', text: 'Fits well' };
    for (const url of [await scene.newPhoto(scene.her), ...scene.look.photoUrls]) {
      const photoUrls = [url];
      const refusal = { status: 422, code: 'unknown_photo' };
      await assert.rejects(other.post('/looks', { photoUrls }), refusal);
      const reviews = `/items/${scene.item.id}/reviews`;
      await assert.rejects(other.post(reviews, { ...review, photoUrls }), refusal);
    }
  });

  test('in a Look open only to those who may see the Look', async () => {
    const path = scene.look.photoUrls[0].replace('/api', '');
    const statusFor = async (caller) => (await caller.http.get(path)).status;
    assert.equal(await statusFor(world.visitor), 401);
    assert.equal(await statusFor(await world.member({ plan: null })), 403);
    assert.equal(await statusFor(usualCallers.member), 200);
    await scene.her.put(`/blocks/${usualCallers.member.id}`);
    assert.equal(await statusFor(usualCallers.member), 404);
  });
});

test('no other spelling of a staff address gets a member past its guard', async () => {
  const spellings = ['/STAFF/members', '/staff/members/', '//staff/members', '/%73taff/members'];
  for (const path of [...spellings, '/items/../staff/members']) {
    for (const method of ['GET', 'OPTIONS']) {
      const { status } = await send(world, { method, path }, { by: scene.her });
      assert.ok([403, 404].includes(status), `${method} ${path}: ${status}`);
    }
  }
});

test('her idempotency key does not replay her reply to anyone else', async () => {
  const { owner, shipmentId } = await scene.newBox('delivered');
  const startReturn = (by) => by.post(`/shipments/${shipmentId}/returns`, {}, { key: 'hers' });
  await startReturn(owner);
  await assert.rejects(startReturn(scene.neighbor), { status: 404 });
});
