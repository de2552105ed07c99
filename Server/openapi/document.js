import { capitalize } from '@clothing-rental/rules/text';
import { z } from 'zod';
import { PATH_IDS } from '../middleware/input.js';
import { error } from '../routes/records.js';
import { toJsonSchema } from './jsonSchema.js';
import { listRoutes } from './routeList.js';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

// The description's own version, which rises when a client would have to change.
const VERSION = '1';

// A route has the last tag that its path matches.
const TAGS = {
  Account: /^/,
  Plans: /^\/(plans|subscription|payment-method|charges)/,
  Catalog: /^\/(items|search-history|favorites|preview)/,
  'Closet and shipping': /^\/(closet|shipments|returns|purchases)/,
  Feed: /^\/(looks|blocks)|rented-items/,
  Reviews: /\/(reviews|unreviewed|pieces)/,
  Stylists: /^\/(chat|picks|stylist)/,
  Ops: /^\/staff/,
};

const PATH_ID = /:(\w+)/g;

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description:
    'The same key gets the first reply again, even a refusal, and does nothing. With another request it is a 422 `key_reused`.',
  schema: { type: 'string', maxLength: 200 },
};

const REFUSAL = [
  '400 unreadable, 401 signed out, 402 payment failed, 403 not allowed, 404 missing or someone else’s,',
  '409 a rule says no, 413 too large, 422 invalid, 429 too fast, 503 unavailable for now.',
].join(' ');

const asJson = (schema) => ({ 'application/json': { schema } });

function operationIdOf({ method, path }) {
  const words = path.replace(PATH_ID, 'by-$1').split(/[/-]/);
  return method.toLowerCase() + words.map(capitalize).join('');
}

function securityOf({ isPublic, isPublicInPart, roles }) {
  if (isPublicInPart) return [{}, { token: [] }];
  if (isPublic) return [];
  // One requirement for each role, since any one of them will do.
  return roles.map((role) => ({ token: [role] }));
}

function parametersOf(route, convert) {
  const inPath = [...route.path.matchAll(PATH_ID)].map(([, name]) => {
    const schema = convert(PATH_IDS[name][1]);
    return { name, in: 'path', required: true, schema };
  });
  const { properties, required = [] } = convert(route.query ?? z.object({}));
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  const key = route.idempotent ? [{ $ref: '#/components/parameters/IdempotencyKey' }] : [];
  return [...inPath, ...inQuery, ...key];
}

function requestBodyOf({ body, file }, convert) {
  if (body) return { required: !body.safeParse({}).success, content: asJson(convert(body)) };
  if (!file) return undefined;
  const properties = { [file]: { type: 'string', contentMediaType: 'application/octet-stream' } };
  const schema = { type: 'object', properties, required: [file] };
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function operationOf(route, convert) {
  const { path, reply = {}, replyType } = route;
  const tag = Object.keys(TAGS).findLast((name) => TAGS[name].test(path));
  const content = replyType ? { [replyType]: {} } : asJson(convert(z.object(reply)));
  return {
    operationId: operationIdOf(route),
    summary: route.summary,
    tags: [tag],
    security: securityOf(route),
    parameters: parametersOf(route, convert),
    requestBody: requestBodyOf(route, convert),
    responses: {
      [route.status]: { description: 'Success', content },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

/** The API in OpenAPI 3.1, as JSON text. */
export function describeApi() {
  const schemas = {};
  const convert = (schema) => toJsonSchema(schema, schemas);
  const paths = {};
  for (const route of listRoutes()) {
    const path = route.path.replace(PATH_ID, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route, convert) };
  }
  const refusal = convert(z.object({ error })).properties.error;

  return JSON.stringify({
    openapi: '3.1.0',
    info: {
      title: 'Clothing Rental',
      version: VERSION,
      description: 'Written by `npm run openapi`. api.md is the guide to it, and describes /live.',
    },
    servers: [{ url: '/api' }],
    tags: Object.keys(TAGS).map((name) => ({ name })),
    paths,
    components: {
      securitySchemes: {
        token: {
          type: 'http',
          scheme: 'bearer',
          description:
            'The token from signing in. Each operation lists the roles that may call it.',
        },
      },
      parameters: { IdempotencyKey: IDEMPOTENCY_KEY },
      responses: { Refusal: { description: REFUSAL, content: asJson(refusal) } },
      schemas,
    },
  });
}
