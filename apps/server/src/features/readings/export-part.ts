import { formatDate, readingSchema, SPREAD_NAMES, type Reading } from '@ruya/core';
import { byline, entry, passage } from '../export/markup';
import { inBatches, type Part } from '../export/part';
import { toReading } from './history';
import { readings } from './tables';

export const readingsPart: Part<Reading> = {
  name: 'readings',
  tables: [readings],
  read: inBatches(readings, [readings.readingDate, readings.createdAt], (rows) =>
    rows.map((row) => readingSchema.parse(toReading(row))),
  ),
  chapter: {
    title: 'Kart açılımları',
    show: ({ readingDate, spread, cards, text, question, writer }) =>
      entry(formatDate(readingDate), SPREAD_NAMES[spread], [
        cards.map(({ position, name, meaning }) => passage(`${position}: ${name}`, meaning)),
        passage('Yorum', text),
        passage(null, question, 'motto'),
        byline(writer),
      ]),
  },
};
