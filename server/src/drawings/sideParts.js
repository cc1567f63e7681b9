// The lamps, glass and fittings of the car in profile.
import { CHROME, TAIL_GLOW, TAIL_LAMP, TRIM } from './paints.js';
import { box, clipped, fill, group, line, oval, repeat } from './svg.js';

export function lamps({ size: [length], nose, sill, tailLamp }) {
  return [
    group(
      `translate(0 ${nose})`,
      fill('M0 -3Q24 4 56 6Q46 -5 30 -8L0 -13Z', '#161c24'),
      line('M7 -8.5L29 -5Q40 -3 47 2.5', '#eaf6ff', 1.6),
      [14, 23].map((x) => oval(x, x / 6 - 5.5, 2.8, 2, '#b9d4ea')),
      fill('M0 -15H5L7 -28L0 -32Z', TRIM),
    ),
    fill(`M11 ${sill + 10}L27 ${sill + 11}L23 ${sill + 26}L14 ${sill + 22}Z`, TRIM),
    tailLamp && [
      fill(tailLamp, TAIL_LAMP),
      clipped('tail', tailLamp, line(tailLamp, TAIL_GLOW, 4.5), line(tailLamp, TRIM, 1.6)),
      box(length - 20, sill + 26, 14, 2.4, TAIL_LAMP, 1),
    ],
  ];
}

const seat = (x, y, colour) => [
  line(`M${x - 6} ${y - 8}L${x - 2} ${y + 4}`, colour, 14),
  line(`M${x + 1} ${y + 15}L${x + 2.5} ${y + 22}`, colour, 9),
];

export function glazing({ windows, pillars, belt, cowl, handles, size: [, , height] }) {
  const streak = (x, width) =>
    `M${x} ${belt[0] - 5}h${width}L${x + width + 50} ${height}h${-width}Z`;
  return [
    clipped(
      'windows',
      windows,
      fill(windows, 'url(#glass)'),
      handles.slice(0, 1).map((x) => seat(x + 10, belt[0], '#111820')),
      fill(streak(cowl + 22, 26) + streak(cowl + 54, 6) + streak(cowl + 122, 40), '#fff', 0.1),
      pillars.map((x, index) =>
        line(`M${x} ${belt[0] - 5}L${x + 6} ${height}`, '#0a0c0f', index ? 5 : 9),
      ),
      line(windows, '#0a0c0f', 4),
    ),
    line(windows, CHROME, 0.9, 0.9),
  ];
}

export const cockpit = ({ cowl, belt: [y] }) => [
  seat(cowl + 100, y, '#3b2a22'),
  line(`M${cowl + 116} ${y}l3 20q5 5 9 0l5 -20`, '#aab2bb', 3),
  line(`M${cowl + 34} ${y - 4}l7 16`, TRIM, 3.5),
  fill(
    `M${cowl - 24} ${y + 2}Q${cowl + 4} ${y + 26} ${cowl + 38} ${y + 36}L${cowl} ${y - 2}Z`,
    '#6f93ad',
    0.75,
  ),
  line(`M${cowl - 6} ${y}L${cowl + 38} ${y + 35}`, TRIM, 4),
  box(cowl + 126, y + 2, 56, 12, TRIM, 6),
];

export function fittings({ cowl, belt, handles, wheels: [, rear], tailLamp }, paint) {
  return [
    handles.map((x) => {
      const y = belt[0] - 17 + x / 50;
      return [
        oval(x + 8, y - 0.6, 6, 3.6, paint.dark, 0.5),
        box(x, y - 2, 17, 3, paint.dark, 1.5),
        box(x, y - 0.8, 17, 2.6, paint.light, 1.3),
      ];
    }),
    tailLamp && line(`M${rear + 26} ${belt[1] - 22}h12v10h-12Z`, TRIM, 0.5, 0.4),
    group(
      `translate(${cowl + 14} ${belt[0]})`,
      oval(10, -6, 10, 4, paint.dark, 0.35),
      line('M2 -1L8 4', TRIM, 4),
      fill('M0 4Q1 13 14 14Q19 14 19 8Q19 2 14 2Z', TRIM),
      fill('M0 6Q2 14 14 14.5Q18 14 18 7Z', paint.base),
      line('M3 10Q7 13.5 14 13.5', paint.light, 1),
    ),
  ];
}

export function tray({ trayFrom: x, size: [length, , height], wheels: [, rear] }) {
  return [
    box(x - 10, 48, length - x - 12, 14, TRIM),
    box(x + 10, 60, length - x - 40, 34, '#08090b'),
    box(x + 6, 52, 58, 36, '#9aa3ad', 3),
    box(x + 30, 76, 10, 5, TRIM, 1),
    line(`M${rear - 50} 52L${rear - 36} 88H${rear + 36}L${rear + 50} 52V32`, '#2c3036', 4),
    line(`M${x + 3} 96V${height + 2}M${x + 3} 164L${x + 24} 122`, '#7d8690', 5),
    box(x, 90, length - x, 34, '#ced4da', 1.5),
    box(x, 90, length - x, 6, '#7d8690'),
    repeat(3, (index) => line(`M${x + 1} ${103 + index * 7}H${length - 1}`, '#939ca6', 1.2)),
    repeat(3, (index) => box(x + (index * (length - x - 5)) / 2, 90, 5, 35, '#69727c', 1)),
    box(length - 14, 76, 10, 11, TAIL_LAMP, 1.5),
  ];
}
