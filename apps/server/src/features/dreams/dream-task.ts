import { ZODIAC, type Interpretation, type Sign } from '@ruya/core';
import type { TextTask } from '../../services/text-model';

const SECTIONS = {
  summary: { about: 'Rüyayı kendi ayrıntılarıyla, tek cümlede anlat.', words: 20 },
  psychMessage: { about: 'Bu ayrıntılar birlikte ona ne söylüyor olabilir? İki cümle.', words: 35 },
  affirmation: { about: '"Ben" diliyle, bu rüyaya özgü tek bir olumlama cümlesi.', words: 10 },
};

export function dreamTask(
  text: string,
  sign: Sign,
  composed: Interpretation,
): TextTask<Interpretation, keyof typeof SECTIONS> {
  return {
    compose: () => composed,
    instructions: 'Okurun rüyasını, verilen sembollere ve burcuna dayanarak yorumla.',
    sections: SECTIONS,
    facts: { burç: ZODIAC[sign].name, semboller: composed.symbols, rüya: text },
    accept: (passages) => ({ ...composed, ...passages }),
  };
}
