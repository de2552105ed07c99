import assert from 'node:assert/strict';
import { ACCOUNT_REQUESTS } from './account.js';
import { CATALOG_REQUESTS } from './catalog.js';
import { COMMUNITY_REQUESTS } from './community.js';
import { MODERATION_REQUESTS } from './moderation.js';
import { RENTAL_REQUESTS } from './rentals.js';
import { STAFF_REQUESTS } from './staff.js';

/**
 * For each route, a function that arranges the scene and returns a request that succeeds, with
 * every field filled in. She sends it, unless it names someone else in `by`. A request by staff
 * names in `owner` the member whose record it is about, if that is not her.
 */
export const VALID_REQUESTS = {
  ...ACCOUNT_REQUESTS,
  ...CATALOG_REQUESTS,
  ...RENTAL_REQUESTS,
  ...COMMUNITY_REQUESTS,
  ...MODERATION_REQUESTS,
  ...STAFF_REQUESTS,
};

export async function validRequest(scene, route) {
  const arrange = VALID_REQUESTS[route.name];
  assert.ok(arrange, `Add a request for ${route.name} to Server/test/routes/requests.`);
  return { by: scene.her, owner: scene.her, ...(await arrange(scene)) };
}
