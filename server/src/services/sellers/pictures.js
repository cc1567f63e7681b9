// Turns sellers' pictures into stored photos, and shows them to staff.
import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import * as CarPicture from '../../models/CarPicture.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import { Refusal, found } from '../../utils/errors.js';
import { readPhotoFile, removePhotoFiles, storePhotoFiles } from '../photos/photoFiles.js';

// A picture above this is shrunk before it is stored, since writing it would stall the database.
const MAX_RAW_BYTES = 1024 ** 2;

// Pictures are brought into memory only a few at a time, however many texts are waiting.
const loadingInTurn = pLimit(2);
const convertingInTurn = pLimit(2);

/** For a `catch`: gives `instead` for a picture that cannot be opened, and passes other errors on. */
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

async function convert(context, id) {
  const { raw } = (await SmsPicture.findRaw(context.db, id)) ?? {};
  if (!raw) return;
  const stored = await storePhotoFiles(context, raw).catch(ifBadPicture(null));
  const isOurs = await SmsPicture.replaceRaw(context.db, id, stored);
  if (stored && !isOurs) await removePhotoFiles(context, stored.storageKey);
}

/** Converts a text's raw pictures. One that is no picture is left with no storage key. */
export async function convertPictures(context, messageId) {
  for (const { id } of await SmsPicture.listRawIds(context.db, messageId)) {
    await convertingInTurn(() => convert(context, id));
  }
}

export async function readPicture(context, id, size) {
  const { storageKey } = found(await CarPicture.find(context.db, id), 'Picture');
  return readPhotoFile(context, storageKey, size);
}
