import { once } from 'node:events';
import {
  DISCLAIMER,
  DREAM_ERRORS,
  DREAM_TEXT,
  hasCrisisWording,
  WRITER_LABELS,
  writtenText,
  type Dream,
  type Sign,
} from '@ruya/core';
import { loadInterpreter, type Interpreter } from '@ruya/interpreter';
import * as z from 'zod';
import { systemClock } from '../clock';
import { interpretDream } from '../features/dreams/interpret-dream';
import { sampleTasks } from '../features/dreams/sample-dreams';
import { createLog } from '../log';
import { OperatorError } from '../operator-error';
import { createTextModels, type TextModel } from '../services/text-model';
import { readSettings } from '../settings';
import { HELP } from './crisis-help';
import { linesOf } from './lines';
import { parseSign } from './sign-option';

type Result = Pick<
  Dream,
  'status' | 'summary' | 'symbols' | 'psychMessage' | 'guidance' | 'affirmation' | 'found' | 'writer'
> & {
  errorCode: Dream['errorCode'] | 'invalid_input';
  /** Why there is no reading. */
  message?: string;
};
type Interpret = (input: unknown) => Promise<Result>;

const NO_READING = {
  summary: null,
  symbols: [],
  psychMessage: null,
  guidance: null,
  affirmation: null,
  found: [],
  writer: null,
  errorCode: null,
};

/** The app's least length is there to draw a fuller telling out of her. The command reads any text. */
const inputSchema = z.object({ text: writtenText(1, DREAM_TEXT.max), sign: z.string().optional() });

async function read(interpreter: Interpreter, model: TextModel, text: string, sign: Sign): Promise<Result> {
  if (hasCrisisWording(text)) return { status: 'blocked', ...NO_READING, message: HELP };
  const reading = interpreter.finder.read(text);
  const { found } = reading;
  const outcome = await interpretDream(interpreter, model, { text, sign, reading }).catch(() => ({
    errorCode: 'model_failed' as const,
  }));
  if (!('errorCode' in outcome)) return { status: 'ready', ...NO_READING, ...outcome, found };
  return { status: 'failed', ...NO_READING, ...outcome, found, message: DREAM_ERRORS[outcome.errorCode] };
}

function asText(result: Result): string {
  if (!result.writer) return result.message ?? '';
  const sections = {
    Özet: result.summary,
    Semboller: result.symbols.map(({ symbol, meaning }) => `• ${symbol}: ${meaning}`).join('\n'),
    'Psikolojik mesaj': result.psychMessage,
    'Mistik rehberlik': result.guidance,
    Olumlama: result.affirmation,
  };
  const body = Object.entries(sections).flatMap(([heading, text]) => (text ? [`${heading}\n${text}`] : []));
  return [...body, `${WRITER_LABELS[result.writer]}. ${DISCLAIMER}`].join('\n\n');
}

/** A bad line gets a line of its own, so that the output stays in step with the input. */
async function interpretLines(interpret: Interpret): Promise<void> {
  let number = 0;
  for await (const line of linesOf(process.stdin)) {
    number++;
    if (!line.trim()) continue;
    let result: Result;
    try {
      result = await interpret(JSON.parse(line.trim()));
    } catch (error) {
      if (!(error instanceof SyntaxError || error instanceof OperatorError)) throw error;
      const cause = error instanceof SyntaxError ? 'not JSON' : error.message;
      result = {
        status: 'failed',
        ...NO_READING,
        errorCode: 'invalid_input',
        message: `line ${number}: ${cause}`,
      };
    }
    if (!process.stdout.write(`${JSON.stringify(result)}\n`)) await once(process.stdout, 'drain');
  }
}

export async function interpret(
  text: string | undefined,
  options: { sign?: string; jsonl?: boolean },
): Promise<void> {
  if ((text === undefined) !== Boolean(options.jsonl))
    throw new OperatorError('Give either a dream or --jsonl.');
  const interpreter = loadInterpreter();
  const settings = readSettings();
  const models = createTextModels(settings, {
    role: 'command',
    log: createLog(settings.LOG_LEVEL),
    clock: systemClock,
    samples: () => sampleTasks(interpreter),
  });

  const interpretOne: Interpret = (input) => {
    const { data, error } = inputSchema.safeParse(input);
    if (!data)
      throw new OperatorError(
        error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; '),
      );
    const sign = data.sign ?? options.sign;
    if (!sign) throw new OperatorError('A sign is needed, such as --sign pisces.');
    return read(interpreter, models.current(), data.text, parseSign(sign));
  };

  try {
    await models.settled;
    if (options.jsonl) return await interpretLines(interpretOne);
    const result = await interpretOne({ text });
    if (result.status === 'failed') throw new OperatorError(asText(result));
    console.log(asText(result));
  } finally {
    await models.stop();
  }
}
