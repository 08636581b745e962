import { mkdirSync } from 'node:fs';
import { ContentFolder } from '@ruya/content';
import { loadInterpreter } from '@ruya/interpreter';
import type { FastifyInstance } from 'fastify';
import type { Clock as QueueClock } from 'pg-boss';
import { systemClock, type Clock } from './clock';
import { Changes } from './db/changes';
import type { Db } from './db/database';
import { isAnswering } from './db/is-answering';
import { openDatabase } from './db/open';
import { Queue } from './db/queue';
import { createAuth } from './features/auth';
import { compatibilityRoutes } from './features/compatibility/routes';
import { prepareCompatibility } from './features/compatibility/rows';
import { resumeRestoredJobs } from './features/backup/resume-jobs';
import { createDreams } from './features/dreams';
import { sampleTasks } from './features/dreams/sample-dreams';
import { exportParts } from './features/export/parts';
import { exportRoutes } from './features/export/routes';
import { createHoroscopes } from './features/horoscopes';
import { horoscopeRoutes } from './features/horoscopes/routes';
import { createMoods } from './features/moods';
import { loadMoodContent } from './features/moods/mood-content';
import { scheduleMorningPush } from './features/notifications/morning-push';
import { notificationRoutes } from './features/notifications/routes';
import { patternRoutes } from './features/patterns/routes';
import { privacyRoutes } from './features/privacy/routes';
import { createPictures } from './features/pictures';
import { profileRoutes } from './features/profile/routes';
import { createReadings } from './features/readings';
import { loadCardContent } from './features/readings/card-content';
import { reportRoutes } from './features/reports/routes';
import { symbolRoutes } from './features/symbols/routes';
import { loadCatalogue } from './features/tests/catalogue';
import { testRoutes } from './features/tests/routes';
import { WaitingRoom } from './features/waiting/waiting-room';
import { drain } from './http/drain';
import { createHttpServer } from './http/http-server';
import type { Log } from './log';
import { createSecret, keptKey } from './secret';
import { createImageModel, StudioProcess } from './services/image-model';
import { createMailer } from './services/mailer/mailer';
import { diskStore } from './services/media-store';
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
  metricsUrl?: string;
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
  const compatibility = prepareCompatibility(content);
  const moodContent = loadMoodContent(content);
  const catalogue = loadCatalogue(content);

  const database = await openDatabase(settings, log);
  await database.migrate();
  const { db } = database;
  const queue = new Queue(database, log, options.queueClock);
  const changes = new Changes();
  const room = new WaitingRoom({ db, clock, queue, changes, log }, { model: modelSlots(settings) });
  const models = createTextModels(settings, { log, clock, role, samples: () => sampleTasks(interpreter) });
  // No heartbeat can be sent while the embedded database rewrites a table.
  queue.define('vacuum', { schedule: '0 4 * * *', retryDelay: 600, heartbeatSeconds: 600 }, () =>
    database.vacuum(),
  );
  const horoscopes = createHoroscopes({ db, clock, queue, models, content });
  const push = options.push ?? (await createPushSender(settings, log));
  scheduleMorningPush({ db, clock, queue, push, horoscopes });

  let url = '';
  const publicUrl = (): string => settings.PUBLIC_URL ?? url;
  const media = diskStore(settings.DATA_DIR);
  const imageModel = createImageModel(settings.IMAGE_MODEL, new StudioProcess(content.dir));
  const pictures = createPictures({ room, secret, interpreter, media, model: imageModel });
  const auth = createAuth({ db, clock, queue, secret, mailer, log, publicUrl, erase: pictures.erase });
  let stopping = false;
  const isReady = async (): Promise<boolean> => !stopping && isAnswering(db);
  const http = await createHttpServer(settings, log, {
    isReady,
    identify: auth.identify,
    routes: [
      ...auth.routes,
      privacyRoutes(settings, log),
      profileRoutes({ db, clock }),
      createDreams({ db, clock, room, interpreter, models, pictures }),
      pictures.routes,
      exportRoutes({ db, clock, parts: exportParts(media) }),
      patternRoutes({ db, clock, interpreter }),
      horoscopeRoutes(horoscopes),
      compatibilityRoutes(compatibility),
      createMoods({ db, clock, room, models, moodContent }),
      notificationRoutes({ db }),
      testRoutes({ db, clock, catalogue }),
      reportRoutes({ db, clock, compatibility }),
      symbolRoutes(interpreter.lexicon),
      ...createReadings({ db, clock, room, models, content, cards }),
    ],
  });

  const metrics =
    settings.METRICS_PORT === undefined
      ? undefined
      : (await import('./http/metrics')).createMetricsServer({ db, queue, http, isReady });

  await queue.start({ work: role !== 'api' });
  await changes.start(queue);
  await resumeRestoredJobs(db, queue);
  if (role !== 'worker') url = await http.listen({ port: settings.PORT, host: settings.HOST });
  const metricsUrl = await metrics?.listen({ port: settings.METRICS_PORT, host: settings.METRICS_HOST });

  async function stop(): Promise<void> {
    stopping = true;
    await Promise.all([drain(http), changes.stop()]);
    await queue.stop();
    imageModel.stop();
    await models.stop();
    await metrics?.close();
    await database.close();
  }
  return { url, metricsUrl, http, db, queue, stop };
}
