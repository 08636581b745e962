import type { Color } from '../shapes/art';
import { clamp, lerp, nth } from '../shapes/geometry';

export type Rgb = readonly [red: number, green: number, blue: number];

export function rgbOf(color: Color): Rgb {
  const value = parseInt(color.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

const hexByte = (value: number): string =>
  Math.round(clamp(value, 0, 255))
    .toString(16)
    .padStart(2, '0');

function combine(a: Color, b: Color, channel: (a: number, b: number) => number): Color {
  const other = rgbOf(b);
  return `#${rgbOf(a)
    .map((value, index) => hexByte(channel(value, nth(other, index))))
    .join('')}`;
}

export const mix = (from: Color, to: Color, t: number): Color => combine(from, to, (a, b) => lerp(a, b, t));

/** A colour as it looks under a coloured light. */
export const litBy = (color: Color, lamp: Color): Color => combine(color, lamp, (a, b) => (a * b) / 255);

export const faded = (color: Color, alpha: number): string => color + hexByte(alpha * 255);

export function lightness(color: Color): number {
  const [red, green, blue] = rgbOf(color);
  return (red * 0.3 + green * 0.59 + blue * 0.11) / 255;
}

/** The colour at t (0 to 1) along evenly spaced stops. */
export function ramp(stops: readonly Color[], t: number): Color {
  const position = clamp(t) * (stops.length - 1);
  const index = Math.floor(position);
  return mix(nth(stops, index), nth(stops, index + 1), position - index);
}

/** The same hue, as bright as it can be. */
export function brightest(color: Color): Color {
  const peak = Math.max(1, ...rgbOf(color));
  return combine(color, color, (channel) => (channel * 255) / peak);
}

/** From 0 to 1: how far green leads the other two channels. */
export function greenness(color: Color): number {
  const [red, green, blue] = rgbOf(color);
  return clamp((green - (red + blue) / 2) / 36) * (green >= red ? 1 : 0);
}
