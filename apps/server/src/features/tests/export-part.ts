import { formatDate } from '@ruya/core';
import { entry, passage } from '../export/markup';
import { inBatches, type Part } from '../export/part';
import { testResults, type TestResultRow } from './tables';

export const testResultsPart: Part<TestResultRow> = {
  name: 'testResults',
  tables: [testResults],
  read: inBatches(testResults, [testResults.takenOn, testResults.takenAt], (rows) => rows),
  chapter: {
    title: 'Test sonuçları',
    show: ({ takenOn, testTitle, title, motto, text }) =>
      entry(`${formatDate(takenOn)} · ${testTitle}`, title, [
        passage(null, motto, 'motto'),
        passage(null, text),
      ]),
  },
};
