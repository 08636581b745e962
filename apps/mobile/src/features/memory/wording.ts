import { capitalize, type Echo, MONTH_NAMES, type PlainDate } from '@ruya/core';

const ORDINALS = [
  'ikinci',
  'üçüncü',
  'dördüncü',
  'beşinci',
  'altıncı',
  'yedinci',
  'sekizinci',
  'dokuzuncu',
  'onuncu',
];
/** Of these one can say "rüyanda … gördün". Of a relative, a deed or an event one can't. */
const SEEN = new Set([
  'animals',
  'birds',
  'clothing',
  'food',
  'home',
  'nature',
  'objects',
  'places',
  'plants',
  'sky',
  'valuables',
  'vehicles',
]);

const ordinal = (count: number): string => ORDINALS[count - 2] ?? `${count}.`;

/** "Bu ay üçüncü kez rüyanda deniz gördün." */
export function echoSentence(
  { symbol, group, inMonth, total }: Echo,
  dreamDate: PlainDate,
  today: PlainDate,
): string {
  const month =
    dreamDate.slice(0, 7) === today.slice(0, 7)
      ? 'bu ay'
      : `${MONTH_NAMES[Number(dreamDate.slice(5, 7)) - 1]} ayında`;
  const times = inMonth > 1 ? `${month} ${ordinal(inMonth)} kez` : `${ordinal(total)} kez`;
  return SEEN.has(group) && !/m[ae]k$| /.test(symbol)
    ? `${capitalize(times)} rüyanda ${symbol} gördün.`
    : `“${capitalize(symbol)}” ${times} rüyana girdi.`;
}
