import { dreamSchema, formatDate, WEEKDAY_NAMES, weekdayOf, type Dream } from '@ruya/core';
import { byline, entry, markup, passage, type Markup } from '../export/markup';
import { inBatches, type Part } from '../export/part';
import { pictureFilesOf } from '../pictures/export-part';
import { toDream } from './sections';
import { dreams } from './tables';

type ExportedDream = Dream & { pictures: string[] };

function show(dream: ExportedDream): Markup {
  const { dreamDate, favorite, symbols, pictures } = dream;
  const day = `${formatDate(dreamDate)} · ${WEEKDAY_NAMES[weekdayOf(dreamDate)]}${favorite ? ' · Favori' : ''}`;
  return entry(day, dream.title, [
    passage(null, dream.text, 'hers'),
    markup`<div class="pictures">${pictures.map(
      (file) => markup`<a href="${file}"><img src="${file}" alt="Rüyanın görseli" loading="lazy"></a>`,
    )}</div>`,
    passage('Özet', dream.summary),
    symbols.length > 0 && markup`<h4>Semboller</h4>`,
    symbols.map(({ symbol, meaning }) => markup`<p><b>${symbol}:</b> ${meaning}</p>`),
    passage('Psikolojik mesaj', dream.psychMessage),
    passage('Mistik rehberlik', dream.guidance),
    passage('Olumlama', dream.affirmation, 'motto'),
    byline(dream.writer),
  ]);
}

export const dreamsPart: Part<ExportedDream> = {
  name: 'dreams',
  tables: [dreams],
  read: inBatches(dreams, [dreams.dreamDate, dreams.createdAt], async (rows, db) => {
    const filesOf = await pictureFilesOf(
      db,
      rows.map(({ id }) => id),
    );
    // A reading that is only set aside, while the dream is blocked or read again, is still hers.
    return rows.map((row) => ({
      ...dreamSchema.parse({ ...toDream(row), ...(row.status !== 'ready' && row.keptReading) }),
      pictures: filesOf(row.id),
    }));
  }),
  chapter: { title: 'Rüyalar', show },
};
