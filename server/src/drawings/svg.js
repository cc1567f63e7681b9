// Small builders for SVG markup.

export const WIDTH = 1200;
export const HEIGHT = 900;

export const fill = (d, paint, opacity = 1) =>
  `<path d="${d}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const line = (d, paint, width, opacity = 1) =>
  `<path d="${d}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;

export const box = (x, y, width, height, paint, radius = 0, opacity = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const oval = (x, y, rx, ry, paint, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const disc = (x, y, radius, paint, opacity) => oval(x, y, radius, radius, paint, opacity);

const join = (parts) => parts.flat(Infinity).filter(Boolean).join('');

export const group = (transform, ...parts) => `<g transform="${transform}">${join(parts)}</g>`;

export const clipped = (id, d, ...parts) =>
  `<clipPath id="${id}"><path d="${d}"/></clipPath><g clip-path="url(#${id})">${join(parts)}</g>`;

export const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

const stopTags = (stops) =>
  stops
    .map(
      ([at, colour, opacity = 1]) =>
        `<stop offset="${at}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
    )
    .join('');

/** A gradient along `[x1, y1, x2, y2]` in drawing units. Each stop is `[at, colour, opacity]`. */
export const linear = (id, [x1, y1, x2, y2], ...stops) =>
  `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}">${stopTags(stops)}</linearGradient>`;

/** A gradient from the centre of whatever it fills to its edge. */
export const radial = (id, ...stops) =>
  `<radialGradient id="${id}">${stopTags(stops)}</radialGradient>`;

/** A whole picture, as the bytes that sharp reads. */
export const picture = (...parts) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" stroke-linecap="round" stroke-linejoin="round">${join(parts)}</svg>`,
  );
