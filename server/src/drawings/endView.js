// What the front and rear views share, in centimetres from the car's centre line.
import { lettering } from './lettering.js';
import { TRIM } from './paints.js';
import { box, clipped, fill, group, line, linear, oval, repeat, WIDTH } from './svg.js';

const ROAD_Y = 725;

export const bothSides = (...parts) => [group('scale(1)', parts), group('scale(-1 1)', parts)];

/** The measurements that both ends share. `deck` is the height at which the glass starts. */
export function measure({ size: [, width, height], sill, boxy }, deck) {
  const half = width / 2;
  const roof = half * (boxy ? 0.8 : 0.66);
  return { half, roof, height, sill, deck };
}

export function plate(registration, y) {
  return group(
    `translate(0 ${y}) scale(1 -1)`,
    box(-22, -7.5, 44, 15, TRIM, 2),
    box(-21, -6.5, 42, 13, '#f8fafc', 1.4),
    lettering(registration, 0, 0, Math.min(6.8, 41 / registration.length), '#14306e'),
  );
}

function cabin({ half, roof, height, deck }, { open, boxy }, facing) {
  const foot = half - 10;
  const top = height - (boxy ? 19 : 9);
  const glass = `M${7 - foot} ${deck}L${4 - roof} ${top - 4}Q${6 - roof} ${top} ${14 - roof} ${top}Q0 ${top + 3} ${roof - 14} ${top}Q${roof - 6} ${top} ${roof - 4} ${top - 4}L${foot - 7} ${deck}Z`;
  const pillars = `M${-foot - 2} ${deck - 6}L${-roof - 1} ${height - 11}Q${2 - roof} ${height - 3} ${14 - roof} ${height - 2}Q0 ${height + 2} ${roof - 14} ${height - 2}Q${roof - 2} ${height - 3} ${roof + 1} ${height - 11}L${foot + 2} ${deck - 6}Z`;
  return [
    !open && fill(pillars, 'url(#roof)'),
    clipped(
      'screen',
      glass,
      fill(glass, 'url(#glass)', open ? 0.55 : 1),
      bothSides(box(14, deck - 10, 42, 22, '#111820', 9), box(25, deck + 13, 20, 13, '#111820', 5)),
      // The driver sits on the right, which is the viewer's left.
      facing && [
        line(`M-52 ${deck - 4}a17 14 0 0 0 34 0`, '#05070a', 3),
        box(-10, top - 9, 20, 6, '#0a0c0f', 2.5),
      ],
      fill(`M-50 ${deck}h30l44 90h-30ZM-12 ${deck}h7l44 90h-7Z`, '#fff', 0.1),
    ),
    line(glass, '#0a0c0f', open ? 4 : 2),
  ];
}

/** `panels` are cut to the body's outline, and `mounted` parts stand in front of it. */
export function endView(frame, body, paint, { facing, panels, mounted }) {
  const { half, roof, height, sill, deck } = frame;
  const outline = [
    `M${6 - half} ${sill}q-6 0 -6 10V${deck - 34}q1 28 14 34`,
    `Q0 ${deck + 5} ${half - 14} ${deck}`,
    `q13 -6 14 -34V${sill + 10}q0 -10 -6 -10Z`,
  ].join('');
  const { light, base, dark } = paint;
  return group(
    `translate(${WIDTH / 2} ${ROAD_Y}) scale(${Math.min(3.6, 570 / height)}) scale(1 -1)`,
    linear(
      'paint',
      [0, sill, 0, deck + 3],
      [0, dark],
      [0.35, base],
      [0.72, base],
      [0.84, light],
      [1, base],
    ),
    linear('roof', [0, deck, 0, height], [0, dark], [0.3, base], [0.85, base], [1, light]),
    linear(
      'ends',
      [-half, 0, half, 0],
      [0, dark, 0.75],
      [0.13, dark, 0],
      [0.87, dark, 0],
      [1, dark, 0.85],
    ),
    linear('glass', [0, deck, 0, height], [0, '#141e28'], [0.5, '#33495c'], [1, '#7fa2bd']),
    oval(0, 4, half * 1.45, 18, 'url(#shadow)'),
    oval(0, 6, half * 1.15, 13, 'url(#shadow)'),
    box(12 - half, sill - 7, half * 2 - 24, 20, '#08090b', 4),
    bothSides(
      box(half - 27, 0, 25, 60, '#15171a', 6),
      repeat(3, (index) => line(`M${half - 21 + index * 6.5} 2V40`, '#050607', 1.1)),
      body.rails && !body.tub && box(roof - 14, height - 4, 4, 8, TRIM, 2),
      group(
        `translate(${half - 10} ${body.belt[0] + 5})`,
        line('M-4 -1L8 2', TRIM, 4),
        box(4, 0, 20, 12, TRIM, 5),
        facing ? box(4, 3, 20, 9.5, base, 4.5) : box(6, 2, 16, 8, '#8fb0c9', 3.5),
      ),
    ),
    cabin(frame, body, facing),
    clipped(
      'body',
      outline,
      fill(outline, 'url(#paint)'),
      fill(outline, 'url(#ends)'),
      line(outline, dark, 1, 0.6),
      panels,
    ),
    mounted,
  );
}
