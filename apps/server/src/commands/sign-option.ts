import { fold, SIGNS, ZODIAC, type Sign } from '@ruya/core';
import { OperatorError } from '../operator-error';

/** A sign by its English or Turkish name, however it is capitalised: `pisces`, `Balık`, `BALIK`. */
export function parseSign(name: string): Sign {
  const wanted = fold(name.trim());
  const sign = SIGNS.find((sign) => sign === wanted || fold(ZODIAC[sign].name) === wanted);
  if (!sign)
    throw new OperatorError(`Unknown sign ${JSON.stringify(name)}. Use one of: ${SIGNS.join(', ')}.`);
  return sign;
}
