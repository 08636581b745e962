// The finder parses only the words that it knows. For the rest, search takes off whatever looks like suffixes.

const NOUN_SUFFIXES = new RegExp(
  '^(l[iu]|s[iu]z)?(l[ae]r)?' +
    '([iu]?[mn]([iu]z)?|s?[iu])?' +
    '([yn]?[aeiu]|n?[dt][ae](n|ki(ler)?)?|n?[iu]n|y?l[ae])?' +
    '(y?[dt][iu]([mnk]|l[ae]r)?|y?m[iu]s([iu][mz])?|y?ken)?$',
);
const VERB_SUFFIXES =
  /^[aeiu]?(y?[ae]bil|(y?[ae])?m[ae]?)?([iu]yo.*|[dt][iu]([mnk]|l[ae]r|g[iu].*)?|m[iu]s.*|y?[ae]c[ae][kg].*|m[ae]k?(y[aeiu])?|y?[iu]p|y?[ae]r[ae]k|y?[iu]nc[ae]|[aeiu]?r(ken|d[iu][mnk]?))$/;
const HARDENED: Record<string, string> = { b: 'p', d: 't', g: 'k' };
/** Shorter guesses are too often some other word. */
const SHORTEST_STEM = 4;
const LONGEST_WORD = 40;

/** The stems that a folded word may have: "kaleydoskop" for "kaleydoskobu". A verb's ends in a hyphen. */
export function guessStems(word: string): string[] {
  const stems: string[] = [];
  for (let cut = SHORTEST_STEM; cut < word.length && word.length <= LONGEST_WORD; cut++) {
    const [stem, suffixes] = [word.slice(0, cut), word.slice(cut)];
    if (VERB_SUFFIXES.test(suffixes)) stems.push(`${stem}-`);
    if (!NOUN_SUFFIXES.test(suffixes)) continue;
    const hard = /^[aeiu]/.test(suffixes) && HARDENED[stem.slice(-1)];
    stems.push(stem, ...(hard ? [stem.slice(0, -1) + hard] : []));
  }
  return stems;
}
