// A tyre on an alloy wheel, seen from the side.
import { disc, fill, group, line, linear, radial, repeat } from './svg.js';

const TWIN_SPOKE = 'M-7 8L-14 68H-7L0 26L7 68H14L7 8Z';
const BROAD_SPOKE = 'M-7 8L-11 68H11L7 8Z';

export const WHEEL_SHADING = [
  radial('tyre', [0.68, '#0c0d0f'], [0.8, '#303338'], [0.93, '#1d1f23'], [1, '#0b0c0e']),
  linear('alloy', [0, 0, 0, 70], [0, '#8e97a1'], [0.55, '#f3f6f9'], [1, '#b6bec7']),
];

/** Drawn at a radius of 100, then scaled. Rugged cars get a deeper tyre and broad spokes. */
export function wheel(x, radius, rugged) {
  const [count, spoke] = rugged ? [6, BROAD_SPOKE] : [5, TWIN_SPOKE];
  return group(
    `translate(${x} ${radius - 0.6}) scale(${radius / 100})`,
    disc(0, 0, 100, 'url(#tyre)'),
    group(
      `scale(${rugged ? 0.92 : 1.03})`,
      disc(0, 0, 72, '#c5ccd4'),
      disc(0, 0, 67, '#0b0c0e'),
      disc(0, 0, 48, '#41464d'),
      disc(0, 0, 28, '#1b1e22'),
      line('M38 -22A44 44 0 0 1 38 22', '#23262b', 17),
      repeat(count, (index) =>
        group(`rotate(${x + (index * 360) / count})`, fill(spoke, 'url(#alloy)')),
      ),
      disc(0, 0, 18, '#aab2bb'),
      repeat(count, (index) =>
        group(`rotate(${x + (index * 360) / count})`, disc(0, 13, 2.2, '#30343a')),
      ),
      disc(0, 0, 8, '#24282d'),
    ),
  );
}
