import { Client } from '../../apps/server/src/testing/client';
import { createScratch } from '../../apps/server/src/testing/scratch';
import { spawnServer } from '../../apps/server/src/testing/server-process';

export interface Server {
  url: string;
  /** Calls the API as nobody; `api.signUp()` makes a user. */
  api: Client;
  /** Stops the process, and starts another on the same port and data. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** `ruya serve` on a free port with empty data. It serves the web export in `WEB_DIR`, or apps/mobile/dist. */
export async function startServer(settings: NodeJS.ProcessEnv = {}): Promise<Server> {
  const scratch = await createScratch();
  const env = { ...scratch.env, ...settings };
  let running = await spawnServer(env);
  const { url } = running;
  return {
    url,
    api: new Client(() => url),
    async restart() {
      await running.stop();
      running = await spawnServer({ ...env, PORT: new URL(url).port });
    },
    async close() {
      await running.stop();
      await scratch.remove();
    },
  };
}
