import { mkdirSync } from 'node:fs';
import { ContentFolder } from '@ruya/content';
import { loadInterpreter } from '@ruya/interpreter';
import type { FastifyInstance } from 'fastify';
import type { Clock as QueueClock } from 'pg-boss';
import { systemClock, type Clock } from './clock';
import { Changes } from './db/changes';
import type { Db } from './db/database';
import { openDatabase } from './db/open';
import { Queue } from './db/queue';
import { createAuth } from './features/auth';
import { createDreams } from './features/dreams';
import { sampleTasks } from './features/dreams/sample-dreams';
import { createHoroscopes, horoscopeRoutes } from './features/horoscopes';
import { scheduleMorningPush } from './features/notifications/morning-push';
import { notificationRoutes } from './features/notifications/routes';
import { patternRoutes } from './features/patterns/routes';
import { profileRoutes } from './features/profile/routes';
import { createReadings } from './features/readings';
import { loadCardContent } from './features/readings/card-content';
import { symbolRoutes } from './features/symbols/routes';
import { loadCatalogue } from './features/tests/catalogue';
import { testRoutes } from './features/tests/routes';
import { WaitingRoom } from './features/waiting/waiting-room';
import { createHttpServer } from './http/http-server';
import type { Log } from './log';
import { createSecret, keptKey } from './secret';
import { createMailer } from './services/mailer/mailer';
import { createPushSender, type PushSender } from './services/push-sender';
import { createTextModels, modelSlots } from './services/text-model';
import type { Settings } from './settings';

export interface ServerOptions {
  settings: Settings;
  log: Log;
  /** One half of the server; both by default. */
  role?: 'api' | 'worker';
  clock?: Clock;
  queueClock?: QueueClock;
  content?: ContentFolder;
  push?: PushSender;
}

export interface Server {
  /** Where it listens. Empty for a worker. */
  url: string;
  http: FastifyInstance;
  db: Db;
  queue: Queue;
  stop(): Promise<void>;
}

/** Wires the server together: every feature is handed what it needs here, and nowhere else. */
export async function startServer(options: ServerOptions): Promise<Server> {
  const { settings, log, role, clock = systemClock, content = new ContentFolder() } = options;
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const secret = createSecret(settings.SECRET ?? keptKey(settings.DATA_DIR));
  const mailer = createMailer(settings);
  const interpreter = loadInterpreter(content);
  const cards = loadCardContent(content);
  const catalogue = loadCatalogue(content);

  const database = await openDatabase(settings, log);
  await database.migrate();
  const { db } = database;
  const queue = new Queue(database, log, options.queueClock);
  const changes = new Changes();
  const room = new WaitingRoom({ db, clock, queue, changes, log }, { model: modelSlots(settings) });
  const models = createTextModels(settings, { log, clock, role, samples: () => sampleTasks(interpreter) });
  queue.define('vacuum', { schedule: '0 4 * * *' }, () => database.vacuum());
  const horoscopes = createHoroscopes({ db, clock, queue, models, content });
  const push = options.push ?? (await createPushSender(settings, log));
  scheduleMorningPush({ db, clock, queue, push, horoscopes });

  let url = '';
  const publicUrl = (): string => settings.PUBLIC_URL ?? url;
  const afterDeletion = (): Promise<void> => Promise.resolve();
  const auth = createAuth({ db, clock, queue, secret, mailer, log, publicUrl, afterDeletion });
  const http = await createHttpServer(settings, log, {
    identify: auth.identify,
    routes: [
      ...auth.routes,
      profileRoutes({ db, clock }),
      createDreams({ db, clock, room, interpreter, models }),
      patternRoutes({ db, clock, interpreter }),
      horoscopeRoutes(horoscopes),
      notificationRoutes({ db }),
      testRoutes({ db, clock, catalogue }),
      symbolRoutes(interpreter.lexicon),
      ...createReadings({ db, clock, room, models, content, cards }),
    ],
  });

  await queue.start({ work: role !== 'api' });
  await changes.start(queue);
  if (role !== 'worker') url = await http.listen({ port: settings.PORT, host: settings.HOST });

  async function stop(): Promise<void> {
    await Promise.all([http.close(), changes.stop()]);
    await queue.stop();
    await models.stop();
    await database.close();
  }
  return { url, http, db, queue, stop };
}
