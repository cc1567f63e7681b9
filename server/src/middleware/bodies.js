// Reads a JSON body, up to its limits.
import express from 'express';
import { Refusal } from '../utils/errors.js';
import { MAX_IMPORT_BYTES } from '@dealer-car-buying/rules/dealerships';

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

/** Reads an uploaded spreadsheet as bytes, whatever type it is sent as. */
export const readSpreadsheet = express.raw({ limit: MAX_IMPORT_BYTES, type: () => true });
