import { houseOf, inTurn, PLANET_NAMES, SIGNS, ZODIAC, type Planet, type Sign } from '@ruya/core';
import { fill } from '@ruya/interpreter';
import type { Almanac, House } from './almanac';

/** The almanac, as read for one sign. */
export class Viewpoint {
  constructor(
    readonly almanac: Almanac,
    readonly sign: Sign,
  ) {}

  house(place: Sign): House {
    return inTurn(this.almanac.houses, houseOf(place, this.sign) - 1);
  }

  /** Each sign starts elsewhere in a pool, so that neighbours don't read each other's text two days apart. */
  pick<T>(pool: readonly T[], turn: number): T {
    return inTurn(pool, turn + SIGNS.indexOf(this.sign));
  }

  /** Fills a sentence about something that happens in `sign`. */
  say(sentence: string, { sign, planet }: { sign: Sign; planet?: Planet }): string {
    return fill(sentence, {
      sign: ZODIAC[sign].name,
      temper: this.almanac.sky.tempers[sign],
      area: this.house(sign).area,
      planet: planet ? PLANET_NAMES[planet] : '',
    }).replaceAll("'", '’');
  }
}
