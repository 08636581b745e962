import type { CueMatch } from '../finder/cues';
import type { Tone } from '../lexicon/symbol';
import type { Word } from '../words/word-reader';
import type { Phrasebook } from './phrasebook';

export type SituationCue = keyof Phrasebook['situations'];

/**
 * `mourning`: someone who has died is in the dream. `farewell`: someone dear dies in it, and `peril`: comes to harm.
 * `expecting`: she is pregnant, and the dream is dark. `violation`: she is assaulted in it.
 */
export type Situation = keyof Phrasebook['comfort'];

/** How many words may lie between a person and what is said of her. */
const REACH = 5;

/** The indexes of the words that end a cue. */
type Places = (key: SituationCue) => number[];

/** What in a dream calls for comfort, whatever its symbols are. */
export function situationOf(
  cues: CueMatch<string>[],
  words: Word[],
  tone: Tone,
  isNightmare: boolean,
): Situation | undefined {
  const places: Places = (key) =>
    cues.filter((cue) => cue.key === key && !cue.negated).map((cue) => cue.words.at(-1) as number);
  const loved = new Set(places('loved'));
  const grief = griefOf(places, loved, words);
  if (grief) return grief;
  if (places('violation').some((at) => words[at]?.isDreamt)) return 'violation';
  if (tone === 'dark' && places('expecting').some((at) => !words[at]?.isDreamt)) return 'expecting';
  const isHarmed = (at: number): boolean => {
    const person = words[at]?.isDreamt ? lovedNear(loved, words, at, -1, 3)?.parses[0] : undefined;
    const roles = words[at]?.parses[0]?.lemma === 'kaybetmek' ? ['accusative'] : [undefined, 'genitive'];
    return !!person && roles.includes(person.case);
  };
  if (tone !== 'bright' && places('harm').some(isHarmed)) return 'peril';
  return isNightmare || places('nightmare').length > 0 ? 'nightmare' : undefined;
}

function griefOf(places: Places, loved: Set<number>, words: Word[]): Situation | undefined {
  const dreamt = new Set([...loved].flatMap((at) => (words[at]?.isDreamt ? words[at].parses[0]?.lemma : [])));
  // A death that she mentions beforehand is not this dream's subject if the dream is about other people.
  const isInDream = (person: Word | undefined): boolean =>
    !person || dreamt.size === 0 || dreamt.has(person.parses[0]?.lemma);
  const personAt = (at: number): Word | undefined =>
    lovedNear(loved, words, at, 1, 2) ?? lovedNear(loved, words, at, -1, REACH);
  // "Rahmetli" needs nobody beside it, but "geçen yıl kaybettim" may be said of a ring.
  const isDeparted = (at: number): boolean =>
    (!!personAt(at) || words[at]?.parses[0]?.lemma !== 'kaybetmek') &&
    (!!words[at]?.isDreamt || isInDream(personAt(at)));
  if (places('departed').some(isDeparted)) return 'mourning';

  const ago = new Set(places('ago'));
  let grief: Situation | undefined;
  for (const at of places('dying')) {
    const { parses, isDreamt } = words[at] as Word;
    const [parse] = parses;
    if (parse?.person?.startsWith('1')) continue;
    // "ölen dedem", "ölmüş annem": the dying describes the person who follows.
    const describes =
      !parse?.case && (parse?.tense ?? 'reported') === 'reported' && !words[at + 1]?.afterPause;
    const described = describes ? lovedNear(loved, words, at, 1, 2) : undefined;
    const subject = lovedNear(loved, words, at, -1, REACH);
    const dies =
      subject && (parse?.form !== 'finite' || [undefined, 'genitive'].includes(subject.parses[0]?.case));
    const hasDied = dies && (!isDreamt || [1, 2, 3].some((back) => ago.has(at - back)));
    if (described && !(dies && (parse?.form === 'finite' || loved.has(at - 1)))) {
      if (isInDream(described)) return 'mourning';
    } else if (hasDied) {
      if (isInDream(subject)) return 'mourning';
    } else if (dies) grief = 'farewell';
  }
  return grief;
}

function lovedNear(
  loved: Set<number>,
  words: Word[],
  at: number,
  direction: 1 | -1,
  reach: number,
): Word | undefined {
  for (let step = 1; step <= reach; step++) {
    const index = at + step * direction;
    if (words[index]?.sentence !== words[at]?.sentence) break;
    if (loved.has(index)) return words[index];
  }
  return undefined;
}
