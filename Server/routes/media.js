import { wholeNumber } from '@clothing-rental/rules/schemas/fields';
import { z } from 'zod';
import { identify } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { FILE_FIELD, receiveUpload } from '../middleware/uploads.js';
import { checkMayView } from '../services/feed/photoAccess.js';
import { findPhoto, readPhoto, storeUploadInTurn } from '../services/media/photos.js';

const photoQuery = z.object({ w: z.preprocess(Number, wholeNumber('w', 1, 10_000)).optional() });
const url = z.string().describe('A path from the server’s root');

/** Catalog photos are public. A member's are checked on every request, even a cached one. */
export function photoRoutes(api, context) {
  api.get(
    '/media/:mediaId',
    described('Read a photo', { query: photoQuery, isPublicInPart: true, replyType: 'image/*' }),
    async (request, response) => {
      const { w: width } = request.input;
      const photo = await findPhoto(context, request.params.mediaId);
      const isPublic = photo.purpose === 'catalog';
      if (!isPublic) {
        await identify(context, request);
        await checkMayView(context, request.member, photo);
      }

      const { type, bytes } = await readPhoto(context, photo.id, width);
      response.set({
        'Cache-Control': isPublic ? 'public, max-age=31536000, immutable' : 'private, no-cache',
        'Cross-Origin-Resource-Policy': 'cross-origin',
        ETag: `"${photo.id}-${width ?? 'full'}"`,
      });
      response.type(type).send(bytes);
    },
  );
}

export function uploadRoutes(api, context) {
  api.post(
    '/media',
    rateLimit(context, 'uploads'),
    described('Upload a photo', { file: FILE_FIELD, status: 201, reply: { url } }),
    async (request, response) => {
      const store = (upload) => storeUploadInTurn(context, request.member.id, upload);
      response.json({ url: await receiveUpload(request, response, store) });
    },
  );
}
