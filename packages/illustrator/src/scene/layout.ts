import type { Random } from '@ruya/core';
import type { Element } from '../elements/element';
import { OPENING, type Setting } from '../settings/setting';
import type { Box } from '../shapes/art';
import { distance, lerp, series, type Point } from '../shapes/geometry';
import { centreOf, contains, overlaps } from './boxes';
import type { Composition } from './composition';
import { CAPTION_AREA, SAFE_AREA, WIDTH } from './scene';

interface Wish {
  size: readonly [width: number, height: number];
  /** The heights between which its lower edge may lie. */
  feet: readonly [from: number, to: number];
  /** The best place for its middle. */
  ideal: Point;
  /** Keeps in proportion to the figure, and shrinks with distance. */
  grounded?: boolean;
  /** Out of doors, so an enclosed setting shows it only through its opening. */
  outside?: boolean;
  /** Stays off the sun or moon. */
  airy?: boolean;
  /** The least share of its size at which it is still worth drawing. */
  least?: number;
  /** How many pixels it would stray from its ideal to keep its whole size. */
  shrinkCost?: number;
}

const GAP = 12;
const FLOOR = SAFE_AREA.y + SAFE_AREA.height;
const CEILING = CAPTION_AREA.y + CAPTION_AREA.height + GAP;

/** Hands out places in the safe area, none of which touches another. */
export class Layout {
  readonly #taken: Box[];

  constructor(
    private readonly view: Composition,
    private readonly setting: Setting,
    figure: Box[],
    private readonly random: Random,
  ) {
    this.#taken = [CAPTION_AREA, ...figure];
  }

  element({ habitat, size, surface }: Element): Box | undefined {
    const { horizon, shore } = this.view;
    const { middle, enclosed } = this.setting;
    if (surface && middle === 'deep') return undefined;
    const aloft: Wish = {
      size,
      feet: [CEILING, middle === 'air' ? shore : horizon - 40],
      ideal: [820, horizon - 330],
      outside: true,
      airy: true,
    };
    const farthest = middle === 'water' ? shore + 30 : horizon + (enclosed ? 220 : 130);
    const standing: Wish = {
      size,
      feet: [farthest, FLOOR - 16],
      ideal: [this.view.at[0] > WIDTH / 2 ? 200 : 830, FLOOR - 60 - size[1] / 2],
      grounded: true,
      shrinkCost: 1700,
      least: middle === 'water' ? 0.5 : 0.68,
    };
    if (habitat === 'sky') return this.#place(aloft);

    if (habitat === 'far' && middle === 'air')
      return this.#place({ size, feet: [horizon, FLOOR - 60], ideal: [810, horizon + 60] });
    if (habitat === 'far')
      return this.#place({
        size,
        feet: [horizon + 24, horizon + (enclosed ? 64 : 130)],
        ideal: [810, horizon - 130],
        outside: true,
        least: 0.5,
      });
    if (habitat === 'ground') return this.#place(standing);
    if (middle === 'water')
      return this.#place({ size, feet: [horizon + 70, shore - 60], ideal: [800, horizon + 60], least: 0.45 });
    if (middle !== 'land')
      return this.#place({ size, feet: [CEILING, FLOOR - 30], ideal: [700, horizon + 150] });
    return this.#place(habitat === 'swims' ? { ...aloft, outside: false } : standing);
  }

  emblem(rank: number): Box | undefined {
    const side = rank === 0 ? 310 : 220;
    const lowest = ['air', 'deep'].includes(this.setting.middle) ? FLOOR - 30 : this.view.horizon + 40;
    const wish: Wish = {
      size: [side, side],
      feet: [CEILING, lowest],
      ideal: [850, 760],
      airy: true,
      least: 0.6,
    };
    return (
      this.#place({ ...wish, outside: true }) ??
      this.#place(rank === 0 ? { ...wish, feet: [CEILING, FLOOR - 30] } : wish)
    );
  }

  constellation(): Box {
    const box = this.#place({
      size: [250, 190],
      feet: [CEILING, 700],
      ideal: [170, 540],
      airy: true,
      least: 0.4,
      shrinkCost: 1900,
    });
    if (!box) throw new RangeError('The figure leaves no sky for the constellation');
    return box;
  }

  #place(wish: Wish): Box | undefined {
    const shrinks = series(5, (t) => lerp(1, wish.least ?? 0.5, t));
    const spots = shrinks.flatMap((shrink) =>
      this.#spots(wish, shrink).map((box) => ({
        box,
        cost:
          distance(centreOf(box), wish.ideal) + (1 - shrink) * (wish.shrinkCost ?? 1100) + this.random() * 40,
      })),
    );
    const best = spots.sort((a, b) => a.cost - b.cost).find(({ box }) => this.#isFree(box, wish))?.box;
    if (best) this.#taken.push(best);
    return best;
  }

  #spots({ size, feet, grounded }: Wish, shrink: number): Box[] {
    const { horizon } = this.view;
    return series(Math.ceil((feet[1] - feet[0]) / 36) + 1, (t) =>
      Math.round(lerp(feet[0], feet[1], t)),
    ).flatMap((foot) => {
      const nearness = lerp(0.22, 1, (foot - horizon) / (FLOOR - horizon));
      const scale = shrink * (grounded ? nearness * Math.min(1.12, this.view.scale + 0.1) : 1);
      const [width, height] = [Math.round(size[0] * scale), Math.round(size[1] * scale)];
      return series(24, (t) => ({
        x: Math.round(SAFE_AREA.x + 16 + t * (SAFE_AREA.width - width - 32)),
        y: foot - height,
        width,
        height,
      }));
    });
  }

  #isFree(box: Box, { outside, airy }: Wish): boolean {
    const { at, radius } = this.view.orb;
    const opening = { x: OPENING.left, y: OPENING.top, width: OPENING.right - OPENING.left, height: FLOOR };
    if (box.y < CEILING || !contains(SAFE_AREA, box)) return false;
    if (outside && this.setting.enclosed && !contains(opening, box)) return false;
    if (airy && distance(centreOf(box), at) < radius + Math.min(box.width, box.height) / 2) return false;
    return !this.#taken.some((other) => overlaps(box, other, GAP));
  }
}
