// Australian places to park a car.
import sharp from 'sharp';
import { band, bricks, foliage, ground, gumTree, HEDGE_LEAVES, shrubs, sky } from './scenery.js';
import { box, fill, line, picture, repeat } from './svg.js';

const paving = (top) =>
  line(
    `M0 ${top + 60}H1200M0 790H1200M250 ${top}L-120 900M600 ${top}V900M950 ${top}L1320 900`,
    '#000',
    2,
    0.1,
  );

const driveway = () => [
  sky('#6aa9e0', '#b9dbf3', '#eef5f7'),
  gumTree(1060, 500, 1.05),
  gumTree(70, 480, 0.8),
  box(170, 270, 700, 260, '#ece3d3'),
  box(170, 270, 700, 26, '#000', 0, 0.16),
  fill('M120 272L290 160H750L920 272Z', '#59626c'),
  repeat(31, (n) => line(`M${295 + n * 15} 162L${135 + n * 25.7} 270`, '#414951', 2)),
  box(116, 268, 808, 9, '#f6f3ec'),
  [215, 455, 695].map((x) => [
    box(x, 312, 130, 108, '#fff'),
    box(x + 6, 318, 56, 96, '#6f8ba1'),
    box(x + 68, 318, 56, 96, '#829fb4'),
  ]),
  box(870, 400, 330, 130, '#b9b9a5'),
  box(0, 400, 170, 130, '#b9b9a5'),
  band(505, 570, '#5c8140', '#86a655'),
  shrubs(492, 50, HEDGE_LEAVES),
  ground(566, '#cfcbc3', '#a7a39c'),
  paving(566),
];

const bushland = () => [
  sky('#7db4df', '#cbe2ee', '#f6efd9'),
  fill('M0 400Q180 320 380 380T800 360T1200 380V560H0Z', '#9db4bd'),
  fill('M0 450Q260 390 560 440T1200 420V560H0Z', '#8aa08c'),
  band(480, 570, '#b7b173', '#cdbb7e'),
  shrubs(478, 26),
  gumTree(430, 500, 0.62),
  gumTree(780, 505, 0.8),
  gumTree(130, 545, 1.2),
  gumTree(1080, 548, 1.15),
  ground(560, '#c8b69a', '#9c8970'),
];

const coast = () => [
  sky('#4c9be0', '#a5d4f4', '#f2f8fa'),
  band(385, 520, '#2472a8', '#2f9fbd', '#86d8d0'),
  fill('M760 392Q860 368 930 330Q1040 290 1200 296V410Q960 416 760 392Z', '#a58f6f'),
  fill('M820 374Q880 352 930 326Q1040 284 1200 290V356Q1020 340 820 374Z', '#5f7f58'),
  line(
    'M0 470Q140 462 300 472M380 446H560M820 462Q1000 452 1200 466M60 430H200M0 510Q300 496 600 510T1200 506',
    '#fff',
    4,
    0.7,
  ),
  band(514, 570, '#f3e6c4', '#e2cd9f'),
  repeat(8, (n) => box(34 + n * 160, 478, 14, 90, '#8b7358', 3)),
  box(0, 490, 1200, 11, '#a68d6e'),
  foliage(10, 530, 90, 36),
  foliage(1190, 526, 100, 40),
  box(0, 560, 1200, 12, '#d9d7d0'),
  ground(572, '#8d9197', '#5f6369'),
  line('M0 812H1200', '#f1f1ea', 6, 0.7),
];

const garage = () => [
  bricks(0, 570),
  box(196, 136, 808, 434, '#efe9dc'),
  box(212, 152, 776, 418, '#d9d4c5'),
  repeat(16, (n) => [
    box(212, 172 + n * 25, 776, 3, '#aaa595'),
    box(212, 175 + n * 25, 776, 4, '#efebdf'),
  ]),
  fill('M0 0H1200V60L0 130Z', '#1c1410', 0.25),
  [70, 1130].map((x) => [
    fill(`M${x - 38} 490h76l-10 82h-56Z`, '#3f454c'),
    foliage(x, 430, 54, 76, HEDGE_LEAVES),
  ]),
  ground(568, '#c2c0bb', '#97958f'),
  paving(568),
];

const outback = () => [
  sky('#4f8fd0', '#b4cfe4', '#fbdcae'),
  fill(
    'M0 420L90 372L250 364L310 408L520 430L760 416L850 350L1060 340L1130 392L1200 404V500H0Z',
    '#bd8670',
  ),
  fill('M850 350L900 420L940 346L990 424L1060 340L1130 392L1200 404V470H740Z', '#9c6a62', 0.55),
  band(450, 575, '#d39863', '#b95c2e'),
  shrubs(470, 13),
  shrubs(528, 17, ['#8a7a3f', '#a8974d', '#c7b465']),
  gumTree(110, 520, 0.78),
  gumTree(1120, 490, 0.45),
  ground(572, '#87817d', '#595655'),
  line('M0 582H1200', '#f1ede2', 4, 0.8),
  repeat(4, (n) => box(n * 360 - 60, 806, 210, 9, '#f1ede2', 0, 0.8)),
];

const PLACES = [driveway, bushland, coast, garage, outback];
const rendered = new Map();

/** The raw pixels of the place that an integer picks. Each is drawn once, a little out of focus. */
export function backdrop(scene) {
  const place = PLACES.at(scene % PLACES.length);
  if (!rendered.has(place)) {
    rendered.set(
      place,
      sharp(picture(place())).blur(1.6).raw().toBuffer({ resolveWithObject: true }),
    );
  }
  return rendered.get(place);
}
