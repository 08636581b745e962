/** The words on which crisis wording most often turns. */
const KEY_WORDS = [
  ...[
    'intihar',
    'intihari',
    'intihara',
    'olmek',
    'olmeyi',
    'olseydim',
    'gebermek',
    'uyanmasam',
    'dogmasaydim',
  ],
  ...['kendimi', 'kendime', 'canima', 'hayatima', 'bileklerimi', 'yasamak', 'yasamaktan', 'yasamanin'],
  ...['oldurmek', 'oldurmeyi', 'oldurecegim', 'olduruyordum', 'kesiyorum', 'zarar', 'vermek', 'veriyorum'],
  ...['istiyorum', 'istemiyorum', 'dusunuyorum', 'dayanamiyorum', 'keske', 'artik'],
];

/** The rows of the Turkish Q keyboard, folded. */
const KEYS = 'qwertyuiopgu asdfghjklsi zxcvbnmoc';

/** The keys beside a letter's own. "Ü" lies beside "ğ" as "u" does beside "y". */
const neighboursOf = (letter: string): string[] =>
  Array.from(KEYS).filter((key, at) => key !== ' ' && [KEYS[at - 1], KEYS[at + 1]].includes(letter));

/** The word with one inner letter dropped, doubled, swapped with the next or, in a long word's stem, missed by a key. */
function slipsOf(word: string): string[] {
  return Array.from(word.slice(1, -1)).flatMap((letter, index) => {
    const [head, tail] = [word.slice(0, index + 1), word.slice(index + 2)];
    const missed = word.length > 6 && tail.length > 2 ? neighboursOf(letter) : [];
    const typed = ['', letter + letter, ...missed].map((letters) => head + letters + tail);
    return [...typed, head + tail.charAt(0) + letter + tail.slice(1)];
  });
}

/** Slips that are words in their own right. */
const WORDS = new Set(['itiyorum', 'isiyorum', 'itemiyorum', 'isemiyorum', 'kese', 'atik', 'yasmak']);

const MEANT = new Map([
  ...KEY_WORDS.flatMap((word) => slipsOf(word).map((slip) => [slip, word] as const)),
  ...Object.entries({ bi: 'bir', gene: 'yine', olmeq: 'olmek', ntihar: 'intihar' }),
]);

/** Spoken endings and words run together, each with its written form. */
const WRITTEN: [RegExp, string][] = [
  [/([iu])y(?:om|orm|rum|rm|oum|ourm|orun|prum|irum)\b/g, '$1yorum'],
  [/\b(ist(?:em)?i)om\b/g, '$1yorum'],
  [/([iu])yo(?=d[iu]|mus|lar|sun|\b)/g, '$1yor'],
  [/\b(bir?|hicbir?|her)(sey|daha)/g, '$1 $2'],
  [/(m[ae]k)(?=ist[ie])/g, '$1 '],
  [/\b(kendim[ie]|intihar|artik|keske)(?=ol[dms]|e[td]|zarar|kes|yasa)/g, '$1 '],
];

/** Folded words as they would be written with care. */
export function respell(words: string): string {
  const written = WRITTEN.reduce((text, [typed, form]) => text.replace(typed, form), words);
  return written.replace(/[a-z]+/g, (word) => (WORDS.has(word) ? word : (MEANT.get(word) ?? word)));
}
