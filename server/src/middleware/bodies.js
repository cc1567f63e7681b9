// Reads request bodies, each kind up to its limit.
import { MAX_PHOTO_BYTES } from '@dealer-car-buying/rules/limits';
import express from 'express';
import multer from 'multer';
import { Refusal } from '../utils/errors.js';

const MAX_JSON_BYTES = 64 * 1024;
const MAX_JSON_DEPTH = 10;

const parseJson = express.json({ limit: MAX_JSON_BYTES, type: () => true });

const isDeeperThan = (depth, value) =>
  value instanceof Object &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner)));

/** Any body is read as JSON, so that one sent with another content type is not ignored. */
export function readJson(request, response, next) {
  parseJson(request, response, (error) => {
    if (!isDeeperThan(MAX_JSON_DEPTH, request.body)) return next(error);
    return next(new Refusal('invalid', `The body is nested more than ${MAX_JSON_DEPTH} deep`));
  });
}

function refusalFor(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new Refusal('too_large', `A photo can be at most ${MAX_PHOTO_BYTES / 1024 ** 2} MB`);
  }
  return new Refusal('invalid', `The upload could not be read: ${error.message}`);
}

/** Reads up to `maxCount` multipart files named `photo` into `request.files`. */
export function readPhotos(maxCount) {
  const limits = { fileSize: MAX_PHOTO_BYTES, fields: 10, fieldSize: MAX_JSON_BYTES };
  const read = multer({ limits }).array('photo', maxCount);
  return (request, response, next) =>
    read(request, response, (error) => next(error && refusalFor(error)));
}
