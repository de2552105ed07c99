import { previewRatingSchema } from '@clothing-rental/rules/schemas/catalog';
import { described } from '../middleware/described.js';
import { pageQuery } from '../middleware/input.js';
import { MEMBERS } from '../services/accounts/roles.js';
import { listRated, listUnrated, ratePreview } from '../services/catalog/previews.js';
import * as records from './records.js';

const { item, ITEMS, pageOf, plus, rating } = records;
const RATINGS = pageOf('ratings', plus(rating, { item }));

export function previewRoutes(api, context) {
  api.get(
    '/previews',
    described('List the previews that await a rating', { query: pageQuery, reply: ITEMS }),
    async ({ member, input }, response) => {
      response.json(await listUnrated(context, member.id, input));
    },
  );

  api.get(
    '/preview-ratings',
    described('List the member’s preview ratings', { query: pageQuery, reply: RATINGS }),
    async ({ member, input }, response) =>
      response.json(await listRated(context, member.id, input)),
  );

  api.put(
    '/preview-ratings/:itemId',
    described('Rate a preview', { roles: MEMBERS, body: previewRatingSchema, reply: { rating } }),
    async ({ member, params, input }, response) => {
      response.json({ rating: await ratePreview(context, member.id, params.itemId, input) });
    },
  );
}
