// The car from the rear.
import { bothSides, endView, measure, plate } from './endView.js';
import { CHROME, TAIL_GLOW, TAIL_LAMP, TRIM } from './paints.js';
import { box, fill, group, line, oval, repeat } from './svg.js';

function slimLamps({ half, deck, sill }, paint) {
  return bothSides(
    line(
      `M0 ${sill + 35}H${half - 38}Q${half - 28} ${sill + 36} ${half - 26} ${sill + 46}L${half - 22} ${deck}`,
      TRIM,
      0.5,
      0.55,
    ),
    line(`M0 ${deck - 8}Q40 ${deck - 8} ${half - 16} ${deck - 10}`, paint.dark, 1.2, 0.45),
    group(
      `translate(${half} ${deck - 16})`,
      fill('M-56 -1L0 2V-12Q-30 -14 -48 -9Z', '#5c080f'),
      line('M-50 -3L-7 -1.5V-8.5L-30 -9.5', TAIL_GLOW, 1.9),
      line('M-42 -6.5H-26', '#f3e5e2', 1.5),
    ),
  );
}

function uprightLamps({ half, deck, sill }) {
  return [
    bothSides(
      line(`M0 ${sill + 26}H${half - 18}V${deck}`, TRIM, 0.6, 0.6),
      box(half - 16, deck - 48, 13, 36, TAIL_LAMP, 3),
      box(half - 14, deck - 26, 9, 11, TAIL_GLOW, 2),
      box(half - 14, deck - 35, 9, 6, '#f3e5e2', 1),
    ),
    box(-13, deck - 20, 26, 6, TRIM, 2),
  ];
}

function trayEnd({ half, deck, sill }) {
  return [
    box(-half, sill, half * 2, deck - sill - 36, '#16191d'),
    box(-half, sill + 4, half * 2, 6, '#454b53', 2),
    line(`M${9 - half} ${deck}v46H${half - 9}v-46`, '#b4bcc5', 5),
    box(-half - 2, deck - 38, half * 2 + 4, 44, '#ced4da'),
    repeat(4, (index) => line(`M${-half} ${deck - 36 + index * 9}H${half}`, '#939ca6', 1.4)),
    bothSides(box(half - 4, deck - 38, 6, 44, '#69727c', 1)),
    bothSides(
      box(half - 36, deck - 53, 18, 9, TAIL_GLOW, 1.5),
      box(half - 17, deck - 53, 9, 9, '#f59e0b', 1.5),
    ),
  ];
}

export function rearView({ body, paint, registration }) {
  const frame = measure(body, body.belt[1] + 5);
  const { half, sill } = frame;
  const panels = [
    body.tub || body.boxy ? uprightLamps(frame) : slimLamps(frame, paint),
    line(`M${-half} ${sill + 28}Q0 ${sill + 32} ${half} ${sill + 28}`, paint.light, 1, 0.5),
    fill(
      `M${-half} ${sill}v9L${28 - half} ${sill + 17}H${half - 28}L${half} ${sill + 9}v-9Z`,
      TRIM,
    ),
    bothSides(
      box(half - 26, sill + 20, 17, 2.6, TAIL_LAMP, 1.3),
      oval(half - 36, sill + 7, 7, 3.6, CHROME),
      oval(half - 36, sill + 7, 5.6, 2.4, '#000'),
    ),
  ];
  const mounted = [
    body.trayFrom && trayEnd(frame),
    plate(registration, sill + (body.tub ? 20 : 46)),
  ];
  return endView(frame, body, paint, { panels: !body.trayFrom && panels, mounted });
}
