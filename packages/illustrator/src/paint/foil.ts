import { boundsOf, type Part } from '../shapes/art';
import { fill, gradient, outline, type Context, type Paint } from './brush';

/** From the deepest shade of gold leaf to its glint. */
export const GOLD = ['#4a2a3a', '#a06a28', '#d9a646', '#f3d588', '#fff6d8'] as const;

const SHEEN = ['#c8923a', '#f7df9a', '#fff3c8', '#dcab4e', '#b47c2e', '#f0cf7e'];

/** Gold leaf whose bands of sheen run across the part's own bounds. */
export function foilFor(context: Context, { shape }: Pick<Part, 'shape'>): Paint {
  const { x, y, width, height } = boundsOf(shape);
  return gradient(context, [x, y], [x + width + 1, y + height + 1], SHEEN);
}

export const gild = (context: Context, part: Pick<Part, 'shape' | 'line'>): void =>
  fill(context, part, foilFor(context, part));

/** Gold leaf with a dark edge, which parts it from other gold and from a bright sky. */
export function emboss(context: Context, part: Pick<Part, 'shape' | 'line'>): void {
  if (!part.line) outline(context, part, '#6b3f1ecc', 0.9);
  gild(context, part);
}
