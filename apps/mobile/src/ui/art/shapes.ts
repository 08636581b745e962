// SVG path data for the shapes that all artwork is made of.

const round = (value: number): number => Math.round(value * 100) / 100;

/** The point at `turn` (0 to 1, clockwise from the top) on a circle. */
export function pointOn(x: number, y: number, radius: number, turn: number): [number, number] {
  const angle = turn * 2 * Math.PI;
  return [round(x + radius * Math.sin(angle)), round(y - radius * Math.cos(angle))];
}

export function circle(x: number, y: number, r: number): string {
  return `M${round(x - r)} ${round(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
}

/** The four-pointed star. */
export function sparkle(x: number, y: number, r: number): string {
  const waist = r * 0.12;
  const wide = r * 0.78;
  return (
    `M${x} ${y - r}Q${x + waist} ${y - waist} ${x + wide} ${y}Q${x + waist} ${y + waist} ${x} ${y + r}` +
    `Q${x - waist} ${y + waist} ${x - wide} ${y}Q${x - waist} ${y - waist} ${x} ${y - r}Z`
  );
}

/** A crescent inside the circle of radius `r`, open to the upper right. */
export function crescent(x: number, y: number, r: number): string {
  const [top, side] = [pointOn(x, y, r, -0.02), pointOn(x, y, r, 0.31)];
  return `M${top}A${r} ${r} 0 1 0 ${side}A${r * 0.87} ${r * 0.87} 0 0 1 ${top}Z`;
}

/** A ring of `count` rays from radius `from`; their lengths cycle through `lengths`. */
export function rays(x: number, y: number, from: number, lengths: number[], count: number): string {
  return Array.from({ length: count }, (_, i) => {
    const to = from + (lengths[i % lengths.length] ?? 0);
    return `M${pointOn(x, y, from, i / count)}L${pointOn(x, y, to, i / count)}`;
  }).join('');
}

/** A pointed Ottoman arch that fills the box. */
export function arch(left: number, top: number, width: number, height: number): string {
  const at = (across: number, down: number): string =>
    `${round(left + across * width)} ${round(top + down * width)}`;
  return (
    `M${left} ${top + height}L${at(0, 0.56)}C${at(0, 0.2)} ${at(0.36, 0.19)} ${at(0.5, 0)}` +
    `C${at(0.64, 0.19)} ${at(1, 0.2)} ${at(1, 0.56)}V${top + height}Z`
  );
}

export function wave(left: number, y: number, length: number, height: number, count: number): string {
  return `M${left} ${y}q${length / 2} ${-height} ${length} 0${`t${length} 0`.repeat(count - 1)}`;
}
