import type { ContentFolder } from '@ruya/content';
import { ELEMENTS, MODALITIES, SIGNS, ZODIAC, type Compatibility, type Sign } from '@ruya/core';
import { loadCompatibilityContent, type LoveTexts, type Notes } from './content';
import { aspectOf, pairKey, RULER_OF, RULERS, scoreOf } from './pairing';

export type CompatibilityRows = Record<Sign, Record<Sign, Compatibility>>;

type Name = keyof Notes['names'];
type Factor = Compatibility['factors']['element'] & { note: string };

function rowOf(notes: Notes, love: LoveTexts, signA: Sign, signB: Sign): Compatibility {
  const { names } = notes;
  function factor(pairs: Notes['elements'], all: readonly Name[], of: (sign: Sign) => Name): Factor {
    const [a, b] = [of(signA), of(signB)];
    // The content's schema demands every pair.
    return { title: `${names[a]} ve ${names[b]}`, ...pairs[pairKey(all, a, b)] } as Factor;
  }
  const aspect = aspectOf(signA, signB);
  const factors = {
    element: factor(notes.elements, ELEMENTS, (sign) => ZODIAC[sign].element),
    planet: factor(notes.planets, RULERS, (sign) => RULER_OF[sign]),
    modality: factor(notes.modalities, MODALITIES, (sign) => ZODIAC[sign].modality),
    aspect: { title: names[aspect], ...notes.aspects[aspect] },
  };
  return {
    signA,
    signB,
    score: scoreOf(factors),
    elementNote: factors.element.note,
    planetNote: factors.planet.note,
    modalityNote: factors.modality.note,
    aspectNote: factors.aspect.note,
    loveText: love[signA][signB].text,
    headline: love[signA][signB].headline,
    factors,
  };
}

const bySign = <T>(value: (sign: Sign) => T): Record<Sign, T> =>
  Object.fromEntries(SIGNS.map((sign) => [sign, value(sign)])) as Record<Sign, T>;

/** All 144, made once from the seed files. */
export function prepareCompatibility(content: ContentFolder): CompatibilityRows {
  const { notes, love } = loadCompatibilityContent(content);
  return bySign((a) => bySign((b) => Object.freeze(rowOf(notes, love, a, b))));
}
