import { formatDate, turkeyDay } from '@ruya/core';
import { entry, passage } from '../export/markup';
import { inBatches, type Part } from '../export/part';
import { reports, type ReportRow } from './tables';

export const reportsPart: Part<ReportRow> = {
  name: 'reports',
  tables: [reports],
  read: inBatches(reports, [reports.createdAt], (rows) => rows),
  chapter: {
    title: 'Bildirdiklerin',
    show: ({ createdAt, kind, content, comment }) =>
      entry(formatDate(turkeyDay(createdAt)), null, [
        passage(null, comment, 'hers'),
        passage('Bildirilen', kind === 'image' ? 'Bir rüya görseli' : content),
      ]),
  },
};
