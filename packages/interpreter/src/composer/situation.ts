import type { CueMatch } from '../finder/cues';
import type { Word } from '../words/word-reader';
import type { Phrasebook } from './phrasebook';

export type SituationCue = keyof Phrasebook['situations'];

/** `mourning`: someone who has died is in the dream. `farewell`: someone dear dies in it. */
export type Situation = 'mourning' | 'farewell' | 'nightmare';

/** How many words may lie between a person and what is said of her. */
const REACH = 5;

/** What in a dream calls for comfort, whatever its symbols are. */
export function situationOf(cues: CueMatch<string>[], words: Word[]): Situation | undefined {
  const places = (key: SituationCue): number[] =>
    cues.filter((cue) => cue.key === key && !cue.negated).map((cue) => cue.words.at(-1) as number);
  if (places('departed').length > 0) return 'mourning';

  const loved = new Set(places('loved'));
  const lovedNear = (at: number, direction: 1 | -1, reach: number): Word | undefined => {
    for (let step = 1; step <= reach; step++) {
      const index = at + step * direction;
      if (words[index]?.sentence !== words[at]?.sentence) break;
      if (loved.has(index)) return words[index];
    }
    return undefined;
  };
  let situation: Situation | undefined = places('nightmare').length > 0 ? 'nightmare' : undefined;
  const ago = new Set(places('ago'));
  const dreamStart = words.findIndex(({ parses }) => parses[0]?.lemma === 'rüya');
  for (const at of places('dying')) {
    const parse = words[at]?.parses[0];
    if (parse?.person?.startsWith('1')) continue;
    // "ölen dedem", "ölmüş annem": the dying describes the person who follows.
    const describes =
      !parse?.case && (parse?.tense ?? 'reported') === 'reported' && !words[at + 1]?.afterPause;
    const subject = lovedNear(at, -1, REACH);
    const dies =
      subject && (parse?.form !== 'finite' || [undefined, 'genitive'].includes(subject.parses[0]?.case));
    if (describes && lovedNear(at, 1, 2) && !(dies && (parse?.form === 'finite' || loved.has(at - 1))))
      return 'mourning';
    const isPast = at < dreamStart && words[dreamStart]?.parses[0]?.case === 'locative';
    if (dies && (isPast || [1, 2, 3].some((back) => ago.has(at - back)))) return 'mourning';
    if (dies) situation = 'farewell';
  }
  return situation;
}
