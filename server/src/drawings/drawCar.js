// Draws the pictures of sample cars, for the demo and for practice sellers.
import sharp from 'sharp';
import { backdrop } from './backdrops.js';
import { BODIES } from './bodies.js';
import { dashboardView } from './dashboardView.js';
import { frontView } from './frontView.js';
import { lettering } from './lettering.js';
import { PAINTS } from './paints.js';
import { rearView } from './rearView.js';
import { sideView } from './sideView.js';
import { box, picture, radial } from './svg.js';

const DRAWINGS = { side: sideView, front: frontView, rear: rearView, dashboard: dashboardView };

export { PAINTS };
export const VIEWS = Object.keys(DRAWINGS);

const SHADOW = radial('shadow', [0, '#000', 0.9], [0.62, '#000', 0.62], [1, '#000', 0]);

// High enough to survive a 16:9 crop.
const SAMPLE_MARK = [
  box(1046, 738, 130, 36, '#111827', 18, 0.65),
  lettering('Sample', 1111, 756, 16, '#fff'),
];

function choose(table, name, what) {
  if (!Object.hasOwn(table, name)) {
    throw new Error(`No drawing has the ${what} "${name}". Use ${Object.keys(table).join(', ')}.`);
  }
  return table[name];
}

/** One view of a car as a 1200 by 900 JPEG. `scene` is any integer and picks the backdrop. */
export async function drawCar({
  bodyType,
  colour,
  registration,
  odometerKm,
  view = 'side',
  scene = 0,
}) {
  const draw = choose(DRAWINGS, view, 'view');
  const car = draw({
    body: choose(BODIES, bodyType, 'body type'),
    paint: choose(PAINTS, colour, 'colour'),
    registration,
    odometerKm,
  });
  const { data, info } = await backdrop(scene);
  const { width, height, channels } = info;
  return sharp(data, { raw: { width, height, channels } })
    .composite([{ input: picture(SHADOW, car, SAMPLE_MARK) }])
    .jpeg({ quality: 86 })
    .toBuffer();
}
