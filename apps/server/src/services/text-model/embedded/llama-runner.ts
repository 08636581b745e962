import { availableParallelism } from 'node:os';
import {
  getLlama,
  InsufficientMemoryError,
  LlamaGrammarEvaluationState,
  LlamaLogLevel,
  resolveChatWrapper,
  type ChatWrapper,
  type Llama,
  type LlamaContextSequence,
  type LlamaModel,
  type Token,
} from 'node-llama-cpp';
import { grammarOf, openingOf } from '../answer-shape';
import { SAMPLING, type Question } from '../engine';
import { ModelFailure } from '../text-model';
import type { Calls, Loading } from './calls';

/** Holds the system prompt, the longest dream and the answer. */
const CONTEXT_TOKENS = 4096;
/** A prompt is read in steps of this size, so that background work can give way between them. */
const READING_STEP = 128;
const NO_THINKING = {
  gemma4: { reasoning: false },
  qwen: { thoughts: 'discourage' },
  jinjaTemplate: { reasoning: false },
} as const;

/** Steers the model off a phrase that it has used. Each sequence breaker would cost a scan of the vocabulary. */
const NO_LOOPS = { strength: 0.8, allowedLength: 3, lastTokens: 128, sequenceBreakers: [] };

interface Loaded {
  model: LlamaModel;
  template: ChatWrapper;
  sequenceFor(kind: string): LlamaContextSequence;
}

async function load(llama: Llama, { path, threads }: Loading): Promise<Loaded> {
  // The library's default is at least four threads, and more threads than cores crawl.
  llama.maxThreads = threads ?? Math.min(llama.cpuMathCores, availableParallelism());
  const model = await llama.loadModel({ modelPath: path });
  // Without the full cache, a model with sliding-window attention, such as Gemma, can't reuse a prefix.
  const context = await model.createContext({
    contextSize: CONTEXT_TOKENS,
    sequences: 2,
    swaFullCache: true,
  });
  const [own, shared] = [context.getSequence(), context.getSequence()];
  let firstKind: string | undefined;
  return {
    model,
    template: resolveChatWrapper(model, { customWrapperSettings: NO_THINKING, warningLogs: false }),
    // The first kind of text that is asked for, the dream, keeps a cache that no other kind overwrites.
    sequenceFor: (kind) => (kind === (firstKind ??= kind) ? own : shared),
  };
}

/** Brings the sequence to all but the prompt's last token, reading only what it has not cached. */
async function read(sequence: LlamaContextSequence, prompt: Token[], signal: AbortSignal): Promise<void> {
  const context = prompt.slice(0, -1);
  await sequence.adaptStateToTokens(context, false);
  for (let at = sequence.nextTokenIndex; at < context.length; at += READING_STEP) {
    signal.throwIfAborted();
    await sequence.evaluateWithoutGeneratingNewTokens(context.slice(at, at + READING_STEP));
  }
}

async function* answer(loaded: Loaded, question: Question, signal: AbortSignal): AsyncGenerator<string> {
  const { model, template } = loaded;
  const { kind, system, prompt, fields, maxTokens, temperature = SAMPLING.temperature } = question;
  const { contextText } = template.generateContextState({
    chatHistory: [
      { type: 'system', text: system },
      { type: 'user', text: prompt },
      { type: 'model', response: [] },
    ],
  });
  const opening = fields ? openingOf(fields) : '';
  const tokens = [
    ...contextText.tokenize(model.tokenizer),
    ...model.tokenize(opening, false, 'trimLeadingSpace'),
  ];
  if (tokens.length + maxTokens > CONTEXT_TOKENS) throw new ModelFailure('prompt_too_long');
  const sequence = loaded.sequenceFor(kind);
  await read(sequence, tokens, signal);

  const grammar = fields && (await model.llama.createGrammar({ grammar: grammarOf(fields) }));
  const written: Token[] = [];
  let sent = 0;
  for await (const token of sequence.evaluate(tokens.slice(-1), {
    ...SAMPLING,
    temperature,
    seed: Math.floor(Math.random() * 2 ** 31),
    grammarEvaluationState: grammar && new LlamaGrammarEvaluationState({ model, grammar }),
    dryRepeatPenalty: NO_LOOPS,
  })) {
    signal.throwIfAborted();
    written.push(token);
    // A token may end in the middle of a letter's bytes.
    const text = opening + model.detokenize(written, false, tokens.slice(-1)).replace(/\ufffd+$/, '');
    yield text.slice(sent);
    sent = text.length;
    if (grammar && text.endsWith('}')) return;
    if (written.length >= maxTokens) throw new ModelFailure('cut_off');
  }
}

/** llama.cpp, on a GPU where there is one. It runs only in the model's own process. */
export function llamaRunner(): Omit<Calls, 'fetch'> {
  let opened: Promise<Llama> | undefined;
  const llama = (): Promise<Llama> =>
    (opened ??= getLlama({ build: 'never', logLevel: LlamaLogLevel.disabled, progressLogs: false }).catch(
      () => Promise.reject(new ModelFailure('no_llama')),
    ));
  let loaded: Loaded;
  return {
    async *gpus() {
      yield* await (await llama()).getGpuDeviceNames();
    },
    async *load(loading) {
      loaded = await load(await llama(), loading).catch((error: unknown) =>
        Promise.reject(
          new ModelFailure(error instanceof InsufficientMemoryError ? 'no_memory' : 'unloadable'),
        ),
      );
      yield* [];
    },
    answer: (question, signal) => answer(loaded, question, signal),
  };
}
