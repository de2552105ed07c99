import { isUtf8 } from 'node:buffer';
import { invalid, notFound } from '@clothing-rental/rules/refusal';
import { searchSchema } from '@clothing-rental/rules/schemas/catalog';
import { id, wholeNumber } from '@clothing-rental/rules/schemas/fields';
import express from 'express';
import { z } from 'zod';
import { unreadable } from './errors.js';

// Decoding would turn each wrong byte into “�”, and we would store that.
function checkEncoding(_request, _response, bytes, charset) {
  if (charset === 'utf-8' && !isUtf8(bytes)) throw new Error('The body is not UTF-8.');
}

export const jsonBodies = express.json({ limit: '100kb', verify: checkEncoding });

/** For the mistakes that a schema has no message for, since zod's own are not fit to show. */
const PLAIN_MESSAGES = { error: () => 'Part of that request is missing or of the wrong kind.' };

export function parse(schema, input) {
  const { data, error } = schema.safeParse(input, PLAIN_MESSAGES);
  if (!error) return data;
  const fields = {};
  for (const issue of error.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
  throw invalid(fields);
}

function hasContent(request) {
  return Number(request.get('Content-Length')) > 0 || Boolean(request.get('Transfer-Encoding'));
}

export function bodyOf(request, schema) {
  // Ignoring a body of another type would silently apply the route's defaults.
  if (request.body === undefined && hasContent(request)) {
    throw unreadable('Send the body as application/json.');
  }
  return parse(schema, request.body ?? {});
}

/** A parameter left empty counts as left out. */
export function queryOf(request, schema) {
  const filledIn = Object.entries(request.query).filter(([, value]) => value !== '');
  return parse(schema, Object.fromEntries(filledIn));
}

export const BAD_CURSOR = 'That cursor is not one that this list gave.';

export const serialNumber = z.string(BAD_CURSOR).regex(/^\d{1,15}$/, BAD_CURSOR);

export const queryFlag = z.stringbool('Use true or false.');

export const pageQuery = z.object({
  cursor: serialNumber.optional(),
  limit: z.preprocess(Number, wholeNumber('limit', 1, 100)).default(24),
});

export const searchPageQuery = pageQuery.extend({ q: searchSchema.shape.query });

/** Each id that a path can hold: what it names, and its form. */
export const PATH_IDS = {
  commentId: ['comment', serialNumber],
  itemId: ['piece', id],
  lookId: ['Look', id],
  mediaId: ['photo', id],
  memberId: ['member', id],
  notificationId: ['update', serialNumber],
  purchaseId: ['purchase', id],
  returnId: ['return', id],
  reviewId: ['review', id],
  shipmentId: ['shipment', id],
  staffId: ['staff account', id],
  threadId: ['chat', id],
};

/** An id that cannot exist is as missing as one that doesn't. */
export function idsOf({ params }) {
  const ids = {};
  for (const [name, typed] of Object.entries(params)) {
    const [what, schema] = PATH_IDS[name];
    ids[name] = schema.safeParse(typed).data;
    if (!ids[name]) throw notFound(what);
  }
  return ids;
}
