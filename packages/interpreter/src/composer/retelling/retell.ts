import type { DreamReading } from '../../finder/finder';
import type { Phrasebook } from '../phrasebook';
import { fill } from '../slots';

export function createReteller(
  rules: Phrasebook['retelling'],
): (text: string, reading: DreamReading) => string {
  return (text, { words }) =>
    fill(rules.quoting[0] ?? '', { words: text.slice(0, words.slice(0, 14).at(-1)?.end) });
}
