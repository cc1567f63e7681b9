// The pieces that backdrops are made of.
import { box, fill, group, line, linear, oval, radial, repeat, HEIGHT, WIDTH } from './svg.js';

const GUM_LEAVES = ['#465c40', '#5b7350', '#748a60', '#93a576'];
export const HEDGE_LEAVES = ['#2c4a2b', '#3b5f34', '#527a3f', '#6f9550'];

/** A fixed scatter between 0 and 1, so that a backdrop is the same every time. */
const scatter = (n) => Math.abs(Math.sin(n * 12.9898) * 43758.5453) % 1;

/** A band from `top` to `bottom`, shaded evenly through the colours. */
export function band(top, bottom, ...colours) {
  const id = `band${top}`;
  const stops = colours.map((colour, index) => [index / (colours.length - 1), colour]);
  return [
    linear(id, [0, top, 0, bottom], ...stops),
    box(0, top, WIDTH, bottom - top, `url(#${id})`),
  ];
}

export function sky(...colours) {
  return [
    band(0, 560, ...colours),
    radial('cloud', [0, '#fff', 0.6], [1, '#fff', 0]),
    repeat(18, (n) =>
      oval(
        scatter(n + 1) * WIDTH,
        50 + scatter(n + 40) * 230,
        90 + scatter(n + 80) * 130,
        14 + scatter(n + 9) * 16,
        'url(#cloud)',
      ),
    ),
  ];
}

/** A clump of leaves, dark beneath and lit from above. */
export function foliage(x, y, rx, ry, leaves = GUM_LEAVES) {
  return leaves.map((colour, layer) =>
    repeat(34, (index) => {
      const n = x + y + layer * 100 + index;
      const angle = scatter(n) * Math.PI * 2;
      const reach = Math.sqrt(scatter(n + 0.3)) * (1 - layer * 0.08);
      const size = (0.09 + scatter(n + 0.6) * 0.13 - layer * 0.018) * Math.min(rx, 80);
      return oval(
        x + Math.cos(angle) * reach * rx,
        y + (Math.sin(angle) * reach - layer * 0.14) * ry,
        size * 1.3,
        size,
        colour,
      );
    }),
  );
}

export function gumTree(x, y, scale) {
  const crowns = [
    [-112, -262],
    [104, -286],
    [-58, -350],
    [44, -392],
    [138, -206],
    [-4, -300],
  ];
  return group(
    `translate(${x} ${y}) scale(${x % 20 ? -scale : scale} ${scale})`,
    line(
      'M0 -130Q-40 -200 -108 -254M4 -170Q60 -210 100 -280M-4 -220Q-40 -280 -56 -344M2 -240Q30 -310 42 -386M44 -204Q90 -190 134 -204',
      '#cfc4b2',
      7,
    ),
    fill('M-17 0Q-6 -70 -12 -130L-5 -280H3Q14 -150 9 -100Q9 -50 19 0Z', '#e3dac9'),
    fill('M6 0Q2 -80 4 -130L3 -270Q14 -150 9 -100Q9 -50 19 0Z', '#a3927c'),
    crowns.map(([dx, dy]) => foliage(dx, dy, 66, 34)),
  );
}

export const shrubs = (y, size, leaves) =>
  repeat(15, (n) =>
    foliage(
      n * 86 + scatter(n + y) * 40,
      y - scatter(n + 5) * size * 0.4,
      size * 1.7,
      size * (0.4 + scatter(n) * 0.4),
      leaves,
    ),
  );

/** Ground from `top` down, flecked with stones that grow as they come nearer. */
export function ground(top, far, near) {
  return [
    band(top, HEIGHT, far, near),
    repeat(900, (n) => {
      const depth = scatter(n + 0.5) ** 1.5;
      return oval(
        scatter(n) * WIDTH,
        top + depth * (HEIGHT - top),
        1 + depth * 3.5,
        0.6 + depth * 1.2,
        n % 2 ? '#fff' : '#000',
        0.09,
      );
    }),
  ];
}

export function bricks(top, bottom) {
  const colours = ['#a85c43', '#b5694c', '#9b523d', '#bd7657', '#a3624a'];
  return [
    box(0, top, WIDTH, bottom - top, '#c9b6a3'),
    repeat(Math.ceil((bottom - top) / 20), (row) =>
      repeat(22, (column) =>
        box(
          column * 58 - (row % 2) * 29,
          top + row * 20,
          55,
          17,
          colours[Math.floor(scatter(row * 31 + column) * colours.length)],
        ),
      ),
    ),
  ];
}
