import { type Sign, signsIn } from './find-signs';
import { type Word, wordsOf } from './words';

/** How many words on each side are read: as a topic's phrase, as its surroundings, and for signs. */
const [PHRASE, REACH, PASSAGE] = [3, 7, 25];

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

const within = (words: Word[], at: number, reach: number): Word[] =>
  words.slice(Math.max(0, at - reach), at + reach + 1);

/** The words of the same sentence, in no order. */
const stems = (words: Word[], at: number): string[] =>
  within(words, at, 2 * REACH)
    .filter(({ sentence }) => sentence === words[at]?.sentence)
    .flatMap(({ text, idea, person }) => [`'${text.slice(0, 5)}`, `^${idea}:${person}`]);

/** Which signs stand in the passage, and how many of each family. */
function signClues(signs: Sign[], mark: string): string[] {
  const count = (family: Sign['family']): string[] =>
    [...new Set(signs.filter((sign) => sign.family === family).map(({ name }) => name))]
      .slice(0, 3)
      .flatMap((name, index) => [mark + name, `${mark}${family}${index + 1}`]);
  return [...count('alarm'), ...count('warning'), ...count('mood'), ...count('reason')];
}

function topicClues(topic: Word, words: Word[], signs: Sign[]): string[] {
  const around = within(words, topic.at, REACH);
  const { idea, ending, person, text } = topic;
  return [
    ...[idea, `${idea}:${ending}`, `${idea}:${person}`, `=${text.slice(0, 7)}`],
    ...around.flatMap((other) => (other === topic ? [] : cluesFrom(topic, other, other.at - topic.at))),
    ...signClues(signs, '~'),
  ];
}

function warningClues({ family, name, at }: Sign, words: Word[], signs: Sign[]): string[] {
  const others = signs.filter((other) => other.name !== name);
  return [
    ...[`#${family}`, `#${name}`, `#${name}=${words[at]?.text.slice(0, 5)}`],
    ...others.map((other) => `#${name}&${other.name}`),
    ...signClues(others, '&'),
    ...others.map((other) => `#${family}&${other.family}`),
    ...within(words, at, REACH).flatMap(({ idea, ending }) => [
      `#+${idea}`,
      `#*${ending}`,
      `#${name}+${idea}`,
    ]),
  ];
}

/** For each word that touches a topic, such as dying, and for each warning sign: the named clues around it. */
export function cluesIn(own: string): string[][] {
  const words = wordsOf(own);
  const signs = signsIn(words);
  const signsNear = (at: number): Sign[] => signs.filter((sign) => Math.abs(sign.at - at) <= PASSAGE);
  const topics = words.filter((word) => word.isTopic && canBeHerOwn(word, within(words, word.at, REACH)));
  const warnings = signs.filter(({ family }) => family === 'alarm' || family === 'warning');
  return [
    ...topics.map((topic) => [...topicClues(topic, words, signsNear(topic.at)), ...stems(words, topic.at)]),
    ...warnings.map((sign) => [...warningClues(sign, words, signsNear(sign.at)), ...stems(words, sign.at)]),
  ].map((clues) => [...new Set(clues)]);
}
