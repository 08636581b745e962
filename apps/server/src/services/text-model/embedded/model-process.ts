import { EventEmitter, on } from 'node:events';
import { forkEntry } from '../../../fork-entry';
import { ModelFailure } from '../text-model';
import type { Calls, Reply, Request } from './calls';

type Input<Name extends keyof Calls> = Parameters<Calls[Name]>[0];
type Output<Name extends keyof Calls> =
  ReturnType<Calls[Name]> extends AsyncIterable<infer Value> ? Value : never;

/** A process that goes on for so long with a cancelled call is stuck. */
const STUCK_MS = 20_000;

/** The server's end of one run of `entries/text-model.ts`. */
export class ModelProcess {
  readonly #child = forkEntry('text-model');
  readonly #replies = new EventEmitter();
  #lastId = 0;
  #alive = true;
  readonly pid = this.#child.pid;
  readonly ended = new Promise<void>((resolve) =>
    this.#child.once('exit', resolve).on('error', () => resolve()),
  );

  constructor() {
    this.#child.on('message', (reply: Reply) => this.#replies.emit(String(reply.id), reply));
    void this.ended.then(() => {
      this.#alive = false;
      for (const id of this.#replies.eventNames())
        if (id !== 'error') this.#replies.emit(id, { done: true, failure: 'crashed' });
    });
  }

  async *call<Name extends keyof Calls>(
    call: Name,
    input: Input<Name>,
    signal?: AbortSignal,
  ): AsyncGenerator<Output<Name>> {
    if (!this.#alive) throw new ModelFailure('crashed');
    const id = ++this.#lastId;
    const replies = on(this.#replies, String(id), { signal }) as AsyncIterable<[Reply]>;
    let done = false;
    let watchdog: NodeJS.Timeout | undefined;
    const watch = (reply: Reply): void => {
      if (!('done' in reply)) return;
      done = true;
      clearTimeout(watchdog);
      this.#replies.off(String(id), watch);
    };
    this.#replies.on(String(id), watch);
    this.#send({ id, call, input });
    try {
      for await (const [reply] of replies) {
        if ('value' in reply) yield reply.value as Output<Name>;
        else if (reply.failure) throw new ModelFailure(reply.failure);
        else return;
      }
    } finally {
      if (!done) {
        this.#send({ id, cancel: true });
        watchdog = setTimeout(() => void this.kill(), STUCK_MS).unref();
      }
    }
  }

  /** Everything that a call yields. */
  async all<Name extends keyof Calls>(call: Name, input: Input<Name>): Promise<Output<Name>[]> {
    const values = [];
    for await (const value of this.call(call, input)) values.push(value);
    return values;
  }

  kill(): Promise<void> {
    this.#child.kill('SIGKILL');
    return this.ended;
  }

  #send(request: Request): void {
    // A message to a process that has died is lost, and `ended` fails the call.
    this.#child.send(request, () => undefined);
  }
}
