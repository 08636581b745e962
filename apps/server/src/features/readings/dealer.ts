import { randomUUID } from 'node:crypto';
import { turkeyDay, type PlainDate, type Spread } from '@ruya/core';
import { and, eq, ne } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { only, type Db } from '../../db/database';
import { limitReached } from '../../http/api-error';
import type { TextModels } from '../../services/text-model';
import { lockUser, profileOf } from '../profile/profiles';
import type { Awaited } from '../waiting/awaited';
import { textLane } from '../waiting/writers';
import type { CardContent } from './card-content';
import { composeReading } from './compose-reading';
import { chanceFor } from './draw';
import { readings, type ReadingRow } from './tables';

/** The daily card doesn't count, so it is there for her even after these. */
export const SPREADS_PER_DAY = 20;

export interface DealerDeps {
  db: Db;
  clock: Clock;
  models: TextModels;
  cards: CardContent;
  awaited: Awaited<typeof readings>;
}

async function dailyReading(tx: Db, userId: string, day: PlainDate): Promise<ReadingRow | undefined> {
  const [reading] = await tx
    .select()
    .from(readings)
    .where(and(eq(readings.userId, userId), eq(readings.readingDate, day), eq(readings.spread, 'daily')));
  return reading;
}

async function requireRoom(tx: Db, userId: string, day: PlainDate): Promise<void> {
  const drawn = await tx.$count(
    readings,
    and(eq(readings.userId, userId), eq(readings.readingDate, day), ne(readings.spread, 'daily')),
  );
  if (drawn < SPREADS_PER_DAY) return;
  throw limitReached(`Günlük sınıra ulaştın: bugün ${SPREADS_PER_DAY} açılım yaptın.`);
}

/** Draws a spread for her. The daily card, once drawn, is returned as it is for the rest of the day. */
export function deal(
  { db, clock, models, cards, awaited }: DealerDeps,
  userId: string,
  spread: Spread,
): Promise<{ reading: ReadingRow; isNew: boolean }> {
  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const createdAt = clock();
    const readingDate = turkeyDay(createdAt);
    if (spread === 'daily') {
      const earlier = await dailyReading(tx, userId, readingDate);
      if (earlier) return { reading: earlier, isNew: false };
    } else await requireRoom(tx, userId, readingDate);

    const { sign } = await profileOf(tx, userId);
    const drawn = composeReading(cards, spread, sign, chanceFor(spread, userId, readingDate));
    const lane = textLane(models);
    const reading = await tx
      .insert(readings)
      .values({
        id: randomUUID(),
        userId,
        spread,
        readingDate,
        createdAt,
        signAtTime: sign,
        ...drawn,
        // The lexicon's text is at hand, so it needs no job.
        ...(lane === 'lexicon'
          ? { status: 'ready', text: drawn.composed, writer: lane }
          : { status: 'pending' }),
      })
      .returning()
      .then(only);
    return { reading: lane === 'lexicon' ? reading : await awaited.begin(tx, reading, lane), isNew: true };
  });
}
