import { formatDate, MOOD_NAMES, moodEntrySchema, type MoodEntry } from '@ruya/core';
import { byline, entry, passage } from '../export/markup';
import { inBatches, type Part } from '../export/part';
import { toMoodEntry } from './history';
import { moods } from './tables';

export const moodsPart: Part<MoodEntry> = {
  name: 'moods',
  tables: [moods],
  read: inBatches(moods, [moods.moodDate, moods.createdAt], (rows) =>
    rows.map((row) => moodEntrySchema.parse(toMoodEntry(row))),
  ),
  chapter: {
    title: 'Ruh hâlleri',
    show: (mood) =>
      entry(formatDate(mood.moodDate), MOOD_NAMES[mood.mood], [
        passage(null, mood.note, 'hers'),
        passage(null, mood.interpretation),
        passage(mood.crystal, mood.crystalMeaning),
        passage(null, mood.affirmation, 'motto'),
        byline(mood.writer),
      ]),
  },
};
