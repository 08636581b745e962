import { type Test, type TestAnswers, testAnswersSchema } from '@ruya/core';
import { useState } from 'react';
import { useProfile } from '@/api';
import { keptFor } from '@/device/kept';
import { newId } from '@/device/new-id';

export interface Answers {
  /** What she has chosen so far, or null. */
  sheet: TestAnswers | null;
  /** She had begun, and the test has been edited since. */
  outdated: boolean;
  choose(question: number, option: number): void;
  clear(): void;
}

/** Her answers to one test. They are kept on the device, so leaving or a lost connection costs her none. */
export function useAnswers(test: Test): Answers {
  const kept = keptFor(useProfile().id, `test/${test.id}`, testAnswersSchema);
  const [saved, setSaved] = useState(kept.read);
  const sheet = saved?.version === test.version ? saved : null;
  return {
    sheet,
    outdated: saved !== null && sheet === null,
    choose(question, option) {
      if (sheet?.answers[question] === option) return;
      const answers = [...(sheet?.answers ?? [])];
      answers[question] = option;
      // The same answers keep their id, so sending them twice saves one result.
      const next = { id: newId(), version: test.version, answers };
      kept.write(next);
      setSaved(next);
    },
    clear() {
      kept.remove();
      setSaved(null);
    },
  };
}
