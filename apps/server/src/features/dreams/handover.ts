import type { DreamReading, Finder } from '@ruya/interpreter';

const MOST_KEPT = 64;

/** Hands the finder's reading of a text from the request to its job. A job in another process reads it anew. */
export class Handover {
  readonly #readings = new Map<string, DreamReading>();

  constructor(private readonly finder: Finder) {}

  read(text: string): DreamReading {
    const reading = this.#readings.get(text) ?? this.finder.read(text);
    this.#readings.set(text, reading);
    const [oldest = ''] = this.#readings.keys();
    if (this.#readings.size > MOST_KEPT) this.#readings.delete(oldest);
    return reading;
  }

  take(text: string): DreamReading {
    const reading = this.read(text);
    this.#readings.delete(text);
    return reading;
  }
}
