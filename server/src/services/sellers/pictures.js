// Turns sellers' pictures into stored photos, and shows them to staff.
import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import * as SmsPicture from '../../models/SmsPicture.js';
import { Refusal, found } from '../../utils/errors.js';
import {
  readPhotoFile,
  removePhotoFiles,
  storePhotoFiles,
  storeRawPicture,
} from '../photos/index.js';

// Writing more than this in one transaction would stall the database.
const MAX_RAW_BYTES = 1024 ** 2;

// Pictures are brought into memory only a few at a time, however many texts are waiting.
const loadingInTurn = pLimit(2);
const convertingInTurn = pLimit(2);

/** For a `catch`: gives `instead` if the picture cannot be opened, and throws other errors. */
const ifBadPicture = (instead) => (error) => {
  if (error instanceof Refusal && error.code !== 'unavailable') return instead;
  throw error;
};

/** Runs `store` with the bytes of uploaded files. One that cannot be opened is given as empty. */
export const withUploadedPictures = ({ images }, uploads, store) =>
  loadingInTurn(async () => {
    const pictures = [];
    for (const { path, size } of uploads) {
      const loading = size > MAX_RAW_BYTES ? images.shrink(path) : readFile(path);
      pictures.push(await loading.catch(ifBadPicture(Buffer.alloc(0))));
    }
    return store(pictures);
  });

/** A file that cannot be removed must not hold up its text. Erasure still finds it by its row. */
async function removeRawFiles(context, rows) {
  for (const { rawKey } of rows.filter((row) => row.rawKey)) {
    await removePhotoFiles(context, rawKey).catch((error) =>
      context.log.warn({ rawKey, err: error }, 'a texted picture was left in the photo store'),
    );
  }
}

/**
 * Runs `store(rows)` with a row for each picture. It must resolve to something only if it kept them.
 * Large pictures wait in the photo store instead of in their rows, unless the store is down.
 */
export async function withRawPictures(context, pictures, store) {
  const isHeavy = pictures.reduce((sum, { length }) => sum + length, 0) > MAX_RAW_BYTES;
  const toRow = async (raw) => {
    const rawKey = isHeavy && (await storeRawPicture(context, raw).catch(() => null));
    return rawKey ? { rawKey, raw: Buffer.alloc(0) } : { raw };
  };
  const rows = await Promise.all(pictures.map(toRow));
  let stored;
  try {
    stored = await store(rows);
    return stored;
  } finally {
    if (!stored) await removeRawFiles(context, rows);
  }
}

async function convert(context, id) {
  const row = await SmsPicture.findRaw(context.db, id);
  if (!row?.raw) return;
  const open = async () =>
    storePhotoFiles(
      context,
      row.rawKey ? await readPhotoFile(context, row.rawKey, 'large') : row.raw,
    );
  const stored = await open().catch(ifBadPicture(null));
  const isOurs = await SmsPicture.replaceRaw(context.db, id, stored);
  if (stored && !isOurs) await removePhotoFiles(context, stored.storageKey);
  await removeRawFiles(context, [row]);
}

/** Converts a text's raw pictures. One that is no picture is left with no storage key. */
export async function convertPictures(context, messageId) {
  for (const { id } of await SmsPicture.listRawIds(context.db, messageId)) {
    await convertingInTurn(() => convert(context, id));
  }
}

/** Gives up on a text's pictures that have yet to be opened. */
export const abandonPictures = async (context, messageId) =>
  removeRawFiles(context, await SmsPicture.dropRaw(context.db, messageId));

export async function readPicture(context, id, size) {
  const { storageKey } = found(await SmsPicture.find(context.db, id), 'Picture');
  return readPhotoFile(context, storageKey, size);
}
