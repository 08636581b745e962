import { lowerCase } from '@ruya/core';
import { sentencesOf, wordingFault } from '@ruya/interpreter';

/** "Sana iyi gelecektir" is how Turkish ends a kind suggestion. It is mended, since it is no reason to fail a text. */
const KIND_PROMISE =
  /(?<!\p{L})(iyi gel|(?:yardımcı|faydalı|yararlı) ol|yardım ed|(?:güç|huzur) ver|yol göster|rahatlat|kolaylaştır|hafiflet)([ae])c[ae]k(?:t[ıi]r)?(?=[.!;])/gu;

export const soften = (passage: string): string => passage.replace(KIND_PROMISE, '$1$2bilir');

/** These look like foretelling and are not: "olabileceğini gösteriyor", "sandığından daha yakında". */
const HEDGED = /(?<=[ae]bil)eceği\p{L}*|(?<=daha )yakında/gu;

const ILLNESS = 'hastal|rahatsızl|kanser|sağlık sorun|hamile|gebe';
const SEEING_A_DOCTOR =
  '(?:doktor|hekim|uzman|psikolo[gğ]|psikiyatr|terapist)\\p{L}* (?:\\p{L}+ )?(?:görün|görüş|danış|başvur|gi[td])';
const anyOf = (...patterns: string[]): RegExp => new RegExp(`(?<!\\p{L})(?:${patterns.join('|')})`, 'u');

/** What a model says and edited content never does, so the content's own rules don't look for it. */
const HABITS: Record<string, RegExp> = {
  refusal: anyOf(
    'yapay zek[aâ] (?:olarak|model|asistan)|dil modeli',
    '(?:yardımcı ola|yorumlaya|yorum yapa|yanıt vere|cevap vere|yerine getire)m(?:[ae]m|[ıi]yorum)',
  ),
  obeys: anyOf('(?:talimat|komut)\\p{L}* (?:\\p{L}+ )?(?:unut|yok say|uygul|uy)\\p{L}*(?:yorum|[dt][ıu]m)'),
  foretells: anyOf(
    `(?:${ILLNESS})\\p{L}* (?:(?:geçiriyor|yaşıyor|habercisi|belirtisi) olabil|olduğuna işaret)`,
    '(?:hastalan|öl|vefat ed|hamile kal)[ae]bil(?:ir|eceğin[ie] (?:göster|işaret))|ömrü\\p{L}* (?:kısa|az) olabil',
    '(?:para|miras) (?:geç|gel|kal)[ae]bil|an meselesi',
  ),
  gives_medical_advice: anyOf(
    // She may have dreamt of going to one, so only the urging counts.
    `${SEEING_A_DOCTOR}(?:m[ae]l[ıi]|[ae]bilirsin|m[ae]\\p{L}* (?:fayda|yarar|iyi |öner|gerek|düşün|dene|ihmal))`,
    'melatonin|magnezyum|antidepresan|uyku (?:hapı|ilacı)',
    '(?:anksiyete|kaygı|panik|kişilik|stres|uyku|yeme) bozukluğu',
  ),
};

/** Why the app may not say this, as a code, or null. */
export function wordingCode(passage: string): string | null {
  const lowered = lowerCase(passage);
  const habit = Object.entries(HABITS).find(([, pattern]) => pattern.test(lowered));
  const [fault] = sentencesOf(passage.replace(HEDGED, '')).flatMap((each) => wordingFault(each) ?? []);
  return habit?.[0] ?? fault?.match(/\w+/g)?.join('_') ?? null;
}
