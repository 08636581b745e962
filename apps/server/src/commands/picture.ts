import { writeFile } from 'node:fs/promises';
import {
  DREAM_ERRORS,
  DREAM_TEXT,
  fold,
  GENDERS,
  hasCrisisWording,
  IMAGE_LIMITS,
  IMAGE_STYLES,
  turkeyDay,
  writtenText,
} from '@ruya/core';
import { loadInterpreter } from '@ruya/interpreter';
import { systemClock } from '../clock';
import { briefOf } from '../features/pictures/brief';
import { OperatorError } from '../operator-error';
import { createImageModel, PictureFailure } from '../services/image-model';
import { openStudio } from '../services/image-model/studio';
import { readSettings } from '../settings';
import { HELP } from './crisis-help';
import { parseSign } from './sign-option';

type Options = Record<'style' | 'sign' | 'gender' | 'variant' | 'out', string>;

const VARIANTS = Array.from({ length: IMAGE_LIMITS.perDream }, (_, index) => String(index + 1));

/** However it is capitalised or joined: `soft_pastel`, `Soft Pastel`, `soft-pastel`. */
function choose<Choice extends string>(option: string, given: string, choices: readonly Choice[]): Choice {
  const chosen = choices.find((choice) => choice === fold(given.trim()).replace(/[ -]/g, '_'));
  if (chosen) return chosen;
  throw new OperatorError(`Unknown ${option} ${JSON.stringify(given)}. Use one of: ${choices.join(', ')}.`);
}

export async function picture(dream: string, options: Options): Promise<void> {
  const style = choose('style', options.style, IMAGE_STYLES);
  const gender = choose('gender', options.gender, GENDERS);
  const variant = VARIANTS.indexOf(choose('variant', options.variant, VARIANTS));
  const sign = parseSign(options.sign);
  const { data: text, error } = writtenText(1, DREAM_TEXT.max).safeParse(dream);
  if (text === undefined) throw new OperatorError(`dream: ${error?.issues[0]?.message}`);
  if (hasCrisisWording(text)) throw new OperatorError(HELP);

  const interpreter = loadInterpreter();
  const read = interpreter.interpret({ text, sign });
  if (read.status === 'failed') throw new OperatorError(DREAM_ERRORS[read.errorCode]);
  const date = turkeyDay(systemClock());
  const brief = briefOf(interpreter, text, { sign, gender, variant, date, seed: text });
  const model = createImageModel(readSettings().IMAGE_MODEL, openStudio());
  const { full } = await model.paint({ brief, style }).catch((failure: unknown) => {
    if (!(failure instanceof PictureFailure)) throw failure;
    throw new OperatorError(`The server at IMAGE_MODEL made no picture (${failure.code}).`);
  });
  await writeFile(options.out, full).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Can't write ${options.out} (${code}).`);
  });
  console.log(options.out);
}
