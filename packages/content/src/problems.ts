export interface ContentProblem {
  file: string;
  line: number;
  cause: string;
}

export class ContentError extends Error {
  constructor(readonly problems: ContentProblem[]) {
    super(problems.map(({ file, line, cause }) => `${file}:${line}: ${cause}`).join('\n'));
  }
}

export function failOn(problems: ContentProblem[]): void {
  if (problems.length > 0) throw new ContentError(problems);
}

/** Runs every step, even after one fails, so that a single error lists all their problems. */
export function gather<T>(steps: (() => T)[]): T[] {
  const problems: ContentProblem[] = [];
  const results = steps.flatMap((step) => {
    try {
      return [step()];
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      problems.push(...error.problems);
      return [];
    }
  });
  failOn(problems);
  return results;
}
