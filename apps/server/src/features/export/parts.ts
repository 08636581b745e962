import type { MediaStore } from '../../services/media-store';
import { accountPart } from '../auth/export-part';
import { dreamsPart } from '../dreams/export-part';
import { moodsPart } from '../moods/export-part';
import { imagesPart } from '../pictures/export-part';
import { profilePart } from '../profile/export-part';
import { readingsPart } from '../readings/export-part';
import { reportsPart } from '../reports/export-part';
import { testResultsPart } from '../tests/export-part';
import type { Part } from './part';

/** In the order of the page. */
export const exportParts = (media: MediaStore): Part[] => [
  accountPart,
  profilePart,
  dreamsPart,
  imagesPart(media),
  readingsPart,
  moodsPart,
  testResultsPart,
  reportsPart,
];

/** The other tables with an owner, and why she is not handed them. */
export const LEFT_OUT = {
  sessions: 'Credentials, which must not lie about in a file.',
  push_tokens: 'A credential: whoever has it can send to her phone.',
  morning_pushes: 'The delivery state of today’s notification.',
  usage: 'Counters of the daily limits.',
  line: 'A place in the model’s queue, gone within minutes.',
  dream_traits: 'An index, computed from the exported dreams.',
  deleted_dreams: 'Random ids of what she has deleted, and nothing else.',
};
