import { z } from 'zod';
import { distinctList, id, text } from './fields.js';

export const MESSAGE_LIMIT = 2000;
export const SUGGESTION_LIMIT = 10;

export const messageSchema = z
  .object({
    text: text('A message', MESSAGE_LIMIT).default(''),
    suggestedItemIds: distinctList('Suggested pieces', id, SUGGESTION_LIMIT).default([]),
  })
  .refine((message) => message.text || message.suggestedItemIds.length > 0, {
    path: ['text'],
    message: 'Write a message.',
  });
