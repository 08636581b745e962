import { existsSync } from 'node:fs';
import { checkTyping, ContentFolder, gather } from '@ruya/content';
import { loadPictureContent } from '@ruya/illustrator';
import { checkLexiconWording, loadInterpreter } from '@ruya/interpreter';
import { loadCardContent } from '../features/readings/card-content';
import { loadCompatibilityContent } from '../features/compatibility/content';
import { loadAlmanac } from '../features/horoscopes/composer/almanac';
import { loadCatalogue } from '../features/tests/catalogue';
import { loadMoodContent } from '../features/moods/mood-content';
import { OperatorError } from '../operator-error';

/** Everything that reads the seed files. Each throws a `ContentError` for what is wrong. */
const READERS: ((content: ContentFolder) => unknown)[] = [
  checkTyping,
  (content) => checkLexiconWording(content, loadInterpreter(content).lexicon),
  loadCardContent,
  loadCatalogue,
  loadAlmanac,
  loadCompatibilityContent,
  loadMoodContent,
  loadPictureContent,
];

export function checkContent(folder: string | undefined): void {
  const content = new ContentFolder(folder);
  if (!existsSync(content.dir)) throw new OperatorError(`There is no folder ${content.dir}.`);
  gather(READERS.map((read) => () => read(content)));
  console.log(`The content in ${content.dir} is in order.`);
}
