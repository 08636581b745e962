import { failOn, type ContentFolder, type ContentProblem } from '@ruya/content';
import { wordingFault } from '../wording';
import type { Lexicon } from './load-lexicon';

/**
 * Throws a `ContentError` for each text that predicts or gives advice.
 * It would add a fifth to the loading time, so `ruya content check` and the tests run it, and a start does not.
 */
export function checkLexiconWording(content: ContentFolder, { groups, symbols }: Lexicon): void {
  const problems: ContentProblem[] = [];
  for (const { id } of groups) {
    symbols
      .filter(({ group }) => group === id)
      .forEach((symbol, index) => {
        const check = (text: string, ...path: (string | number)[]): void => {
          const fault = wordingFault(text);
          if (fault)
            problems.push(
              content.problem(`symbols/${id}.yaml`, [index, ...path], `${path.at(-1)}: ${fault}`),
            );
        };
        for (const field of ['essence', 'tradition', 'inner', 'question'] as const)
          check(symbol[field], field);
        symbol.scenes.forEach(({ reading }, at) => check(reading, 'scenes', at, 'reading'));
      });
  }
  failOn(problems);
}
