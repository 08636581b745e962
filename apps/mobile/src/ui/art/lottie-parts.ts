// Just enough of the Lottie format to write the app's animations as code.
import type { AnimationObject } from 'lottie-react-native';

const FRAMES_PER_SECOND = 30;

type Value = number | number[];
type Property = { a: 0 | 1; k: unknown };
type Shape = Record<string, unknown>;

const fixed = (k: Value): Property => ({ a: 0, k });
const property = (value: Value | Property): Property =>
  typeof value === 'object' && 'k' in value ? value : fixed(value);
const rgb = (hex: string): Property =>
  fixed([...[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255), 1]);

/** Passes through `values` at even steps over `seconds`. */
export function through(values: Value[], seconds: number, easing: 'linear' | 'soft' = 'soft'): Property {
  const pull = easing === 'soft' ? 0.45 : 0;
  const step = (seconds * FRAMES_PER_SECOND) / (values.length - 1);
  const ease = { o: { x: pull, y: 0 }, i: { x: 1 - pull, y: 1 } };
  return { a: 1, k: values.map((value, i) => ({ t: i * step, s: [value].flat(), ...ease })) };
}

export const disc = (radius: number): Shape => ({
  ty: 'el',
  p: fixed([0, 0]),
  s: fixed([2 * radius, 2 * radius]),
});

export const bar = (at: number[], size: number[]): Shape => ({
  ty: 'rc',
  p: fixed(at),
  s: fixed(size),
  r: fixed(0),
});

export const star = (at: number[], radius: number): Shape => ({
  ...{ ty: 'sr', sy: 1, pt: fixed(4), p: fixed(at), r: fixed(0) },
  ...{ or: fixed(radius), ir: fixed(radius / 4), os: fixed(0), is: fixed(0) },
});

export const fill = (color: string): Shape => ({ ty: 'fl', c: rgb(color), o: fixed(100) });

export const stroke = (color: string, width: number): Shape => ({
  ty: 'st',
  c: rgb(color),
  o: fixed(100),
  w: fixed(width),
  lc: 2,
  lj: 2,
});

interface Motion {
  position?: Value | Property;
  rotation?: Value | Property;
  opacity?: Value | Property;
  scale?: Value | Property;
}

function transform({ position = [0, 0], rotation = 0, opacity = 100, scale = [100, 100] }: Motion): Shape {
  return {
    a: fixed([0, 0]),
    p: property(position),
    r: property(rotation),
    o: property(opacity),
    s: property(scale),
  };
}

/** Shapes, then their paint, moved as one. */
export function group(items: Shape[], motion: Motion = {}): Shape {
  return { ty: 'gr', it: [...items, { ty: 'tr', ...transform(motion) }] };
}

/** A square animation with its origin in the middle. Later groups lie on top. */
export function animation(size: number, seconds: number, groups: Shape[]): AnimationObject {
  const span = { ip: 0, op: seconds * FRAMES_PER_SECOND };
  const layer = {
    ty: 4,
    ind: 1,
    st: 0,
    ...span,
    ks: transform({ position: [size / 2, size / 2] }),
    shapes: [...groups].reverse(),
  };
  return {
    v: '5.7.0',
    nm: '',
    ddd: 0,
    fr: FRAMES_PER_SECOND,
    ...span,
    w: size,
    h: size,
    assets: [],
    layers: [layer],
  };
}
