// Decodes a HEIC's primary image through libheif's C interface. Its JavaScript one copies the
// pixels twice, and gives no colour profile.
import { crc32, deflateSync } from 'node:zlib';
import libheif from 'libheif-js/wasm-bundle.js';
import sharp from 'sharp';

const RGB = 1;
const INTERLEAVED = { channel: 10, rgb: 10, rgba: 11 };
// How a file that has no ICC profile names Display P3, from ITU-T H.273.
const P3_PRIMARIES = 12;
const PNG_HEADER_BYTES = 33;

// A C function writes its error, and a number that it hands back, into the decoder's memory.
const [errorAt, resultAt] = [libheif._malloc(12), libheif._malloc(4)];
const numberAt = (address) => libheif.HEAP32[address >> 2];
const bytesAt = (address, length) => libheif.HEAPU8.subarray(address, address + length);

function succeeds(name, ...parameters) {
  libheif[`_heif_${name}`](errorAt, ...parameters);
  return numberAt(errorAt) === 0;
}

function call(name, ...parameters) {
  if (!succeeds(name, ...parameters)) throw new Error(`libheif failed in ${name}`);
  return numberAt(resultAt);
}

async function displayP3() {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** The image's ICC profile, or null for sRGB. */
function profileOf(handle, allocate) {
  const size = libheif._heif_image_handle_get_raw_color_profile_size(handle);
  if (size) {
    const profile = allocate(size);
    call('image_handle_get_raw_color_profile', handle, profile);
    return Buffer.from(bytesAt(profile, size));
  }
  if (!succeeds('image_handle_get_nclx_color_profile', handle, resultAt)) return null;
  const primaries = numberAt(numberAt(resultAt) + 4);
  libheif._heif_nclx_color_profile_free(numberAt(resultAt));
  return primaries === P3_PRIMARIES ? displayP3() : null;
}

/** The pixels where they lie, with the padding between rows closed up. */
function pixelsOf(image, channels) {
  const width = libheif._heif_image_get_primary_width(image);
  const height = libheif._heif_image_get_primary_height(image);
  const start = libheif._heif_image_get_plane(image, INTERLEAVED.channel, resultAt);
  const [stride, rowBytes] = [numberAt(resultAt), width * channels];
  const rows = bytesAt(start, stride * height);
  for (let row = 1; row < height; row++) {
    rows.copyWithin(row * rowBytes, row * stride, row * stride + rowBytes);
  }
  return sharp(rows.subarray(0, rowBytes * height), { raw: { width, height, channels } });
}

/** sharp converts colours only by a profile that is inside its input, so this puts one there. */
function withProfile(png, profile) {
  const chunk = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(profile)]);
  const [length, check] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(chunk.length - 4);
  check.writeUInt32BE(crc32(chunk));
  const [header, rest] = [png.subarray(0, PNG_HEADER_BYTES), png.subarray(PNG_HEADER_BYTES)];
  return Buffer.concat([header, length, chunk, check, rest]);
}

/** Resolves to a sharp image that is upright and no more than `side` pixels across. */
export async function openHeic(bytes, side) {
  const releases = [];
  const held = (release, address) => {
    releases.unshift(() => libheif[release](address));
    return address;
  };
  const allocate = (size) => held('_free', libheif._malloc(size));
  try {
    const file = allocate(bytes.length);
    libheif.HEAPU8.set(bytes, file);
    const context = held('_heif_context_free', libheif._heif_context_alloc());
    call('context_read_from_memory_without_copy', context, file, bytes.length, 0);
    const primary = call('context_get_primary_image_handle', context, resultAt);
    held('_heif_image_handle_release', primary);
    const hasAlpha = libheif._heif_image_handle_has_alpha_channel(primary);
    const layout = hasAlpha ? INTERLEAVED.rgba : INTERLEAVED.rgb;
    const image = call('decode_image', primary, resultAt, RGB, layout, 0);
    held('_heif_image_release', image);

    const profile = await profileOf(primary, allocate);
    const png = await pixelsOf(image, hasAlpha ? 4 : 3)
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .png({ compressionLevel: 0 })
      .toBuffer();
    return sharp(profile ? withProfile(png, profile) : png);
  } finally {
    releases.forEach((release) => release());
  }
}
