import { fold } from '@ruya/core';

export type Language = 'turkish' | 'foreign' | 'not_words';

const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

const TURKISH_WORDS = wordSet(`bir bi ve bu cok ama sonra beni bana benim icin gibi diye yok vardi sey biri
  birden hic hep daha kadar bile sanki falan filan gece dun eski yeni annem babam evde onu ona bize kendimi`);

const TURKISH_FORM =
  /^ruya|..(?:[iu]yor?(?:d[ui]|mus|[ui]?m|uz|lar|sun|$)|[dt][iu]m$|m[iu]s(?:[iu]m|t[iu]|l[ae]r)|l[ae]r[iu]?[mn]|[iu]m[iu]z|[iu]m[dl][ae]n?$|[dt][iu]g[iu]|[dt][ae]yd[iu]|[dt][iu]l[ae]r$|[aeiu]rken$)/;

/** Everyday words of English, German, French, Spanish, Italian, Dutch, Indonesian and Kurdish that are not Turkish too. */
const FOREIGN_WORDS = wordSet(`i the and was were my of to in that with had saw you she we they there from but
  dream dreamt dreamed about this have not for night last then could very out into what when am are hello
  ich und die das ein eine einen einem mich mir war habe nicht mit von im traum meine mein auf zu ist
  je les une avec que qui etait suis mon ma reve des pour
  y los las una con por estaba sone sueno yo muy del era ho che di sognato sono eu uma com sonhei
  ik een het mijn droomde saya aku yang mimpi ez min xewna lorem ipsum dolor amet`);

/** Turkish syllables: no q, w or x, no heap of consonants, no two at the start. */
const TURKISH_SHAPE = /^(?!.*(?:[qwx]|th|sh|ch|ou|ee|oo|ea|ie|[^aeiou]{4}))[^aeiou]?[aeiou]/;
const KEYBOARD_MASH =
  /^[^aeiouy]{3,}$|[^aeiouy]{5}|asd|sdf|dfg|fgh|ghj|hjk|jkl|qwe|zxc|xcv|jd|dj|sj|jf|kj|^(.{1,3})\1{2,}.?$|^.{30,}$/;
const LONGEST_WORD = 30;

/** A few of these endings settle most dreams within a line or two. */
const TURKISH_VERB = /[ıiuü]yor?(?:du|um|uz|m| )|(?:[dt][ıü]|di)m[ ,.]|m[ıiuü]ş|d[ıü][ ,.]/g;
const OPENING = { characters: 200, verbs: 3 };

const opensInTurkish = (text: string): boolean =>
  (text.slice(0, OPENING.characters).match(TURKISH_VERB)?.length ?? 0) >= OPENING.verbs;

/**
 * Whether a text can be read as a Turkish dream. It leans towards Turkish: missing diacritics, slang,
 * typos and a few foreign words never count against it.
 */
export function languageOf(text: string): Language {
  if (opensInTurkish(text)) return 'turkish';
  const written =
    fold(text)
      .replace(/['’](?=\p{L})/gu, '')
      .replace(/(\p{L})\1{2,}/gu, '$1')
      .match(/[\p{L}\p{M}]+/gu) ?? [];
  const words = [...new Set(written.map((word) => word.slice(0, LONGEST_WORD)))];
  const share = (fits: (word: string) => boolean): number => words.filter(fits).length / words.length;
  if (!words.some((word) => word.length > 1)) return 'not_words';

  const turkish = share((word) => TURKISH_WORDS.has(word) || TURKISH_FORM.test(word));
  const foreign = share((word) => FOREIGN_WORDS.has(word) || /[^a-z]/.test(word));
  if (turkish >= 0.12 && turkish >= foreign * 0.7) return 'turkish';
  if (foreign >= 0.15) return 'foreign';
  if (words.length < 2 || share((word) => word.length < 2 || KEYBOARD_MASH.test(word)) >= 0.4)
    return 'not_words';
  return share((word) => TURKISH_SHAPE.test(word)) >= 0.65 || /[ğış]/.test(text) ? 'turkish' : 'foreign';
}
