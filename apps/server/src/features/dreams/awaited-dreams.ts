import type { Interpretation } from '@ruya/core';
import type { Interpreter } from '@ruya/interpreter';
import { and, desc, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import type { TextModels } from '../../services/text-model';
import { Awaited } from '../waiting/awaited';
import type { WaitingRoom } from '../waiting/waiting-room';
import { modelOfLane } from '../waiting/writers';
import type { Handover } from './handover';
import { interpretDream } from './interpret-dream';
import { MISSING_DREAM, UNWRITTEN, wholeReadingOf } from './sections';
import { dreams } from './tables';

export type AwaitedDreams = Awaited<typeof dreams>;

interface Deps {
  db: Db;
  room: WaitingRoom;
  interpreter: Interpreter;
  models: TextModels;
  handover: Handover;
}

/** What she was told lately, so that the composer doesn't say it again. */
async function recentReadings(
  db: Db,
  userId: string,
): Promise<Omit<Interpretation, 'summary' | 'symbols'>[]> {
  const rows = await db
    .select({ psychMessage: dreams.psychMessage, guidance: dreams.guidance, affirmation: dreams.affirmation })
    .from(dreams)
    .where(and(eq(dreams.userId, userId), eq(dreams.status, 'ready')))
    .orderBy(desc(dreams.createdAt))
    .limit(30);
  return rows.flatMap(({ psychMessage, guidance, affirmation }) =>
    psychMessage && guidance && affirmation ? [{ psychMessage, guidance, affirmation }] : [],
  );
}

export function awaitedDreams({ db, room, interpreter, models, handover }: Deps): AwaitedDreams {
  return new Awaited(room, {
    name: 'dream',
    table: dreams,
    limit: { kind: 'interpretation', perDay: 10 },
    failureCode: 'model_failed',
    missingMessage: MISSING_DREAM,
    isOutdated: ({ status, outdated }) => status === 'ready' && outdated,
    atOnce(row, lane) {
      const { text, signAtTime: sign } = row;
      // The lexicon is done before she could see a preview.
      const composed =
        lane === 'model' ? interpreter.interpret({ text, sign, reading: handover.read(text) }) : undefined;
      return {
        ...UNWRITTEN,
        symbols: composed?.status === 'ready' ? composed.interpretation.symbols : [],
        keptReading: wholeReadingOf(row),
      };
    },
    async produce({ userId, text, signAtTime }, lane, attempt) {
      const recent = await recentReadings(db, userId);
      const outcome = await interpretDream(
        interpreter,
        modelOfLane(models, lane),
        { text, sign: signAtTime, recent, reading: handover.take(text) },
        attempt,
      );
      return 'errorCode' in outcome ? outcome : { ...outcome, outdated: false, keptReading: null };
    },
  });
}
