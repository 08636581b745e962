import { HOROSCOPE_PUSH_DATA, ZODIAC, type Horoscope, type PlainDate } from '@ruya/core';
import { sentencesOf } from '@ruya/interpreter';
import type { PushMessage } from '../../services/push-sender';

const WITHOUT_TEXT = 'Günaydın. Güne başlamadan gökyüzüne bir göz atmak ister misin?';

/** It holds nothing of hers but her sign. Yesterday's text is never quoted as today's. */
export function morningMessage(
  { sign, periodStart, parts }: Horoscope,
  day: PlainDate,
): Omit<PushMessage, 'to'> {
  return {
    title: `${ZODIAC[sign].name} için günün burcu`,
    body: periodStart === day ? `${parts.title}\n${sentencesOf(parts.general)[0]}` : WITHOUT_TEXT,
    data: HOROSCOPE_PUSH_DATA,
  };
}
