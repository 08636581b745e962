// The embedded model's own process, so that neither its work nor its crash reaches the API.
import pLimit from 'p-limit';
import { serveParent } from '../fork-entry';
import type { Calls, Reply, Request } from '../services/text-model/embedded/calls';
import { llamaRunner } from '../services/text-model/embedded/llama-runner';
import { fetchModel } from '../services/text-model/embedded/model-file';
import { ModelFailure } from '../services/text-model/text-model';

serveParent();
// node-llama-cpp prints some warnings past its logger. The server says what went wrong.
console.warn = console.info = () => undefined;

const calls: Calls = { fetch: fetchModel, ...llamaRunner() };
const running = new Map<number, AbortController>();
const inTurn = pLimit(1);
const reply = (message: Reply): void => void process.send?.(message);

async function run(id: number, call: keyof Calls, input: unknown, signal: AbortSignal): Promise<void> {
  let failure: string | undefined;
  try {
    for await (const value of calls[call](input as never, signal)) reply({ id, value });
  } catch (error) {
    // Only a code leaves this process: a library's message may quote her dream.
    failure = error instanceof ModelFailure ? error.code : `${call}_failed`;
  }
  running.delete(id);
  reply({ id, done: true, failure });
}

process.on('message', (request: Request) => {
  if ('cancel' in request) return running.get(request.id)?.abort();
  const controller = new AbortController();
  running.set(request.id, controller);
  void inTurn(run, request.id, request.call, request.input, controller.signal);
});
