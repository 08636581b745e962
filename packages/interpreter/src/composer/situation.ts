import type { CueMatch } from '../finder/cues';
import type { DreamReading } from '../finder/finder';
import type { Word } from '../words/word-reader';
import type { DreamFeeling } from './feeling';
import type { Phrasebook } from './phrasebook';

export type SituationCue = keyof Phrasebook['situations'];

/**
 * `mourning`: someone who has died is in the dream. `farewell`: someone dear dies in it, and `peril`: comes to harm.
 * `expecting`: she is pregnant, and the dream is dark. `violation`: she is assaulted in it.
 */
export type Situation = keyof Phrasebook['comfort'];

/** How many words may lie between a person and what is said of her. */
const REACH = 5;
const SUBJECT_REACH = 12;

/** The indexes of the words that end a cue. */
type Places = (key: SituationCue) => number[];

/** What calls for comfort, and the word for the person whom it is about. */
export interface Concern {
  situation: Situation;
  person?: Word;
}

/** What in a dream calls for comfort, whatever its symbols are. */
export function concernOf(
  cues: CueMatch<string>[],
  { words, symbols }: DreamReading,
  { name, tone }: DreamFeeling,
  isNightmare: boolean,
): Concern | undefined {
  const places: Places = (key) =>
    cues.filter((cue) => cue.key === key && !cue.negated).map((cue) => cue.words.at(-1) as number);
  const loved = new Set(places('loved'));
  const introduced = symbols.flatMap(({ introduction }) => introduction?.words ?? []);
  // "gel kızım dedi" shows no daughter.
  const isShown = (at: number): boolean =>
    !!words[at]?.isDreamt && words[at + 1]?.parses[0]?.lemma !== 'demek';
  const dreamt = [...loved]
    .filter((at) => isShown(at) || introduced.includes(at))
    .map((at) => words[at] as Word);
  const grief = griefOf(places, loved, dreamt, words);
  if (grief) return grief;
  if (places('violation').some((at) => words[at]?.isDreamt)) return { situation: 'violation' };
  if (tone === 'dark' && places('expecting').some((at) => !words[at]?.isDreamt))
    return { situation: 'expecting' };
  for (const at of name && tone === 'bright' ? [] : places('harm')) {
    const person = words[at]?.isDreamt ? harmedAt(at, loved, words) : undefined;
    if (person) return { situation: 'peril', person };
  }
  return isNightmare || places('nightmare').length > 0 ? { situation: 'nightmare' } : undefined;
}

function harmedAt(at: number, loved: Set<number>, words: Word[]): Word | undefined {
  const { parses, clause } = words[at] as Word;
  const near = lovedNear(loved, words, at, -1, 3);
  const roles = parses[0]?.lemma === 'kaybetmek' ? ['accusative'] : [undefined, 'genitive'];
  if (near && roles.includes(near.parses[0]?.case) && (near.clause === clause || parses[0]?.person !== '1sg'))
    return near;
  if (parses[0]?.person !== '3sg') return undefined;
  // "Kızım balkona çıktı, koştum, aşağı düştü": a verb with no subject goes on about the last one.
  for (let index = at - 1; index >= Math.max(0, at - SUBJECT_REACH); index--) {
    const word = words[index] as Word;
    const [parse] = word.parses;
    if (!word.isDreamt) break;
    if (parse?.kind !== 'noun' || parse.case || parse.form || index === at - 1) continue;
    if (loved.has(index)) return word;
    const next = words[index + 1]?.parses[0];
    if (
      parse.possessive ||
      parse.plural ||
      (word.clause >= clause - 1 && next?.possessive !== '3sg' && next?.kind === 'verb')
    )
      break;
  }
  return undefined;
}

function griefOf(places: Places, loved: Set<number>, dreamt: Word[], words: Word[]): Concern | undefined {
  // A death that she mentions beforehand is not this dream's subject if the dream is about other people.
  const isInDream = (person: Word | undefined): boolean =>
    !person ||
    dreamt.length === 0 ||
    dreamt.some(({ parses }) => parses[0]?.lemma === person.parses[0]?.lemma);
  const personAt = (at: number): Word | undefined =>
    lovedNear(loved, words, at, 1, 2) ?? lovedNear(loved, words, at, -1, REACH);
  // "Rahmetli" needs nobody beside it, but "geçen yıl kaybettim" may be said of a ring.
  const isDeparted = (at: number): boolean =>
    (!!personAt(at) || words[at]?.parses[0]?.lemma !== 'kaybetmek') &&
    (!!words[at]?.isDreamt || isInDream(personAt(at)));
  const departed = places('departed').find(isDeparted);
  if (departed !== undefined) return { situation: 'mourning', person: personAt(departed) };

  // "Eşimi iki yıl önce kalp krizinden kaybettim", said awake.
  for (const at of places('harm')) {
    const { parses, isDreamt } = words[at] as Word;
    if (isDreamt || parses[0]?.lemma !== 'kaybetmek' || parses[0].tense !== 'past') continue;
    const person = lovedNear(loved, words, at, -1, SUBJECT_REACH);
    if (person?.parses[0]?.case === 'accusative' && isInDream(person))
      return { situation: 'mourning', person };
  }

  const ago = new Set(places('ago'));
  let grief: Concern | undefined;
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
    const isPast = !isDreamt || [1, 2, 3].some((back) => ago.has(at - back));
    if (described && !(dies && (parse?.form === 'finite' || loved.has(at - 1)))) {
      if (isInDream(described)) return { situation: 'mourning', person: described };
    } else if (dies && isPast) {
      if (isInDream(subject)) return { situation: 'mourning', person: subject };
    } else if (dies) grief = { situation: 'farewell', person: subject };
    // "Dedem üşüyordu. Kendisi 2019'da vefat etti."
    else if (isPast && !subject && parse?.tense === 'past' && dreamt.length > 0)
      return { situation: 'mourning' };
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
