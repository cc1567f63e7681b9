// Turns an uploaded picture into upright JPEGs with no metadata, judging it by its real bytes.
import { MAX_PHOTO_PIXELS } from '@dealer-car-buying/rules/limits';
import sharp from 'sharp';
import { Refusal } from '../utils/errors.js';

const FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const LARGE = { side: 1600, quality: 78 };
const CARD = { side: 560, quality: 58 };

const unreadable = () =>
  new Refusal('invalid', 'That file is not a whole JPEG, PNG, WebP or HEIC picture');

const toJpeg = (image, { side, quality }) =>
  image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality, progressive: true })
    .toBuffer({ resolveWithObject: true });

export function createImages(workers) {
  async function open(bytes) {
    const { format, compression, width, height } = await sharp(bytes, {
      limitInputPixels: false,
    }).metadata();
    if (!FORMATS.includes(format)) throw unreadable();
    if (width * height > MAX_PHOTO_PIXELS) {
      throw new Refusal('too_large', `A photo can be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`);
    }
    if (compression !== 'hevc') return sharp(bytes, { autoOrient: true });
    // sharp reads a HEIC's header but has no decoder for its pixels.
    const { data, ...size } = await workers.decodeHeic(bytes);
    return sharp(data, { raw: { ...size, channels: 4 } });
  }

  return {
    /** Resolves to `{ large, card, width, height }`, the size being the large one's. */
    async makeSizes(bytes) {
      try {
        const large = await toJpeg(await open(bytes), LARGE);
        const card = await toJpeg(sharp(large.data), CARD);
        return {
          large: large.data,
          card: card.data,
          width: large.info.width,
          height: large.info.height,
        };
      } catch (error) {
        throw error instanceof Refusal ? error : unreadable();
      }
    },
  };
}
