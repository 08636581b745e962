import { turkeyInstant } from '@ruya/core';
import { createLog } from '../log';
import { startServer, type Server, type ServerOptions } from '../server';
import { readSettings } from '../settings';
import { Client } from './client';
import { rememberedContent } from './remembered-content';
import { createScratch } from './scratch';

export interface TestServer {
  /** The running server; another after `restart`. */
  server: Server;
  dataDir: string;
  /** Set where the tests run on PostgreSQL. */
  databaseUrl?: string;
  /** Not signed in. `await guest.signUp()` gives a user with a profile. */
  guest: Client;
  /** All that was logged. */
  logged: string[];
  /** Moves the features' clock, which then runs on. Takes Türkiye time: `setTime('2027-02-01', '00:30')`. */
  setTime(date: string, time: string): void;
  /** Stops it and starts it on the same data, with these settings changed. */
  restart(env?: NodeJS.ProcessEnv): Promise<void>;
  close(): Promise<void>;
}

/** The whole server in this process, on loopback, with a database of its own. */
export async function startTestServer(
  env: NodeJS.ProcessEnv = {},
  options: Partial<ServerOptions> = {},
): Promise<TestServer> {
  const scratch = await createScratch();
  const logged: string[] = [];
  let offset = 0;
  const start = (changed?: NodeJS.ProcessEnv): Promise<Server> =>
    startServer({
      settings: readSettings({ ...scratch.env, ...env, ...changed }),
      log: createLog('debug', { write: (line) => void logged.push(line) }),
      clock: () => new Date(Date.now() + offset),
      content: rememberedContent,
      ...options,
    });

  const test: TestServer = {
    server: await start(),
    dataDir: scratch.env.DATA_DIR,
    databaseUrl: scratch.env.DATABASE_URL,
    guest: new Client(() => test.server.url),
    logged,
    setTime: (date, time) => void (offset = turkeyInstant(date, time).getTime() - Date.now()),
    async restart(changed) {
      await test.server.stop();
      test.server = await start(changed);
    },
    close: () => test.server.stop().then(scratch.remove),
  };
  return test;
}
