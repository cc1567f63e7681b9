// What a decoder process does with a picture, which it judges by its real bytes.
import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_PIXELS, MAX_WHOLE_PHOTO_PIXELS } from '@dealer-car-buying/rules/limits';
import sharp from 'sharp';
import { Refusal } from '../../utils/errors.js';

const LARGE = { side: 1600, quality: 78 };
const NEARLY_LOSSLESS = { ...LARGE, quality: 95 };

// A page of cards must load on a weak signal, so a busy picture gives up detail until it fits.
const MAX_CARD_BYTES = 32_000;
const CARD_STEPS = [
  { side: 560, quality: 58 },
  { side: 560, quality: 42 },
  { side: 480, quality: 38 },
  { side: 400, quality: 32 },
];

sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Heif', 'Nsgif'].map((format) => `VipsForeignLoad${format}`),
});

export const unreadable = () =>
  new Refusal('invalid', 'That file is not a whole JPEG, PNG, GIF, WebP or HEIC picture');

function requireFit({ format, isProgressive, width, height }) {
  // Only these are decoded a strip at a time. The others are held whole.
  const isStreamed = ['jpeg', 'png'].includes(format) && !isProgressive;
  const limit = isStreamed ? MAX_PHOTO_PIXELS : MAX_WHOLE_PHOTO_PIXELS;
  if (width * height <= limit) return;
  const which = isStreamed ? 'A photo' : 'A photo in this format';
  throw new Refusal('too_large', `${which} can be at most ${limit / 1e6} megapixels`);
}

// An upload's file goes when its sender hangs up, which says nothing about the picture.
const load = (file) => readFile(file).catch(() => Promise.reject(new Refusal('unavailable')));

async function open(picture) {
  const bytes = typeof picture === 'string' ? await load(picture) : picture;
  // Some cameras write JPEGs that decode whole but with a warning.
  const options = { autoOrient: true, failOn: 'error', limitInputPixels: false };
  const header = await sharp(bytes, options).metadata();
  requireFit(header);
  if (header.compression !== 'hevc') return sharp(bytes, options);
  // sharp reads a HEIC's header but has no decoder for its pixels.
  const { openHeic } = await import('./heic.js');
  return openHeic(bytes, LARGE.side);
}

const toJpeg = (image, { side, quality }) =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, progressive: true })
    .toBuffer({ resolveWithObject: true });

async function toCard(large, [step, ...smallerSteps] = CARD_STEPS) {
  const { data } = await toJpeg(sharp(large), step);
  return data.length > MAX_CARD_BYTES && smallerSteps.length ? toCard(large, smallerSteps) : data;
}

export async function makeSizes(picture) {
  const { data: large, info } = await toJpeg(await open(picture), LARGE);
  return { large, card: await toCard(large), width: info.width, height: info.height };
}

export const shrink = async (picture) => (await toJpeg(await open(picture), NEARLY_LOSSLESS)).data;
