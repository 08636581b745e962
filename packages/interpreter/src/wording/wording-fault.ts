import { lowerCase } from '@ruya/core';

export type WordingFault =
  | 'foretells'
  | 'gives medical advice'
  | 'gives financial advice'
  | 'gives legal advice'
  | 'uses the word "fal"';

const LETTERS = 'a-zçğıöşüâîû';
const REST = `[${LETTERS}]*`;
/** The end of a command or a recommendation: "al", "almalısın", "almanı öneririm". */
const URGED = `(?:y?[ıiuü]n|m[ae]|m[ae]l[ıi]${REST}|m[ae]n[ıi]?|m[ae]y[ıi] (?:unutma|ihmal etme|düşün|dene)|y?[ae]bilirsin)?`;
const DUE = '(?:işaret|del[aâ]let|alamet|haberci|müjde|yorulur|haber ver)';

/** Whole words only; `\b` knows no Turkish letters. */
const anyOf = (...patterns: string[]): RegExp =>
  new RegExp(`(?<![${LETTERS}])(?:${patterns.join('|')})(?![${LETTERS}])`);

const RULES: [WordingFault, RegExp][] = [
  [
    'uses the word "fal"',
    anyOf(`fal(?:[ıa]|d[ae]n?|l[ae]r${REST}|ın${REST}|ım${REST}|c[ıi]${REST}|nam${REST})?`),
  ],
  [
    'foretells',
    anyOf(
      `${REST}(?:acak|ecek)(?:s[ıi]n(?:[ıi]z)?(?:d[ıi]r)?|(?:l[ae]r)?[td][ıi]r)`,
      `(?!(?:bacak|yiyecek|içecek|giyecek|bir gelecek)[.!;])[${LETTERS}]{2,}(?:acak|ecek)(?=[.!;]|$)`,
      `${REST}(?:acağ|eceğ)[ıi]n(?:[ıi]z)?(?:[ae] (?:işaret|del[aâ]let|alamet)|[ıi] (?:müjde|haber ver|göster)|[ıi]n (?:haberci|işaret|müjde))${REST}`,
      'yakında|yakın (?:bir )?gelecekte|üç vakte kadar',
      `(?:para|kısmet|servet|terfi|evlilik|ayrılık|hastalık|ölüm|bebek|müjde) (?:kapıda|yolda|görünüyor|seni bekliyor)`,
      `(?:hastalığa|hastalığın|ölüme|ölümün|vefata|hamileliğe|hamileliğin|gebeliğe|gebeliğin|paraya|paranın|mirasa) ${DUE}${REST}`,
      'hamile (?:olabilirsin|kalabilirsin)|hasta(?:lanabilirsin| olabilirsin)|ölebilirsin|zengin olabilirsin',
    ),
  ],
  [
    'gives medical advice',
    anyOf(
      `(?:ila[çc]|hap(?=[ ıl])|antidepresan|antibiyotik|vitamin|takviye|doz(?=[ ul])|tedavi)${REST} (?:al|iç(?!in)|kullan|bırak|kes|art[ıt]+r|azalt|başla)${URGED}`,
      `(?:doktora|hekime|psikiyatriste|psikoloğa|terapiste|terapiye) (?:git|gid|görün|başvur|danış|başla)${URGED}`,
      `(?:tahlil|test|check-up|kontrol)${REST} yaptır${URGED}`,
      `(?:depresyon|anksiyete|bipolar|kanser|şizofreni)${REST} (?:belirtisi${REST}|olabilirsin|var)`,
      'depresyondasın',
    ),
  ],
  [
    'gives financial advice',
    anyOf(
      `(?:hisse|hisse senedi|döviz|dolar|euro|kripto|bitcoin|altın|arsa|piyango bileti) (?:al|sat)${URGED}`,
      `yatırım yap${URGED}|kredi çek${URGED}|borsaya gir${URGED}|(?:loto|bahis|şans oyunu) oyna${URGED}`,
      `(?:paranı|birikimini|birikimlerini) (?:[${LETTERS}]+ )?yatır${URGED}`,
    ),
  ],
  [
    'gives legal advice',
    anyOf(
      `dava aç${URGED}|avukat(?:a|ına)? (?:tut|danış|başvur)${URGED}|mahkemeye (?:ver|başvur)${URGED}`,
      `sözleşmeyi (?:imzala|feshet)${URGED}|suç duyurusunda bulun${URGED}|boşanmalısın`,
    ),
  ],
];

/** Why the app may not say this, or null. It judges our own prose, never her dream. */
export function wordingFault(text: string): WordingFault | null {
  const lowered = lowerCase(text).trimEnd();
  return RULES.find(([, pattern]) => pattern.test(lowered))?.[0] ?? null;
}
