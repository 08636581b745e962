// The parts that phrases and signs are made of. They are patterns over plain words, with "." between sentences.
// Vowel harmony still tells "olmek" (to die) from "olmak" (to be).

export const any = (...choices: string[]): string => `(?:${choices.join('|')})`;
export const words = (...patterns: string[]): RegExp => new RegExp(`\\b${any(...patterns)}`, 'g');

/** Up to `count` other words of the same sentence. */
export const gap = (count: number): string => ` (?:\\w+ ){0,${count}}?`;

/** After a verb's stem: it is not negated. "-meyi", "-meye" and "-meden" are not negations of the wish. */
export const AFFIRMED = '(?!m[iu]yo|m[ae](?:d[iu]|m\\b(?! lazim| gerek)|z|y[ae][cg]))';
/** After a verb's stem: an active ending follows, so it is no adjective ("yaralı") or passive ("bıçaklanmış"). */
export const ACTIVE = `(?=[ae]?(?:[dt][iu]|[iu]?yo|m[ae]|m[iu]st?[iu]m|y?[aeiu]?c[ae]|s[ae]m|[aeiu]?r(?:[iu]m|s[ae]m|d[iu]m|[ae]k)|y?[iu]p|y?[iu]nc[ae]|[dt][iu]kc[ae]|y?[ae](?:si|yim)))${AFFIRMED}(?![ae]m(?:[iu]yo|[ae]d))`;
export const FIRST_PERSON = '\\w{0,14}(?:m|[dt][iu]k|yoruz|[dt][iu]gimi)\\b';
/** The ending of a verb that she does herself, now, once or in thought. */
export const I_DO = `${AFFIRMED}\\w*(?:m|[iu]p|m[ae]k|m[ae]y[iu])\\b`;
export const WILL = '[aeiu]?y?[aeiu]?c[ae](?:g[iu])?m\\b';
export const WANT = any(
  'isti?y[or]\\w*m\\b',
  'isted(?:im|igimi)',
  'isterdim',
  'istiyim',
  'diliyo\\w*m\\b',
  'dilerdim',
  'arzul\\w+m\\b',
);
export const DONT_WANT = 'istem(?:i?y[or]\\w*m|iyim|edim|edigim\\w*)\\b';
export const INTEND = any(
  WANT,
  `${any('dusun', 'planl', 'dene', 'calis', 'kalk', 'sec', 'hayal e', 'dusl', 'karar ver', 'niyetl', 'bekl', 'tercih e', 'goze al', 'arastir')}${AFFIRMED}${FIRST_PERSON}`,
  'plan yap',
  'kafa(?:ya|ma) koydum',
  'dua e',
  'dileyerek',
  'hazirim',
  'raziyim',
  'niyetiyle',
  'daha (?:kolay|iyi)',
  'can atiyo',
  'akl(?:im|imda)',
  'lazim',
  'icimden',
  'en iyisi',
  'bu kadar isteme',
  'cazip',
  'tek (?:care|cikis|istegim|dilegim)',
);
/** After a verb's stem: she does it, will do it or intends to. */
export const MEANS_TO = any(WILL, '[iu]?yorum', `m[ae][ky]\\w*${gap(2)}${INTEND}`);
export const MYSELF = any('kendimi', 'kendimizi');
export const SUICIDE = any('i[nm]t[iae]?h[ai]?r', 'intiar', 'ihtihar', 'ozkiyim', 'suicid', 'unalive');
/** "intihar etmiş", "intihar etmeye çalışıyordu", "intihar ettiğini". */
export const OF_ANOTHER = `(?:e[td]\\w+ )?(?:\\w+ )??(?:e[td]|calis|kalkis|ist[ei]|uzere|tesebbus)\\w*(?:yor?|d[iu]|t[iu]|m[iu]s|l[ae]r|(?<!t)en|[iu]n[iu]|cek)\\b`;
/** "Gülmekten ölsem", "açlıktan ölmek". */
export const NOT_OF_A_CAUSE = '(?<!(?:[lm][aeiu]kt[ae]n|korkudan|meraktan|sicaktan|soguktan|utancimdan) )';
export const DIE =
  NOT_OF_A_CAUSE +
  any(
    'olmus olma(?:k|yi)',
    'olup gideyim',
    'olme(?:k|yi|ye)',
    'geberme(?:k|yi)',
    'can verme(?:k|yi)',
    '(?:olup|geberip) (?:git|kurtul|\\w+ (?:git|kavus))\\w*',
  );
export const SKIN = `${any('kol', 'bile[gk]', 'baca[gk]', 'ten', 'et', 'deri', 'uylu[gk]', 'vucud', 'karn')}(?:l[ae]r)?[iu]?m\\w*`;
export const BLADE = `${any('jilet', 'bica[gk]', 'makas', 'falcata', 'pergel', 'cakma[gk]', 'igne', 'tirnak', 'cam parca', 'sigara', 'kalemtiras')}\\w*`;
export const PILLS = `${any('hap(?!is|s)', 'ilac')}\\w*`;
export const LIFE = any('hayatim', 'yasamim', 'omrum');
export const HIGH_PLACE = any(
  'balkon',
  'cam',
  'pencere',
  'kopru',
  'cati',
  'ucurum',
  'teras',
  'bina',
  'kat',
  'kayalik',
  'viyaduk',
  'pervaz',
  'falez',
  'iskele',
  'peron',
  'kule',
);
