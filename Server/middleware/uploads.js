import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { invalid } from '@clothing-rental/rules/refusal';
import multer from 'multer';
import { PHOTO_BYTES_LIMIT, photoTooLarge } from '../services/media/encode.js';
import { busy } from '../services/threadPool.js';
import { unreadable } from './errors.js';

export const FILE_FIELD = 'file';

/** How many uploads a process has under way, and how long one may send nothing. */
export const UPLOAD_LIMITS = { inAll: 100, perMember: 30, silentMs: 30_000 };

const FORM_LIMITS = { fileSize: PHOTO_BYTES_LIMIT + 1, parts: 10, fieldSize: 1024 };
const NO_FILE = 'Send one photo, as multipart form data in the field “file”.';

export const uploadsUnderWay = new Set();

function admit(request) {
  const own = [...uploadsUnderWay].filter((other) => other.member.id === request.member.id);
  if (uploadsUnderWay.size >= UPLOAD_LIMITS.inAll || own.length >= UPLOAD_LIMITS.perMember)
    throw busy();
  uploadsUnderWay.add(request);
}

/** It has no name, so not even a crash leaves a member's photo behind. */
async function openTemporaryFile() {
  const name = path.join(os.tmpdir(), `clothing-rental-upload-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  await unlink(name);
  return file;
}

function explain(error) {
  if (error.code === 'LIMIT_FILE_SIZE') return photoTooLarge();
  if (error instanceof multer.MulterError) return invalid({ file: NO_FILE });
  // A full disk is not the sender's mistake.
  return error.syscall === 'write' ? error : unreadable(NO_FILE);
}

async function receiveInto(file, request, response) {
  // Multer would wait for ever on a sender who has already left.
  if (request.socket.destroyed) throw unreadable(NO_FILE);
  const storage = {
    _handleFile: (_request, { stream }, done) => file.writeFile(stream).then(() => done(), done),
    _removeFile: (_request, _part, done) => done(),
  };
  const receive = promisify(multer({ storage, limits: FORM_LIMITS }).single(FILE_FIELD));

  request.setTimeout(UPLOAD_LIMITS.silentMs);
  try {
    await receive(request, response);
  } catch (error) {
    throw explain(error);
  } finally {
    request.socket.setTimeout(0);
  }
  if (!request.file) throw invalid({ file: NO_FILE });
}

/**
 * Admits the request's photo and passes `store` `{ file, checkIsWanted }`. It waits on disk, so a
 * slow sender holds neither memory nor anyone's turn.
 */
export async function receiveUpload(request, response, store) {
  function checkIsWanted() {
    if (response.closed) throw unreadable('The sender has left.');
  }

  admit(request);
  let file;
  try {
    file = await openTemporaryFile();
    await receiveInto(file, request, response);
    return await store({ file, checkIsWanted });
  } finally {
    uploadsUnderWay.delete(request);
    await file?.close();
  }
}
