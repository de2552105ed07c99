import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { Validator } from '@seriousme/openapi-schema-validator';
import { z } from 'zod';
import { describeApi, OPENAPI_FILE } from '../../openapi/document.js';
import { listRoutes } from '../../openapi/routeList.js';
import { validRequest } from './requests/index.js';
import { openScene } from './support/scene.js';
import { send } from './support/send.js';

const routes = listRoutes();
const scene = await openScene();
const written = JSON.parse(await readFile(OPENAPI_FILE, 'utf8'));
const validator = new Validator();
const validation = await validator.validate(structuredClone(written));
const { paths } = validator.resolveRefs();

const operationOf = ({ method, path }) =>
  paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];

function checkAgainst(jsonSchema, value) {
  const { error } = z.fromJSONSchema(jsonSchema).safeParse(value);
  assert.ok(!error, error && z.prettifyError(error));
}

function checkRequest(operation, { params, query, body }) {
  const given = { path: params, query };
  for (const { name, in: place, schema } of operation.parameters) {
    if (place in given) checkAgainst(schema, given[place][name]);
  }
  if (body) checkAgainst(operation.requestBody.content['application/json'].schema, body);
}

function checkReply(operation, reply) {
  assert.ok(reply.status in operation.responses, reply.text);
  const [[type, { schema }]] = Object.entries(operation.responses[reply.status].content);
  assert.ok(reply.type.startsWith(type.replace('*', '')), reply.type);
  if (!schema) return;
  assert.deepEqual(Object.keys(reply.body).sort(), Object.keys(schema.properties).sort());
  checkAgainst(schema, reply.body);
}

async function checkKey(route, operation, request, first) {
  const isListed = operation.parameters.some(({ name }) => name === 'Idempotency-Key');
  const { db } = scene.world.context;
  const kept = await db.one('select key from idempotency_keys where key = $1', [route.name]);
  assert.equal(isListed, Boolean(kept), 'An `idempotent` route must answer through `replyOnce`.');
  if (!isListed) return;
  const second = await send(scene.world, route, request);
  assert.deepEqual([second.status, second.body], [first.status, first.body]);
}

test('the file is valid OpenAPI 3.1', () => {
  assert.deepEqual(validation, { valid: true });
  assert.equal(validator.version, '3.1');
});

test('the file is up to date', () => {
  assert.deepEqual(written, JSON.parse(describeApi()), 'Run `npm run openapi`.');
});

test('every route has a summary, and a name of its own', () => {
  for (const route of routes) assert.ok(operationOf(route).summary, route.name);
  const names = new Set(routes.map((route) => operationOf(route).operationId));
  assert.equal(names.size, routes.length);
});

test('it gives the choices and limits that the server enforces', () => {
  const { schema } = paths['/looks/{lookId}/comments'].post.requestBody.content['application/json'];
  assert.deepEqual(schema, {
    type: 'object',
    properties: {
      text: { type: 'string', minLength: 1, maxLength: 300 },
      quickAnswer: { type: 'string', enum: ['looks_great', 'size_up', 'size_down'] },
    },
    required: ['text'],
  });
  const query = (name) => paths['/items'].get.parameters.find((each) => each.name === name).schema;
  assert.deepEqual(query('limit'), { type: 'integer', minimum: 1, maximum: 100, default: 24 });
  assert.deepEqual(query('remember'), { type: 'boolean', default: true });
  assert.deepEqual(query('size').enum.slice(0, 3), ['00', 'XXS', '0']);
});

describe('a real request and its reply are as described', () => {
  for (const route of routes) {
    test(route.name, async () => {
      const operation = operationOf(route);
      const headers = { 'Idempotency-Key': route.name };
      const request = { ...(await validRequest(scene, route)), headers };
      checkRequest(operation, request);
      const reply = await send(scene.world, route, request);
      checkReply(operation, reply);
      await checkKey(route, operation, request, reply);
    });
  }
});
