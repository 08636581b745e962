import type { ChildProcess } from 'node:child_process';
import pLimit from 'p-limit';
import { forkEntry } from '../../fork-entry';
import { Interrupted } from '../text-model';
import { PATIENCE_MS, PictureFailure, type Studio } from './image-model';

export interface StudioRequest {
  call: Exclude<keyof Studio, 'stop'>;
  input: unknown;
}
export type StudioReply = { value: unknown } | { failure: string };

const IDLE_MS = 120_000;

/**
 * The studio in a process of its own, so that neither its work nor its crash reaches the API.
 * It starts at the first call, and at the first after it has died. It ends when idle, and so frees its memory.
 */
export class StudioProcess implements Studio {
  readonly #inTurn = pLimit(1);
  #child?: ChildProcess;
  #timer?: NodeJS.Timeout;
  #stopped = false;

  constructor(private readonly contentDir: string) {}

  illustrate: Studio['illustrate'] = (input) => this.#call({ call: 'illustrate', input });
  describe: Studio['describe'] = (input) => this.#call({ call: 'describe', input });
  frame: Studio['frame'] = (input) => this.#call({ call: 'frame', input });

  get pid(): number | undefined {
    return this.#child?.pid;
  }

  stop(): void {
    this.#stopped = true;
    this.#end();
  }

  #call<Value>(request: StudioRequest): Promise<Value> {
    return this.#inTurn(async () => {
      if (this.#stopped) throw new Interrupted();
      this.#endAfter(PATIENCE_MS);
      const reply = await replyOf((this.#child ??= this.#start()), request);
      this.#endAfter(IDLE_MS);
      if ('value' in reply) return reply.value as Value;
      throw this.#stopped ? new Interrupted() : new PictureFailure(reply.failure);
    });
  }

  #start(): ChildProcess {
    const child = forkEntry('studio', [this.contentDir]);
    const forget = (): void => void (this.#child === child && this.#end());
    return child.on('exit', forget).on('error', forget);
  }

  #endAfter(ms: number): void {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.#end(), ms).unref();
  }

  #end(): void {
    this.#child?.kill('SIGKILL');
    this.#child = undefined;
  }
}

function replyOf(child: ChildProcess, request: StudioRequest): Promise<StudioReply> {
  return new Promise((resolve) => {
    const died = (): void => answer({ failure: 'crashed' });
    const answer = (reply: StudioReply): void => {
      child.off('message', answer).off('exit', died).off('error', died);
      resolve(reply);
    };
    child.on('message', answer).on('exit', died).on('error', died).send(request);
  });
}
