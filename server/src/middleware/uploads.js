// Reads large bodies by way of the disk, so that slow or many uploads take no memory.
import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { finished, pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@dealer-car-buying/rules/limits';
import express from 'express';
import multer from 'multer';
import pLimit from 'p-limit';
import { collectGarbage } from '../tuning/heap.js';
import { Refusal } from '../utils/errors.js';
import { isOutage } from '../utils/outages.js';

const MB = 1024 ** 2;
const SMALL_BODY_BYTES = 64 * 1024;
// Carriers keep a picture message to a megabyte or two, and base64 adds a third.
const USUAL_MESSAGE_BYTES = 3 * MB;
const MAX_MESSAGE_BYTES = 12 * MB;
const MAX_UPLOADS_AT_ONCE = 200;
const MAX_PARTS = 110;

const whenAnswered = (response) => finished(response).catch(() => {});

/**
 * Middleware that runs `read(request, response, save)`. `save(source)` writes a stream to a file that
 * lasts until the request is answered, and resolves to its `{ path, size }`.
 */
function spooling(read) {
  let underWay = 0;
  return async (request, response, next) => {
    if (underWay >= MAX_UPLOADS_AT_ONCE) {
      response.set('Retry-After', 10);
      throw new Refusal('too_many_requests', 'Too many uploads are under way. Wait a little');
    }
    const { spool } = request.app.locals;
    const answered = whenAnswered(response);
    underWay += 1;
    answered.then(() => (underWay -= 1));

    async function save(source) {
      const path = await spool.newPath();
      const file = createWriteStream(path, { mode: 0o600 });
      answered
        .then(() => finished(file.destroy()).catch(() => {}))
        .then(() => spool.remove(path))
        // A file that cannot be removed now is left to the hourly job.
        .catch(() => {});
      await pipeline(source, file);
      return { path, size: file.bytesWritten };
    }

    // With no listener for it, this time-out closes a connection that has gone quiet.
    request.socket.setTimeout(spool.stalledAfterMs);
    request.once('end', () => request.socket?.setTimeout(0));
    await read(request, response, save);
    next();
  };
}

function refusalFor(error) {
  // A full disk is our fault, and a sender who hangs up is not.
  if (isOutage(error) && error.code !== 'ECONNRESET') return error;
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new Refusal('too_large', `A photo can be at most ${MAX_PHOTO_BYTES / MB} MB`);
  }
  return new Refusal('invalid', `The upload could not be read: ${error.message}`);
}

/**
 * Reads up to `maxCount` multipart files named `photo` into `request.files`. More are refused or,
 * with `skipsExtra`, left out and noted in `request.hasExtraFiles`.
 */
export const readPhotos = (maxCount, { skipsExtra = false } = {}) =>
  spooling(async (request, response, save) => {
    let count = 0;
    const upload = multer({
      limits: {
        fileSize: MAX_PHOTO_BYTES,
        fields: 10,
        fieldSize: SMALL_BODY_BYTES,
        parts: MAX_PARTS,
      },
      fileFilter(_request, _file, done) {
        request.hasExtraFiles = ++count > maxCount;
        done(null, !request.hasExtraFiles);
      },
      storage: {
        _handleFile: (_request, { stream }, done) =>
          void save(stream).then((saved) => done(null, saved), done),
        _removeFile: (_request, _file, done) => done(),
      },
    }).array('photo', skipsExtra ? MAX_PARTS : maxCount);
    await promisify(upload)(request, response).catch((error) => {
      throw refusalFor(error);
    });
  });

async function* upToLimit(request) {
  let size = 0;
  // The connection stays up, so that the sender can be told why.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > MAX_MESSAGE_BYTES) {
      throw new Refusal('too_large', `A message can be at most ${MAX_MESSAGE_BYTES / MB} MB`);
    }
    yield chunk;
  }
}

const readSmallBody = express.raw({ limit: SMALL_BODY_BYTES, type: () => true });
const inMemoryInTurn = pLimit(1);

/** Gives middleware that leaves a picture message's bytes in `request.body`, one message at a time. */
export function readLargeBody() {
  const readSpooled = spooling(async (request, response, save) => {
    const { path, size } = await save(upToLimit(request)).catch((error) => {
      request.resume();
      throw error instanceof Refusal ? error : refusalFor(error);
    });
    request.body = await new Promise((resolve) =>
      inMemoryInTurn(async () => {
        resolve(readFile(path).catch((error) => Promise.reject(refusalFor(error))));
        await whenAnswered(response);
        // A connection that is kept alive holds on to its last request.
        request.body = null;
        if (size > USUAL_MESSAGE_BYTES) await nextTurn().then(collectGarbage);
      }),
    );
  });
  return (request, response, next) => {
    const isSmall = Number(request.get('content-length')) <= SMALL_BODY_BYTES;
    return (isSmall ? readSmallBody : readSpooled)(request, response, next);
  };
}
