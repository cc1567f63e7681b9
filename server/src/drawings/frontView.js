// The car from the front.
import { bothSides, endView, measure, plate } from './endView.js';
import { CHROME, TRIM } from './paints.js';
import { box, clipped, disc, fill, group, line, repeat } from './svg.js';

export function frontView({ body, paint, registration }) {
  const frame = measure(body, body.belt[0] + 4);
  const { half, sill, deck } = frame;
  const top = body.nose - 1;
  const depth = body.nose > 85 ? 29 : 19;
  const grille = `M-44 ${top}Q0 ${top + 2} 44 ${top}L38 ${top - depth + 4}Q36 ${top - depth} 30 ${top - depth}H-30Q-36 ${top - depth} -38 ${top - depth + 4}Z`;
  const panels = [
    bothSides(
      line(
        `M0 ${top + 5}Q46 ${top + 5} ${half - 24} ${top + 9}L${half - 17} ${deck}`,
        TRIM,
        0.45,
        0.5,
      ),
      line(`M30 ${top + 7}Q36 ${deck - 5} 46 ${deck}`, paint.dark, 1, 0.3),
      group(
        `translate(${half - 3} ${top})`,
        fill(`M${45 - half} 0L-2 6Q1 -2 -4 -8Q-20 -12 ${47 - half} -9Z`, '#141a21'),
        line(`M${51 - half} -7Q-20 -9 -7 -6L-4 2`, '#eaf6ff', 1.5),
        [-14, -24].map((x) => [disc(x, -1.8, 3.4, '#7d96ad'), disc(x, -1.8, 2, '#fff')]),
      ),
      fill(
        `M${half - 30} ${sill + 9}H${half - 8}L${half - 7} ${sill + 31}L${half - 24} ${sill + 22}Z`,
        TRIM,
      ),
      disc(half - 16, sill + 16, 3, '#cfdeeb'),
    ),
    fill(grille, '#0a0c0f'),
    clipped(
      'grille',
      grille,
      repeat(6, (index) => line(`M-44 ${top - 4 - index * 4.6}H44`, '#4a515a', 1.2)),
    ),
    line(grille, CHROME, 1.2),
    fill(`M-56 ${sill + 5}L-46 ${sill + 22}H46L56 ${sill + 5}Z`, '#0a0c0f'),
    repeat(3, (index) => line(`M-46 ${sill + 9 + index * 4}H46`, '#2c3138', 0.9)),
    box(-half, sill, half * 2, body.rugged ? 8 : 3, TRIM),
    body.rugged && box(-38, sill, 76, 6, '#aab2bb', 2),
  ];
  return endView(frame, body, paint, {
    facing: true,
    panels,
    mounted: plate(registration, sill + 21),
  });
}
