import { createHash } from 'node:crypto';
import { hasCrisisWording, type DreamChanges } from '@ruya/core';
import type { DreamReading } from '@ruya/interpreter';
import { UNWRITTEN, wholeReadingOf } from './sections';
import type { DreamRow } from './tables';

export const digestOf = (text: string): string => createHash('sha256').update(text).digest('base64url');

/** Crisis wording sets the reading aside, and its removal brings the reading back. No correction asks for a new one. */
function standingOf(row: DreamRow, blocked: boolean, rewritten: boolean): Partial<DreamRow> {
  if (blocked) {
    const keptReading = wholeReadingOf(row);
    return { ...UNWRITTEN, symbols: [], writer: null, keptReading, status: 'blocked', errorCode: null };
  }
  if (row.status === 'blocked')
    return row.keptReading
      ? { ...row.keptReading, keptReading: null, status: 'ready' }
      : { status: 'failed' };
  // Why the earlier text failed, and what its symbols were, say nothing of this one.
  return rewritten && row.status === 'failed' ? { errorCode: null, symbols: [] } : {};
}

/** The columns that change when she corrects a dream. `reading` is of its text as it is afterwards. */
export function correctionOf(row: DreamRow, changes: DreamChanges, reading: DreamReading): Partial<DreamRow> {
  const { text = row.text, title = row.title, dreamDate = row.dreamDate } = changes;
  const rewritten = text !== row.text;
  const blocked = hasCrisisWording(text, title);
  return {
    text,
    dreamDate,
    title: title || null,
    ...standingOf(row, blocked, rewritten),
    found: blocked ? [] : reading.found,
    outdated: row.outdated || (rewritten && wholeReadingOf(row) !== null),
    sentDigest: row.sentDigest ?? (rewritten ? digestOf(row.text) : null),
    hasTraits: true,
  };
}
