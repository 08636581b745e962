import type { ReportSubject } from '@ruya/core';
import { and, eq, type InferSelectModel } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { match } from 'ts-pattern';
import type { Db } from '../../db/database';
import { notFound } from '../../http/api-error';
import type { CompatibilityRows } from '../compatibility/rows';
import { toDream } from '../dreams/sections';
import { dreams } from '../dreams/tables';
import { findHoroscope } from '../horoscopes/horoscopes';
import { toHoroscope } from '../horoscopes/to-horoscope';
import { moods } from '../moods/tables';
import { dreamImages } from '../pictures/tables';
import { readings } from '../readings/tables';
import { testResults } from '../tests/tables';
import type { ReportRow } from './tables';

type Evidence = Pick<ReportRow, 'label' | 'content'> &
  Partial<Pick<ReportRow, 'dreamId' | 'imageId' | 'moodId'>>;

const missing = (): Error => notFound('Bildirmek istediğin içerik bulunamadı.');

function evidence(label: (string | null)[], passages: (string | null | undefined)[]): Evidence {
  const content = passages.filter(Boolean).join('\n');
  if (!content) throw missing();
  return { label: label.filter(Boolean).join(' '), content };
}

/** Copies what she reports out of her own record. The app's report sheet tells her just what this takes. */
export function evidenceOf(
  db: Db,
  compatibility: CompatibilityRows,
  userId: string,
  subject: ReportSubject,
): Promise<Evidence> {
  async function hers<Table extends PgTable & Record<'id' | 'userId', PgColumn>>(
    table: Table,
    id: string,
  ): Promise<InferSelectModel<Table>> {
    const [row] = await db
      .select()
      .from(table as PgTable)
      .where(and(eq(table.id, id), eq(table.userId, userId)));
    if (!row) throw missing();
    return row as InferSelectModel<Table>;
  }

  return match(subject)
    .returnType<Promise<Evidence>>()
    .with({ kind: 'dream' }, async ({ id }) => {
      const { writer, summary, symbols, psychMessage, guidance, affirmation } = toDream(
        await hers(dreams, id),
      );
      const meanings = symbols.map(({ symbol, meaning }) => `${symbol}: ${meaning}`);
      return {
        ...evidence([writer], [summary, ...meanings, psychMessage, guidance, affirmation]),
        dreamId: id,
      };
    })
    .with({ kind: 'image' }, async ({ id }) => {
      const { style, maker, storagePath } = await hers(dreamImages, id);
      return { ...evidence([style, maker], [storagePath]), imageId: id };
    })
    .with({ kind: 'mood' }, async ({ id }) => {
      const { mood, writer, interpretation, affirmation, crystalMeaning } = await hers(moods, id);
      return { ...evidence([mood, writer], [interpretation, affirmation, crystalMeaning]), moodId: id };
    })
    .with({ kind: 'reading' }, async ({ id }) => {
      const { spread, writer, cards, text, question } = await hers(readings, id);
      return evidence(
        [spread, writer],
        [...cards.map(({ name, meaning }) => `${name}: ${meaning}`), text, question],
      );
    })
    .with({ kind: 'test_result' }, async ({ id }) => {
      const { testId, outcomeKey, title, motto, text } = await hers(testResults, id);
      return evidence([testId, outcomeKey], [title, motto, text]);
    })
    .with({ kind: 'horoscope' }, async ({ sign, period, periodStart }) => {
      const shown = toHoroscope(await findHoroscope(db, { sign, period, periodStart }));
      return evidence([sign, period, periodStart, shown?.writer ?? null], [shown?.parts.title, shown?.text]);
    })
    .with({ kind: 'compatibility' }, async ({ signA, signB }) => {
      const { headline, loveText, elementNote, planetNote, modalityNote, aspectNote } =
        compatibility[signA][signB];
      return evidence(
        [signA, signB],
        [headline, loveText, elementNote, planetNote, modalityNote, aspectNote],
      );
    })
    .with({ kind: 'ad' }, async ({ id }) => evidence([], [id]))
    .exhaustive();
}
