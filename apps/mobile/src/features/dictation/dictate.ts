import { DREAM_TEXT, textLength } from '@ruya/core';
import { speech } from '@/device/speech';
import type { SpeechPlace } from '@/device/types';
import { type Utterance, withWords } from './utterance';

export type Ending = 'stopped' | 'silence' | 'full' | 'denied' | 'offline' | 'failed';

/** She may take her time to remember. */
const LONGEST_PAUSE_MS = 60_000;
/** A recogniser that ends this soon, this often in a row, is not listening at all. */
const STUCK = { withinMs: 300, times: 4 };
/** Every other error is `failed`. */
const ERRORS: Record<string, Ending | 'pause'> = {
  'no-speech': 'pause',
  'speech-timeout': 'pause',
  'not-allowed': 'denied',
  network: 'offline',
};

interface Page {
  read(): string;
  write(text: string): void;
  onEnd(ending: Ending): void;
}

export type Dictating = Record<'stop' | 'abort', () => void>;

/** Writes what she says as she says it, and listens again whenever the recogniser ends at a pause. */
export function dictate(place: SpeechPlace, page: Page): Dictating {
  let ending: Ending | undefined;
  let over = false;
  let quickEnds = 0;
  let utterance: Utterance | undefined;
  let session = listen();
  let silence = awaitWords();

  function stop(why: Ending): void {
    if (ending) return;
    ending = why;
    session.stop();
  }

  function finish(why: Ending): void {
    over = true;
    clearTimeout(silence);
    page.onEnd(why);
  }

  function awaitWords(): ReturnType<typeof setTimeout> {
    return setTimeout(() => stop('silence'), LONGEST_PAUSE_MS);
  }

  function onWords(words: string, isFinal: boolean): void {
    if (over) return;
    if (words.trim()) {
      clearTimeout(silence);
      silence = awaitWords();
      const next = withWords(page.read(), words, utterance);
      utterance = next.utterance;
      page.write(next.text);
      if (textLength(next.text) >= DREAM_TEXT.max) stop('full');
    }
    if (isFinal) utterance = undefined;
  }

  function listen(): Dictating {
    const startedAt = Date.now();
    utterance = undefined;
    return speech.listen(place, {
      onWords,
      onEnd(error) {
        if (over) return;
        quickEnds = !utterance && Date.now() - startedAt < STUCK.withinMs ? quickEnds + 1 : 0;
        const why = ending ?? (error ? (ERRORS[error] ?? 'failed') : 'pause');
        if (why !== 'pause') finish(why);
        else if (quickEnds >= STUCK.times) finish('failed');
        else session = listen();
      },
    });
  }

  return {
    stop: () => stop('stopped'),
    abort() {
      if (over) return;
      finish('stopped');
      session.abort();
    },
  };
}
