import type { Dream } from '@ruya/core';
import type { DreamRow, KeptReading } from './tables';

export const MISSING_DREAM = 'Bu rüya bulunamadı.';

export const UNWRITTEN = { summary: null, psychMessage: null, guidance: null, affirmation: null };

/** The last whole reading that the dream had, if any. */
export function wholeReadingOf(row: DreamRow): KeptReading | null {
  const { status, summary, symbols, psychMessage, guidance, affirmation, writer } = row;
  return status === 'ready'
    ? { summary, symbols, psychMessage, guidance, affirmation, writer }
    : row.keptReading;
}

/** The reply's schema drops the columns that are the server's own. A new reading that fails leaves her the old one. */
export const toDream = (row: DreamRow): Dream => ({
  ...row,
  ...(row.status === 'failed' && row.keptReading),
  createdAt: row.createdAt.toISOString(),
});
