// Capitals and digits drawn as strokes, so that pictures need no font on the server.
import { group, line } from './svg.js';

const ROUND = 'M3 0Q6 0 6 3V7Q6 10 3 10Q0 10 0 7V3Q0 0 3 0';
const BOWL = 'M0 10V0H3Q6 0 6 2.8Q6 5.6 3 5.6H0';

// Each glyph is 6 wide and 10 high.
const GLYPHS = {
  '/': 'M1 10L5 0',
  0: ROUND,
  1: 'M1 2L3.5 0V10',
  2: 'M0 2.2Q.4 0 3 0Q6 0 5.8 3Q5.6 4.4 4 6L0 10H6',
  3: 'M.3 1.5Q1 0 3 0C6.5 0 6.5 4.7 2.5 4.7C7 4.7 7 10 3 10Q.7 10 0 8.3',
  4: 'M4.6 10V0L0 7.3H6',
  5: 'M5.5 0H.8L.4 4.4C7.5 1.7 7.2 10 2.8 10Q.8 10 0 8.6',
  6: 'M4.6 0Q0 1 0 7A3 3 0 1 0 6 7A3 3 0 1 0 0 7',
  7: 'M0 0H6L2 10',
  8: 'M3 4.6C-.6 4.6 -.6 0 3 0S6.6 4.6 3 4.6C-1 4.6 -1 10 3 10S7 4.6 3 4.6',
  9: 'M1.4 10Q6 9 6 3A3 3 0 1 0 0 3A3 3 0 1 0 6 3',
  A: 'M0 10L3 0L6 10M1 7H5',
  B: 'M0 0V10H3C7 10 7 4.7 3 4.7H0H3C6.4 4.7 6.4 0 3 0Z',
  C: 'M6 2Q5.5 0 3 0Q0 0 0 3V7Q0 10 3 10Q5.5 10 6 8',
  D: 'M0 0V10H2.5Q6 10 6 6.5V3.5Q6 0 2.5 0Z',
  E: 'M5.6 0H0V10H5.6M0 5H4.6',
  F: 'M5.6 0H0V10M0 5H4.6',
  G: 'M6 2Q5.5 0 3 0Q0 0 0 3V7Q0 10 3 10Q6 10 6 7V5.4H3.4',
  H: 'M0 0V10M6 0V10M0 5H6',
  I: 'M3 0V10M1 0H5M1 10H5',
  J: 'M5.5 0V7Q5.5 10 2.7 10Q.3 10 0 7.8',
  K: 'M0 0V10M5.6 0L0 6.4M2.2 4.2L6 10',
  L: 'M.4 0V10H5.8',
  M: 'M0 10V0L3 6.5L6 0V10',
  N: 'M0 10V0L6 10V0',
  O: ROUND,
  P: BOWL,
  Q: `${ROUND}M3.5 7.5L6.3 10.5`,
  R: `${BOWL}M3 5.6L6 10`,
  S: 'M5.7 1.6Q5 0 3 0C-.4 0 -1 4 3 4.9S6.6 10 3 10Q.7 10 0 8.3',
  T: 'M0 0H6M3 0V10',
  U: 'M0 0V7Q0 10 3 10Q6 10 6 7V0',
  V: 'M0 0L3 10L6 0',
  W: 'M-.3 0L1.2 10L3 3.5L4.8 10L6.3 0',
  X: 'M0 0L6 10M6 0L0 10',
  Y: 'M0 0L3 5.5L6 0M3 5.5V10',
  Z: 'M0 0H6L0 10H6',
};
const ADVANCE = 9;

/** Writes `text` centred on a point. A character without a glyph leaves a space. */
export function lettering(text, x, y, height, colour) {
  const characters = [...String(text).toUpperCase()];
  const width = characters.length * ADVANCE - 3;
  return group(
    `translate(${x} ${y}) scale(${height / 10}) translate(${-width / 2} -5)`,
    characters.map(
      (character, index) =>
        GLYPHS[character] &&
        group(`translate(${index * ADVANCE})`, line(GLYPHS[character], colour, 1.4)),
    ),
  );
}
