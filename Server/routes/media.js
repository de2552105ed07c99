import { promisify } from 'node:util';
import { invalid } from '@clothing-rental/rules/refusal';
import { wholeNumber } from '@clothing-rental/rules/schemas/fields';
import multer from 'multer';
import { z } from 'zod';
import { identify } from '../middleware/access.js';
import { described } from '../middleware/described.js';
import { unreadable } from '../middleware/errors.js';
import { idOf } from '../middleware/input.js';
import { rateLimit } from '../middleware/rateLimits.js';
import { checkMayView } from '../services/media/access.js';
import { PHOTO_BYTES_LIMIT, photoTooLarge } from '../services/media/encode.js';
import { findPhoto, readPhoto, storeUpload } from '../services/media/photos.js';

const photoQuery = z.object({ w: z.preprocess(Number, wholeNumber('w', 1, 10_000)).optional() });

const FILE_FIELD = 'file';

const receiveFile = promisify(
  multer({ limits: { fileSize: PHOTO_BYTES_LIMIT + 1, parts: 10, fieldSize: 1024 } }).single(
    FILE_FIELD,
  ),
);

const NO_FILE = 'Send one photo, as multipart form data in the field “file”.';

/** Catalog photos are public. A member's are checked on every request, even a cached one. */
export function photoRoutes(api, context) {
  api.get(
    '/media/:mediaId',
    described('Read a photo', { query: photoQuery, isPublicInPart: true }),
    async (request, response) => {
      const { w: width } = request.input;
      const photo = await findPhoto(context, idOf(request, 'mediaId', 'photo'));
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
    described('Upload a photo', { file: FILE_FIELD, status: 201 }),
    async (request, response) => {
      await receiveFile(request, response).catch((error) => {
        if (error.code === 'LIMIT_FILE_SIZE') throw photoTooLarge();
        throw error instanceof multer.MulterError
          ? invalid({ file: NO_FILE })
          : unreadable(NO_FILE);
      });
      if (!request.file) throw invalid({ file: NO_FILE });
      const url = await storeUpload(context, request.member.id, request.file.buffer);
      response.json({ url });
    },
  );
}
