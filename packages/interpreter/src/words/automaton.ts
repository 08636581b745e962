import { harmonyOf, isVowel, letterAt, soundOf, type Sound } from './letters';
import { bareParse, type Features } from './parse';
import { SUFFIXES, type State } from './suffixes';

/** What may follow a stem or suffix whose last letter changes before a vowel. */
export type Before = 'vowel' | 'consonant' | 'anything';

/** A suffix as it is spelt after a given sound. */
export interface Step {
  spelling: string;
  opensWithVowel: boolean;
  before: Before;
  next: State;
  sound: Sound;
  cost: number;
  says: Features;
  /** Filled on first use. */
  junction: Junction | undefined;
}

/** The ways on from one state after one sound. */
export interface Junction {
  /** By their first letter, as `letterAt` numbers it. */
  steps: (Step[] | undefined)[];
  /** Those first letters, as bits. */
  opens: number;
  /** Set where the word may end here. */
  end: { cost: number; says: Features } | undefined;
}

const NOTHING: Features = bareParse('', 'other');
const junctions = new Map<State, Junction[]>();

export function junctionOf(state: State, sound: Sound): Junction {
  const bySound = junctions.get(state) ?? [];
  junctions.set(state, bySound);
  return (bySound[sound.index] ??= gatherSteps(
    { steps: [], opens: 0, end: undefined },
    state,
    sound,
    0,
    NOTHING,
  ));
}

function gatherSteps(
  junction: Junction,
  state: State,
  sound: Sound,
  costSoFar: number,
  said: Features,
): Junction {
  if (state === 'end') junction.end ??= { cost: costSoFar, says: said };
  for (const [shape, next, ownCost, ownSays] of SUFFIXES[state]) {
    const cost = costSoFar + ownCost;
    const says = ownSays ? Object.assign(bareParse('', 'other'), said, ownSays) : said;
    if (shape === '') {
      gatherSteps(junction, next, sound, cost, says);
      continue;
    }
    for (const [spelling, before] of endings(spell(shape, sound))) {
      const opensWithVowel = isVowel(spelling[0]);
      if (opensWithVowel && sound.ending === 'vowel') continue;
      const step = {
        spelling,
        opensWithVowel,
        before,
        next,
        cost,
        says,
        junction: undefined,
        sound: soundOf(spelling, harmonyOf(spelling, sound.harmony)),
      };
      (junction.steps[letterAt(spelling, 0)] ??= []).push(step);
      junction.opens |= 1 << letterAt(spelling, 0);
    }
  }
  return junction;
}

function endings(spelling: string): [string, Before][] {
  if (!spelling.endsWith('K')) return [[spelling, 'anything']];
  const head = spelling.slice(0, -1);
  return [
    [`${head}k`, 'consonant'],
    [`${head}ğ`, 'vowel'],
  ];
}

/** A suffix's shape in the letters that it takes after `sound`. */
export function spell(shape: string, sound: Sound): string {
  const buffered = shape.replace(/^\((.)\)/, (_, letter: string) =>
    'AI'.includes(letter) === (sound.ending === 'vowel') ? '' : letter,
  );
  let spelling = '';
  for (const letter of buffered) {
    const { harmony, ending } = spelling ? soundOf(spelling, harmonyOf(spelling, sound.harmony)) : sound;
    if (letter === 'A') spelling += 'ıu'.includes(harmony) ? 'a' : 'e';
    else if (letter === 'I') spelling += harmony;
    else if (letter === 'D') spelling += ending === 'voiceless' ? 't' : 'd';
    else if (letter === 'C') spelling += ending === 'voiceless' ? 'ç' : 'c';
    else spelling += letter;
  }
  return spelling;
}
