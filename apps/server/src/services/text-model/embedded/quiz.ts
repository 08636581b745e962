import { inTurn, capitalize, lowerCase } from '@ruya/core';
import type { Engine, Question } from '../engine';
import { readAnswer } from '../read-answer';

/** The first choice is the right one. No question holds its answer, so copying earns nothing. */
const QUESTIONS: [string, ...string[]][] = [
  ['Annemin annesi benim neyim olur?', 'anneanne', 'amca', 'kuzen', 'yeğen'],
  ['Hangisi gökyüzünde uçar?', 'güvercin', 'inek', 'koyun', 'masa'],
  ['Sıcak sözcüğünün zıddı nedir?', 'soğuk', 'uzun', 'tatlı', 'yeşil'],
  ['Kilitli bir kapıyı neyle açarsın?', 'anahtar', 'yastık', 'çorap', 'ekmek'],
  ['Elif hediyesini görünce gülerek zıpladı. Elif nasıl hissediyor?', 'mutlu', 'üzgün', 'öfkeli', 'yorgun'],
  ['Balıklar nerede yaşar?', 'denizde', 'çölde', 'ağaçta', 'fırında'],
  ['Susayan biri ne yapar?', 'içer', 'koşar', 'yazar', 'diker'],
  ['Kar hangi mevsimde yağar?', 'kış', 'yaz', 'salı', 'öğle'],
  ['İnsan neyiyle duyar?', 'kulağıyla', 'burnuyla', 'diziyle', 'saçıyla'],
  ['Korkunç bir rüyaya ne denir?', 'kabus', 'ninni', 'bayram', 'şaka'],
];

/** Guessing gets so far under four times in a thousand. */
export const PASS_MARK = 7;

export const QUIZ: { question: Question; right: string }[] = QUESTIONS.map(([text, ...choices], at) => {
  // The right one takes each place in turn.
  const shown = choices.map((_, place) => inTurn(choices, place + at));
  return {
    right: choices[0] as string,
    question: {
      kind: 'quiz',
      system: 'Soruya doğru seçenekle cevap ver. Yalnızca JSON yaz: {"cevap":"..."}',
      prompt: `${text}\nSeçenekler: ${shown.join(', ')}`,
      // A model that begins with a capital must not be pushed to another word.
      fields: [{ name: 'cevap', choices: [...shown, ...shown.map(capitalize)] }],
      maxTokens: 30,
      temperature: 0,
    },
  };
});

/** How many questions that any child could answer a model gets right. The checks can't tell sense from nonsense; this can. */
export async function quizScore(engine: Engine, timeoutMs: number): Promise<number> {
  let score = 0;
  for (const { question, right } of QUIZ) {
    const pieces = engine.answer(question, AbortSignal.timeout(timeoutMs));
    for await (const { text, whole } of readAnswer(pieces, ['cevap']))
      if (whole && lowerCase(text) === right) score++;
  }
  return score;
}
