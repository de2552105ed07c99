import { z } from 'zod';
import { CLOSET_LIMIT } from '../closet.js';
import { CONDITIONS, SHIPMENT_STATUSES } from '../shipmentSteps.js';
import { cents, distinctList, flag, id, oneOf, singleLine, size, wholeNumber } from './fields.js';

function pieceList(fields) {
  return z
    .array(z.object({ itemId: id, ...fields }), 'List the pieces.')
    .max(CLOSET_LIMIT, 'That is more pieces than a closet holds.')
    .refine(
      (pieces) => new Set(pieces.map((piece) => piece.itemId)).size === pieces.length,
      'A piece is listed twice.',
    );
}

export const closetEntrySchema = z.object({
  size,
  position: wholeNumber('Position', 0, CLOSET_LIMIT).optional(),
});

export const closetItemsSchema = z.object({
  itemIds: distinctList('itemIds', z.string('An id must be text.'), 500),
});

export const fillSchema = z.object({
  exceptItemIds: distinctList('exceptItemIds', id, 500).default([]),
});

export const shipSchema = z.object({ items: pieceList({ size }) });

export const newReturnSchema = z.object({
  itemIds: distinctList('itemIds', id, CLOSET_LIMIT)
    .min(1, 'Choose at least one piece.')
    .optional(),
});

export const purchaseSchema = z.object({
  shipmentId: id,
  itemId: id,
  price: cents('Price').optional(),
});

export const trackingSchema = z.object({ trackingCode: singleLine('Tracking code', 60) });

export const shipmentStepSchema = trackingSchema
  .extend({ status: oneOf('Status', SHIPMENT_STATUSES) })
  .partial()
  .refine((step) => step.status || step.trackingCode, {
    path: ['status'],
    message: 'Give a status or a tracking code.',
  });

export const checkInSchema = z.object({
  items: pieceList({
    condition: oneOf('Condition', CONDITIONS),
    retire: flag('retire').default(false),
    retireStyle: flag('retireStyle').default(false),
  }),
});

export const keptPieceSchema = z.object({ state: oneOf('State', ['out', 'written_off']) });
