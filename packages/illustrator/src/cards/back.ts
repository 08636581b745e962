import { gold, moved, placed, type Art } from '../shapes/art';
import { series } from '../shapes/geometry';
import { rect } from '../shapes/paths';
import { halo, moon, stars, vine } from './scenery';
import { FACE, mirrored, put } from './stage';

/** The same either way up. */
export function backArt(): Art {
  const squares = series(2, (t) => moved(rect(-104, -104, 208, 208), { turn: t * 45 }));
  const half = [
    ...moon([0, -356], 40),
    ...mirrored([...vine('40,-292 150,-320 214,-420', 6), ...stars('206,-236', 15)]),
  ];
  return put(
    [
      ...halo([0, 0], 160, 76),
      gold(squares, { line: 4 }),
      ...stars('0,0', 88),
      ...half,
      ...placed(half, { turn: 180 }),
    ],
    [0, FACE.height / 2],
  );
}
