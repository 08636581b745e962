import type { TestFile } from './test-file';

/** For each question and each of its options, the points that it gives to every outcome in turn. */
export type Points = number[][][];

export function pointsOf({ questions, outcomes }: TestFile): Points {
  return questions.map(({ options }) =>
    options.map(({ weights }) => {
      const given = new Map(Object.entries(weights));
      return outcomes.map(({ key }) => given.get(key) ?? 0);
    }),
  );
}

export const added = (a: number[], b: number[]): number[] => a.map((value, at) => value + (b[at] ?? 0));

/** Each outcome's score, or null unless the answers choose one option of every question. */
export function scoresOf(points: Points, answers: number[]): number[] | null {
  const chosen = answers.map((answer, question) => points[question]?.[answer]);
  const isWhole = chosen.length === points.length && chosen.every((option) => option !== undefined);
  return isWhole ? chosen.reduce(added) : null;
}

/** The outcomes' places, from the winner down. A tie goes to the one listed first. */
export function ranking(scores: number[]): number[] {
  return [...scores.keys()].sort((a, b) => (scores[b] ?? 0) - (scores[a] ?? 0) || a - b);
}

/** Whole percentages that add up to 100, of scores in falling order. What rounding leaves goes to the first ones. */
export function percentages(scores: number[]): number[] {
  const total = scores.reduce((sum, score) => sum + score, 0);
  const floors = scores.map((score) => Math.floor((100 * score) / total));
  const left = floors.reduce((rest, floor) => rest - floor, 100);
  return floors.map((floor, at) => floor + (at < left ? 1 : 0));
}
