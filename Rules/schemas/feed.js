import { z } from 'zod';
import {
  CAPTION_LIMIT,
  COMMENT_LIMIT,
  LOOK_PHOTO_LIMIT,
  LOOK_TAG_LIMIT,
  QUICK_ANSWERS,
} from '../feed.js';
import {
  distinctList,
  flag,
  id,
  oneOf,
  photoUrls,
  requiredText,
  singleLine,
  text,
} from './fields.js';

export const lookSchema = z.object({
  photoUrls: photoUrls(LOOK_PHOTO_LIMIT).min(1, 'Add at least one photo.'),
  caption: text('Caption', CAPTION_LIMIT).default(''),
  taggedItemIds: distinctList('Tagged pieces', id, LOOK_TAG_LIMIT).default([]),
  askFeedback: flag('askFeedback').default(false),
});

export const commentSchema = z.object({
  text: requiredText('A comment', COMMENT_LIMIT),
  quickAnswer: oneOf('A quick answer', Object.keys(QUICK_ANSWERS)).optional(),
});

export const announcementSchema = z.object({
  kind: oneOf('Kind', ['promo', 'service']),
  title: singleLine('Title', 80),
  body: requiredText('Message', 500),
});

export const moderationSchema = z.object({ status: oneOf('Status', ['visible', 'removed']) });
