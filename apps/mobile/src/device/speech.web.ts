import type { DeviceSpeech } from './types';

const TURKISH = 'tr-TR';

/** The part of the Web Speech API that is used. TypeScript has only its events. */
interface Recognition {
  lang: string;
  interimResults: boolean;
  processLocally: boolean;
  onresult(event: SpeechRecognitionEvent): void;
  onerror(event: SpeechRecognitionErrorEvent): void;
  onend(): void;
  start(): void;
  stop(): void;
  abort(): void;
}

interface Recogniser {
  new (): Recognition;
  available?(options: { langs: string[]; processLocally: boolean }): Promise<string>;
}

const browser = globalThis as { SpeechRecognition?: Recogniser; webkitSpeechRecognition?: Recogniser };
const Recogniser = browser.SpeechRecognition ?? browser.webkitSpeechRecognition;

export const speech: DeviceSpeech = {
  isAvailable: () => Boolean(Recogniser) && isSecureContext,

  async place() {
    const local = await Recogniser?.available?.({ langs: [TURKISH], processLocally: true }).catch(() => null);
    return local === 'available' ? 'device' : 'service';
  },

  // The browser asks when listening starts.
  askPermission: async () => true,

  // One utterance at a time: in continuous mode Chrome on Android repeats the earlier words in each result.
  listen(place, { onWords, onEnd }) {
    const recognition = new (Recogniser as Recogniser)();
    let fault: string | undefined;
    recognition.lang = TURKISH;
    recognition.interimResults = true;
    recognition.processLocally = place === 'device';
    recognition.onresult = ({ results }) =>
      onWords(Array.from(results, (result) => result[0]?.transcript).join(''), false);
    recognition.onerror = ({ error }) => void (fault = error);
    recognition.onend = () => onEnd(fault);
    recognition.start();
    return recognition;
  },
};
