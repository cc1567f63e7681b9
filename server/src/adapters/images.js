// Turns an uploaded picture into upright JPEGs with no metadata, judging it by its real bytes.
import { MAX_PHOTO_PIXELS } from '@dealer-car-buying/rules/limits';
import sharp from 'sharp';
import { Refusal } from '../utils/errors.js';

const FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const LARGE = { side: 1600, quality: 78 };

// A page of cards must load on a weak signal, so a busy picture gives up detail until it fits.
const MAX_CARD_BYTES = 32_000;
const CARD_STEPS = [
  { side: 560, quality: 58 },
  { side: 560, quality: 42 },
  { side: 480, quality: 38 },
  { side: 400, quality: 32 },
];

const unreadable = () =>
  new Refusal('invalid', 'That file is not a whole JPEG, PNG, WebP or HEIC picture');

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

export function createImages(workers) {
  async function open(bytes) {
    const { format, compression, width, height } = await sharp(bytes, {
      limitInputPixels: false,
      failOn: 'error',
    }).metadata();
    if (!FORMATS.includes(format)) throw unreadable();
    if (width * height > MAX_PHOTO_PIXELS) {
      throw new Refusal('too_large', `A photo can be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`);
    }
    // Some cameras write JPEGs that decode whole but with a warning.
    if (compression !== 'hevc') return sharp(bytes, { autoOrient: true, failOn: 'error' });
    // sharp reads a HEIC's header but has no decoder for its pixels.
    const { data, ...size } = await workers.decodeHeic(bytes);
    return sharp(data, { raw: { ...size, channels: 4 } });
  }

  return {
    /** Resolves to `{ large, card, width, height }`, the size being the large one's. */
    async makeSizes(bytes) {
      try {
        const large = await toJpeg(await open(bytes), LARGE);
        return {
          large: large.data,
          card: await toCard(large.data),
          width: large.info.width,
          height: large.info.height,
        };
      } catch (error) {
        throw error instanceof Refusal ? error : unreadable();
      }
    },
  };
}
