import { Path2D } from '@napi-rs/canvas';
import type { Curve, Point } from './geometry';
import {
  curveThrough,
  distance,
  ease,
  headingAt,
  nth,
  points,
  radians,
  series,
  toward,
  TURN,
} from './geometry';

/** Every closed shape here winds clockwise, so that joined shapes fill as one. */
export type Shape = Path2D;

export const svg = (data: string): Shape => new Path2D(data);

export function join(...shapes: (Shape | Shape[])[]): Shape {
  const joined = new Path2D();
  for (const shape of shapes.flat()) joined.addPath(shape);
  return joined;
}

const pathData = (corners: readonly Point[]): string =>
  `M${corners.map(([x, y]) => `${Math.round(x * 20) / 20} ${Math.round(y * 20) / 20}`).join('L')}`;

export const polyline = (corners: readonly Point[]): Shape => svg(pathData(corners));

export function polygon(corners: readonly Point[]): Shape {
  const area = corners.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = nth(corners, (index + 1) % corners.length);
    return sum + x * nextY - nextX * y;
  }, 0);
  return svg(`${pathData(area < 0 ? corners.toReversed() : corners)}Z`);
}

/** A smooth closed outline through the knots. A knot given twice becomes a corner. */
export function blob(knots: readonly Point[]): Shape {
  const count = knots.length;
  const loop = curveThrough([...knots.slice(-1), ...knots, ...knots.slice(0, 2)]);
  const isCorner = (index: number): boolean =>
    distance(nth(knots, index), nth(knots, (index + 1) % count)) === 0;
  return polygon(
    knots.flatMap((knot, index) =>
      isCorner(index) ? [knot] : series(7, (_, step) => loop((1 + index + step / 7) / (count + 2))),
    ),
  );
}

export function ellipse([x, y]: Point, radiusX: number, radiusY: number, degrees = 0): Shape {
  const shape = new Path2D();
  shape.ellipse(x, y, radiusX, radiusY, radians(degrees), 0, TURN);
  shape.closePath();
  return shape;
}

export const circle = (centre: Point, radius: number): Shape => ellipse(centre, radius, radius);

export const rect = (x: number, y: number, width: number, height: number): Shape =>
  svg(`M${x} ${y}h${width}v${height}h${-width}Z`);

/** A pointed arch standing on `foot`. */
export function arch([x, y]: Point, width: number, height: number): Shape {
  const half = width / 2;
  const [top, spring] = [y - height, y - height + width * 0.62];
  const [low, high] = [spring - width * 0.36, top + width * 0.14];
  return svg(
    `M${x - half} ${y}V${spring}C${x - half} ${low} ${x - half * 0.4} ${high} ${x} ${top}` +
      `C${x + half * 0.4} ${high} ${x + half} ${low} ${x + half} ${spring}V${y}Z`,
  );
}

/** A stroke of changing thickness with round ends: a limb, a branch, a lock of hair. */
export function ribbon(spine: Curve | readonly Point[], radii: readonly number[], steps = 28): Shape {
  const curve = typeof spine === 'function' ? spine : curveThrough(spine);
  const edge = (t: number, turn: number): Point =>
    toward(curve(t), headingAt(curve, t) + turn, Math.max(0, ease(radii, t)));
  return polygon([
    ...series(steps, (t) => edge(t, 90)),
    ...series(5, (t) => edge(1, 60 - 120 * t)),
    ...series(steps, (t) => edge(1 - t, -90)),
    ...series(5, (t) => edge(0, -120 - 120 * t)),
  ]);
}

/** A ribbon written as "x,y,radius x,y,radius …". */
export function limb(knots: string): Shape {
  const radii = knots.split(' ').map((knot) => Number(knot.split(',')[2]));
  return ribbon(points(knots), radii, radii.length * 8);
}

/** A leaf, petal or feather that grows from `stem`. */
export function leaf(stem: Point, angle: number, length: number, width: number, bend = 0): Shape {
  const belly = toward(stem, angle, length * 0.45);
  const tip = toward(stem, angle + bend, length);
  const side = (turn: number): string => toward(belly, angle + turn, width).join(' ');
  return svg(`M${stem.join(' ')}Q${side(90)} ${tip.join(' ')}Q${side(-90)} ${stem.join(' ')}Z`);
}

/** A four-pointed star with hollow sides. */
export function sparkle([x, y]: Point, radius: number): Shape {
  const [waist, arm] = [radius * 0.1, radius * 0.78];
  return svg(
    `M${x} ${y - radius}Q${x + waist} ${y - waist} ${x + arm} ${y}Q${x + waist} ${y + waist} ${x} ${y + radius}` +
      `Q${x - waist} ${y + waist} ${x - arm} ${y}Q${x - waist} ${y - waist} ${x} ${y - radius}Z`,
  );
}

/** A crescent that opens to the upper left. */
export const crescent = ([x, y]: Point, radius: number): Shape =>
  polygon([
    ...series(48, (t) => toward([x, y], 175 - 230 * t, radius)),
    ...series(48, (t) => toward(toward([x, y], -120, radius * 0.42), -30 + 180 * t, radius * 0.906)),
  ]);

/** Lines that radiate from `centre`, every other one shorter. */
export function rays(centre: Point, count: number, inner: number, outer: number): Shape {
  return join(
    series(count, (_, index) => {
      const angle = (index * 360) / count;
      const reach = index % 2 ? (inner + outer) / 2 : outer;
      return polyline([toward(centre, angle, inner), toward(centre, angle, reach)]);
    }),
  );
}
