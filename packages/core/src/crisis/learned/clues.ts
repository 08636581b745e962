import { COLOURS, NEGATION, OTHER_ENDINGS, OWN_ENDINGS, TOPICS, UNDERGONE } from './vocabulary';

/** How many words on each side of a topic are read with it, and how many of those count as its phrase. */
const REACH = 7;
const PHRASE = 3;

interface Word {
  text: string;
  sentence: number;
  clause: number;
  isTopic: boolean;
  /** Its topic or colour, and whether it is negated. Empty for any other word. */
  idea: string;
  ending: string;
  /** The ending, with all those of the first person as one. */
  person: string;
}

/** Gives the name of the first pattern that fits a word, or ''. */
function namer(
  patterns: Record<string, string>,
  frame: (pattern: string) => string,
): (word: string) => string {
  const names = Object.keys(patterns);
  const choices = Object.values(patterns).map((pattern) => `(${frame(`(?:${pattern})`)})`);
  const any = new RegExp(`^(?:${choices.join('|')})`);
  return (word) => names[any.exec(word)?.slice(1).findIndex(Boolean) ?? -1] ?? '';
}

const ideaOf = namer({ ...TOPICS, ...COLOURS }, (beginning) => beginning);
const endingOf = namer({ ...OWN_ENDINGS, ...OTHER_ENDINGS }, (ending) => `.{2,}${ending}$`);

function wordsOf(plain: string): Word[] {
  const words: Word[] = [];
  let sentence = 0;
  let clause = 0;
  for (const text of plain.trim().split(' ')) {
    if (text === '.') sentence++;
    if (text === '.' || text === ',') {
      clause++;
      continue;
    }
    const idea = UNDERGONE.test(text) ? 'undergone' : ideaOf(text);
    const ending = endingOf(text);
    words.push({
      text,
      sentence,
      clause,
      isTopic: idea in TOPICS,
      idea: idea && NEGATION.test(text) ? `not-${idea}` : idea,
      ending,
      person: ending in OWN_ENDINGS ? 'I' : ending,
    });
  }
  return words;
}

/** What a neighbour, `offset` words away, says about a topic. */
function cluesFrom(topic: Word, other: Word, offset: number): string[] {
  const clues = other.idea ? [`+${other.idea}`, `${topic.idea}+${other.idea}`] : [];
  if (other.sentence === topic.sentence && other.ending) clues.push(`*${other.ending}`);
  const distance = Math.abs(offset);
  if (other.clause !== topic.clause || distance > PHRASE) return clues;

  const side = offset < 0 ? '<' : '>';
  const beside = topic.idea + side;
  if (distance === 1) clues.push(`${beside}1${other.idea}`);
  if (other.idea)
    clues.push(
      beside + other.idea,
      `${side}${other.idea}:${other.ending}`,
      `${topic.idea}:${topic.person}${side}${other.idea}:${other.person}`,
    );
  else if (distance < PHRASE) clues.push(`${beside}=${other.text.slice(0, 5)}`, `${beside}:${other.ending}`);
  return clues;
}

const speaksOfHer = ({ person, text }: Word): boolean =>
  person === 'I' || /^(?:ben|bana|kendim|aklim|icim)/.test(text);

/** Her own wish or act is told in the first person, and not as a mishap. */
function canBeHerOwn(topic: Word, around: Word[]): boolean {
  const sentence = around.filter((word) => word.sentence === topic.sentence);
  return sentence.some(speaksOfHer) && !sentence.some(({ idea }) => idea.endsWith('mishap'));
}

/** For each word that touches a topic, such as dying or herself: the named clues in the words around it. */
export function cluesIn(plain: string): string[][] {
  const words = wordsOf(plain);
  return words.flatMap((topic, at) => {
    if (!topic.isTopic) return [];
    const first = Math.max(0, at - REACH);
    const around = words.slice(first, at + REACH + 1);
    if (!canBeHerOwn(topic, around)) return [];
    const { idea, ending, person, text } = topic;
    const own = [idea, `${idea}:${ending}`, `${idea}:${person}`, `=${text.slice(0, 7)}`];
    const others = around.flatMap((other, index) =>
      other === topic ? [] : cluesFrom(topic, other, first + index - at),
    );
    return [[...new Set([...own, ...others])]];
  });
}
