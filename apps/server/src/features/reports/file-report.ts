import { turkeyDay, type NewReport } from '@ruya/core';
import { and, eq } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import type { CompatibilityRows } from '../compatibility/rows';
import { reserve } from '../limits/ledger';
import { lockUser } from '../profile/profiles';
import { evidenceOf } from './evidence';
import { reports } from './tables';

export const REPORTS_PER_DAY = 20;

export interface ReportDeps {
  db: Db;
  clock: Clock;
  compatibility: CompatibilityRows;
}

/** The very same report, as after a lost reply, is filed and counted once. */
export function fileReport(
  { db, clock, compatibility }: ReportDeps,
  userId: string,
  sent: NewReport,
): Promise<{ id: string }> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const evidence = await evidenceOf(tx, compatibility, userId, sent.subject);
    const report = {
      ...evidence,
      userId,
      kind: sent.subject.kind,
      reason: sent.reason,
      comment: sent.comment ?? '',
    };
    const same = Object.entries(report).map(([name, value]) =>
      eq(reports[name as keyof typeof report], value as string),
    );
    const [earlier] = await tx
      .select({ id: reports.id })
      .from(reports)
      .where(and(...same));
    if (earlier) return earlier;
    const createdAt = clock();
    await reserve(tx, userId, turkeyDay(createdAt), { kind: 'report', perDay: REPORTS_PER_DAY });
    return tx
      .insert(reports)
      .values({ ...report, createdAt })
      .returning({ id: reports.id })
      .then(only);
  });
}
