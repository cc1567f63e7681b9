// Checks that a call under /sms/ comes from the operator's gateway, and reads its body.
import { MAX_PICTURES_A_TEXT } from '@dealer-car-buying/rules/conversation';
import express from 'express';
import { Refusal } from '../utils/errors.js';
import { isSameSecret, sign } from '../utils/signatures.js';
import { readJson, readPhotos } from './bodies.js';

const MAX_KANNEL_BYTES = 16 * 1024;
// Carriers keep a picture message to a megabyte or two, and base64 adds a third.
const MAX_ANDROID_BYTES = 12 * 1024 * 1024;

const wrongSecret = () => new Refusal('wrong_credentials', 'Wrong or missing webhook secret');

/** A guard from `isGenuine(request, secret)`. With no secret set, it refuses everything. */
const guard =
  (isGenuine) =>
  ({ settings: { SMS_WEBHOOK_SECRET: secret } }) =>
  (request, _response, next) =>
    next(secret && isGenuine(request, secret) ? undefined : wrongSecret());

// The secret is whatever the operator chose, so unlike a session token it may hold spaces.
export const requireBearerSecret = guard((request, secret) =>
  isSameSecret(/^Bearer +(\S.*)$/i.exec(request.headers.authorization ?? '')?.[1], secret),
);

export const requireQuerySecret = guard(({ query }, secret) => isSameSecret(query.secret, secret));

export const requireSignedId = guard(({ query }, secret) =>
  isSameSecret(query.signature, sign(secret, String(query.id))),
);

const readRaw = (limit) => express.raw({ limit, type: () => true });

/** The signature covers the body's bytes, so those are read between the two checks. */
export const ANDROID_GUARDS = [
  guard((request) => request.get('x-signature') && request.get('x-timestamp')),
  () => readRaw(MAX_ANDROID_BYTES),
  guard((request, secret) =>
    isSameSecret(
      request.get('x-signature'),
      sign(secret, request.body ?? '', request.get('x-timestamp')),
    ),
  ),
];

export function parseSignedJson(request, _response, next) {
  try {
    request.body = JSON.parse(request.body);
  } catch {
    throw new Refusal('invalid', 'The body is not valid JSON');
  }
  next();
}

export const readKannelText = readRaw(MAX_KANNEL_BYTES);

const readPictures = readPhotos(MAX_PICTURES_A_TEXT);

export const readJsonOrPictures = (request, response, next) =>
  (request.is('multipart') ? readPictures : readJson)(request, response, next);
