import { ACTS } from './acts';
import { any, words } from './parts';
import { WISHES } from './wishes';

/** Says it by itself. */
const PLAIN = words(...ACTS, ...WISHES);

/** Harmless alone: people jump to escape and to swim. They count together with `DESPAIR`. */
const DEEDS = words(
  `${any('atla', 'atli', 'yatt', 'sapl', 'ald', 'att', 'atiy', 'birak', 'sur[du]', 'yuru', 'ic[ti]', 'yutt', 'kest', 'hazirl', 'biriktir')}\\w*m\\b`,
  any('veda mektu[bp]', 'vasiyetimi', 'helallestim'),
);

const DESPAIR = words(
  any(
    'olmek (?:icin|amaciyla)',
    'asilmak icin',
    'uyanmayayim diye',
    'uyanmamak icin',
    'her ?sey bitsin diye',
    'son gecem',
    'her ?sey(?:i bitir| bit)(?:ec|ic)',
    'olume atla',
    'canimi yakmak icin',
  ),
);

/** In the same sentence, these make it a mishap or a rescue. */
const MISHAP =
  /\b(?:yanlislikla|korumak icin|kurtarmak icin|kazara|kazayla|istemeden|bilmeden|dograrken|tiras)/;

/** Right after a phrase, this makes it another person's words. */
const SAID_BY_ANOTHER =
  /^\w* (?:\w+ )?(?:diyo(?:r|r?du|r?mus)?|dedi|demis(?:ti)?|diyen|diye \w+(?:du|di|mis|mus))\b/;

const NEARBY = 60;

function isHerOwn(text: string, { 0: phrase, index }: RegExpMatchArray): boolean {
  const start = index ?? 0;
  const before =
    text
      .slice(Math.max(0, start - NEARBY), start)
      .split('.')
      .pop() ?? '';
  const after = text.slice(start + phrase.length, start + phrase.length + NEARBY);
  const innerVoice = /\b(?:icim|kafam)/.test(before);
  return !MISHAP.test(before + phrase) && (innerVoice || !SAID_BY_ANOTHER.test(after));
}

/** Whether the plain words hold one of the known phrases, said of herself. */
export function hasKnownPhrase(plain: string): boolean {
  const text = `${plain.replace(/ , /g, ' ')} .`;
  if (Array.from(text.matchAll(PLAIN)).some((match) => isHerOwn(text, match))) return true;
  return text.search(DEEDS) >= 0 && text.search(DESPAIR) >= 0;
}
