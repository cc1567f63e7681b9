// The car in profile, nose to the left.
import { TRIM } from './paints.js';
import { cockpit, fittings, glazing, lamps, tray } from './sideParts.js';
import { box, clipped, disc, fill, group, line, linear, oval, radial, WIDTH } from './svg.js';
import { wheel, WHEEL_SHADING } from './wheel.js';

const ROAD_Y = 655;
const DRAWN_LENGTH = 1070;

function shading({ size: [length, , height], sill, belt }, { light, base, dark }) {
  const shoulder = belt[0] - 10;
  return [
    linear(
      'top',
      [0, shoulder, 0, height],
      [0, base],
      [0.22, light],
      [0.5, base],
      [0.86, base],
      [1, light],
    ),
    linear('flank', [0, sill, -2, shoulder + 4], [0, dark], [0.42, base], [0.8, base], [1, light]),
    linear('hollow', [0, sill + 14, 0, sill + 52], [0, dark, 0.6], [1, dark, 0]),
    linear(
      'ends',
      [0, 0, length, 0],
      [0, dark, 0.6],
      [0.07, dark, 0],
      [0.92, dark, 0],
      [1, dark, 0.7],
    ),
    linear('glass', [0, belt[0], 0, height], [0, '#101820'], [0.55, '#2a3c4c'], [1, '#6a8ba6']),
    radial('flare', [0.72, light, 0.75], [0.8, light, 0.3], [0.84, dark, 0.22], [1, dark, 0]),
    radial('gleam', [0, light, 0.55], [1, light, 0]),
    WHEEL_SHADING,
  ];
}

function panels({ size: [length], wheels: [front, rear], sill, belt, nose, seams, rugged }, paint) {
  const shoulder = `M0 ${nose - 8}Q${front - 30} ${belt[0] - 10} ${front + 60} ${belt[0] - 9}L${length} ${belt[1] - 5}`;
  const crease = `M${front + 46} ${sill + 15}Q${rear - 120} ${sill + 15} ${rear - 40} ${sill + 32}`;
  return [
    fill(`${shoulder}V0H0Z`, 'url(#flank)'),
    line(shoulder, paint.light, 0.9, 0.9),
    fill(`${crease}V${sill + 54}H${front + 60}Z`, 'url(#hollow)'),
    line(crease, paint.light, 0.9, 0.55),
    oval(front + 110, belt[0] - 20, 110, 17, 'url(#gleam)'),
    box(0, 0, length, 220, 'url(#ends)'),
    line(seams, TRIM, 0.55, 0.6),
    box(0, 0, length, sill + (rugged ? 10 : 3.5), TRIM),
    fill(`M${rear + 40} ${sill}L${rear + 62} ${sill + 17}L${length} ${sill + 22}V0Z`, TRIM),
  ];
}

function arch(x, { wheels: [, , radius], rugged }) {
  const y = radius + (rugged ? 3 : 0);
  const opening = (r) => `M${x - r} 0V${y}A${r} ${r} 0 0 0 ${x + r} ${y}V0Z`;
  return [
    disc(x, y, radius + 19, 'url(#flare)'),
    rugged && fill(opening(radius + 10), '#272b30'),
    fill(opening(radius + 4), '#050607'),
  ];
}

export function sideView({ body, paint }) {
  const [length] = body.size;
  const [front, rear, radius] = body.wheels;
  const axles = [front, rear];
  return group(
    `translate(${(WIDTH - DRAWN_LENGTH) / 2} ${ROAD_Y}) scale(${DRAWN_LENGTH / length}) scale(1 -1)`,
    shading(body, paint),
    oval(length / 2, 2, length * 0.57, 19, 'url(#shadow)'),
    oval(length / 2, 5, length * 0.5, 11, 'url(#shadow)'),
    axles.map((x) => [
      oval(x, 0, 42, 4, 'url(#shadow)'),
      disc(x + (x === front ? 13 : -13), radius + 7, radius - 2, '#0b0c0e'),
    ]),
    box(front, body.sill - 5, rear - front, 14, '#0b0c0e'),
    body.open && cockpit(body),
    body.trayFrom && tray(body),
    body.rails && line(body.rails, '#23272d', body.tub ? 5 : 2.6),
    clipped(
      'body',
      body.outline,
      fill(body.outline, 'url(#top)'),
      panels(body, paint),
      axles.map((x) => arch(x, body)),
      line(body.outline, paint.dark, 1.2, 0.55),
      body.screens && [line(body.screens, '#121a22', 9), line(body.screens, '#62819b', 3.5)],
      lamps(body),
    ),
    body.windows && glazing(body),
    fittings(body, paint),
    axles.map((x) => wheel(x, radius, body.rugged)),
  );
}
