import { lowerCase, MOOD_NAMES, ZODIAC } from '@ruya/core';
import type { TextTask } from '../../services/text-model';
import type { MoodRow, MoodTexts } from './tables';

const SECTIONS = {
  interpretation: {
    about: 'Bu duyguyu okurun burcuyla birlikte yorumla; not yazdıysa ona da değin. Üç cümle.',
    words: 45,
  },
  affirmation: { about: 'Okurun ağzından, "ben" diliyle bir olumlama. Tek cümle.', words: 10 },
};

/** A stone that is said to cure. "Taşımak" and "taşmak" are no stones. */
const REMEDY =
  /tedavi|(?<!\p{L})(?:taş(?:ı|ın|ının|lar\p{L}*)?|(?:kristal|ametist|kuvars)\p{L}*)(?!\p{L})[^.!?]*(?:şifa|iyileştir|iyi gel|dindir|geçirir|azalt|yatıştır)/u;

export function moodTask(entry: MoodRow): TextTask<MoodTexts, keyof typeof SECTIONS> {
  const composed = entry.composed as MoodTexts;
  return {
    compose: () => composed,
    instructions:
      'Okurun bugünkü ruh hâlini yorumla. Duygusunu küçümseme, düzeltmeye çalışma, ona teşhis koyma. ' +
      'Verilen ana fikirden yola çık ama cümlelerini kopyalama. Taş ya da kristal önerme.',
    sections: SECTIONS,
    facts: {
      burç: ZODIAC[entry.signAtTime].name,
      duygu: lowerCase(MOOD_NAMES[entry.mood]),
      // It differs each day of a week, and so steers the model away from repeating itself.
      fikir: composed.interpretation,
      not: entry.notes.at(-1),
    },
    fault: (_, passage) => (REMEDY.test(lowerCase(passage)) ? 'remedy' : null),
    accept: (passages) => passages,
  };
}
