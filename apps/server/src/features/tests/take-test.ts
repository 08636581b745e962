import { isDeepStrictEqual } from 'node:util';
import { turkeyDay, type TestAnswers } from '@ruya/core';
import { and, eq } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Db } from '../../db/database';
import { ApiError, idTaken, invalidInput, limitReached, notFound } from '../../http/api-error';
import { lockUser } from '../profile/profiles';
import type { Catalogue, ScoredTest } from './catalogue';
import { percentages, ranking, scoresOf } from './scoring';
import { testResults, type TestResultRow } from './tables';

/** Far more than anyone takes. It bounds what one account can store. */
export const RESULTS_PER_DAY = 200;

export interface TestDeps {
  db: Db;
  clock: Clock;
  catalogue: Catalogue;
}

type Verdict = Pick<TestResultRow, 'testTitle' | 'outcomeKey' | 'title' | 'motto' | 'text' | 'art' | 'blend'>;

export function testNamed({ tests }: Catalogue, testId: string): ScoredTest {
  const test = tests.find(({ id }) => id === testId);
  if (!test) throw notFound('Bu test bulunamadı. Kaldırılmış olabilir.');
  return test;
}

function judge(test: ScoredTest, { version, answers }: TestAnswers): Verdict {
  if (version !== test.version)
    throw new ApiError(
      409,
      'test_changed',
      'Sen yanıtlarken bu testin soruları değişti. Yeni hâliyle baştan başlar mısın?',
    );
  const scores = scoresOf(test.points, answers) ?? [];
  const ranked = ranking(scores).flatMap((at) => {
    const outcome = test.outcomes[at];
    return outcome ? [{ ...outcome, score: scores[at] ?? 0 }] : [];
  });
  const [winner] = ranked;
  if (!winner)
    throw invalidInput(
      `Yanıtlar: ${test.questionCount} sorunun her biri için, seçeneklerinden biri seçilmeli`,
    );
  const scored = ranked.filter(({ score }) => score > 0);
  const percents = percentages(scored.map(({ score }) => score));
  const blend = scored.map(({ title }, at) => ({ title, percent: percents[at] ?? 0 }));
  const { key, title, motto = null, text, art } = winner;
  return { testTitle: test.title, outcomeKey: key, title, motto, text, art, blend };
}

/** Safe to resend: the same id and answers give the saved result, even if the test has changed since. */
export function takeTest(
  { db, clock, catalogue }: TestDeps,
  userId: string,
  testId: string,
  sent: TestAnswers,
): Promise<{ result: TestResultRow; isNew: boolean }> {
  const { id, answers } = sent;
  const hers = eq(testResults.userId, userId);
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [earlier] = await tx
      .select()
      .from(testResults)
      .where(and(hers, eq(testResults.id, id)));
    if (earlier?.testId === testId && isDeepStrictEqual(earlier.answers, answers))
      return { result: earlier, isNew: false };

    const verdict = judge(testNamed(catalogue, testId), sent);
    const takenAt = clock();
    const takenOn = turkeyDay(takenAt);
    if ((await tx.$count(testResults, and(hers, eq(testResults.takenOn, takenOn)))) >= RESULTS_PER_DAY)
      throw limitReached();
    const [result] = await tx
      .insert(testResults)
      .values({ id, userId, testId, answers, takenOn, takenAt, ...verdict })
      .onConflictDoNothing()
      .returning();
    if (!result) throw idTaken('Bu kimlikle başka bir sonuç kaydedilmiş.');
    return { result, isNew: true };
  });
}
