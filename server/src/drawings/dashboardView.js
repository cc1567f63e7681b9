// The instruments from the driver's seat, with the odometer in the middle.
import { lettering } from './lettering.js';
import { TAIL_GLOW } from './paints.js';
import { box, disc, fill, group, line, linear, radial, repeat } from './svg.js';

const SWEEP = 250;
const INK = '#eef4fa';
const BINNACLE =
  'M90 520Q90 280 330 268Q600 246 870 268Q1110 280 1110 520Q1110 680 960 680H240Q90 680 90 520Z';

/** A dial at rest, numbered from 0 in `count` steps of `step`. */
function dial(x, count, step, unit) {
  const angleAt = (fraction) => SWEEP * (fraction - 0.5);
  return group(
    `translate(${x} 478)`,
    disc(0, 0, 166, 'url(#bezel)'),
    disc(0, 0, 159, 'url(#face)'),
    repeat(count * 4 + 1, (index) =>
      group(
        `rotate(${angleAt(index / (count * 4))})`,
        index % 4 ? line('M0 -150v8', '#8fa2b5', 2) : line('M0 -150v16', INK, 4),
      ),
    ),
    repeat(count + 1, (index) => {
      const angle = (angleAt(index / count) * Math.PI) / 180;
      return lettering(index * step, Math.sin(angle) * 106, -Math.cos(angle) * 108, 16, INK);
    }),
    lettering(unit, 0, 112, 13, '#8fa2b5'),
    group(`rotate(${angleAt(0)})`, fill('M-5 20L-1.5 -84H1.5L5 20Z', TAIL_GLOW)),
    disc(0, 0, 22, '#2b3037'),
    disc(0, 0, 17, '#111418'),
  );
}

function display(odometerKm) {
  return [
    box(466, 350, 268, 256, '#2b3540', 18),
    box(469, 353, 262, 250, '#0a1826', 16),
    lettering('Odometer', 600, 396, 16, '#7cc4f2'),
    lettering(Math.round(odometerKm), 600, 464, 42, '#fff'),
    lettering('km', 600, 520, 18, '#7cc4f2'),
    lettering('E', 500, 570, 13, INK),
    repeat(8, (index) => box(522 + index * 20, 564, 16, 12, index < 5 ? '#7cc4f2' : '#22384c', 2)),
    lettering('F', 700, 570, 13, INK),
  ];
}

export function dashboardView({ paint, odometerKm }) {
  return [
    linear('dash', [0, 170, 0, 900], [0, '#4a5058'], [0.2, '#272b31'], [1, '#101215']),
    linear('bezel', [0, -166, 0, 166], [0, '#e6ebf0'], [0.5, '#59616b'], [1, '#a9b1ba']),
    radial('face', [0, '#06080b'], [0.78, '#0a1119'], [1, '#173553']),
    fill('M0 190Q600 110 1200 190V300H0Z', paint.base),
    fill('M0 214Q600 150 1200 214V900H0Z', 'url(#dash)'),
    line(BINNACLE, '#3a4048', 44),
    line(BINNACLE, '#16191d', 30),
    fill(BINNACLE, '#050608'),
    dial(288, 8, 1, 'RPM X1000'),
    dial(912, 8, 30, 'km/h'),
    display(odometerKm),
    line('M-10 900C-60 380 150 128 600 128S1260 380 1210 900', '#111316', 78),
    line('M-24 800C-40 350 170 108 600 108S1240 350 1224 800', '#3d434b', 12, 0.7),
    fill('M0 790L330 770Q400 706 600 706T870 770L1200 790V900H0Z', '#1b1e23'),
    line('M370 900Q360 736 600 736T830 900', '#343a42', 4),
    [110, 900].map((x) => [
      box(x, 812, 190, 100, '#0c0e11', 18),
      repeat(3, (index) => box(x + 14 + index * 56, 826, 50, 40, '#30353d', 8)),
    ]),
  ];
}
