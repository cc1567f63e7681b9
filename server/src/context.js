// Builds what every service is handed: the database, the clock, the settings and the adapters.
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { createClock } from './adapters/clock.js';
import { createImages } from './adapters/images.js';
import { createMailer } from './adapters/mail.js';
import { createPhotoStore } from './adapters/photoStore/index.js';
import { createSpool } from './adapters/spool.js';
import { createWorkers } from './adapters/workers.js';
import { openDatabase } from './db/openDatabase.js';
import { openSignals } from './db/signals.js';
import { transact } from './db/transact.js';
import { connectGateway } from './gateways/index.js';
import { createCaches } from './tuning/caches/index.js';
import { createStreamHub } from './services/notifications/index.js';
import { createRequestRates, createServerState } from './services/operations/index.js';
import { createSending, finishSending } from './services/sms/index.js';
import { sellerNews } from './services/sellers/index.js';
import { createBatches } from './utils/batches.js';
import { createLog } from './utils/log.js';

// Few enough that an acceptance never waits long for the listing's lock.
const QUOTES_A_BATCH = 40;
// Few enough that serving a batch's requests holds up the next for only a few milliseconds.
const REQUESTS_A_BATCH = 20;

/**
 * What every service is handed. Inside `transact` it is called `tx`: its `db` is then the
 * transaction, and `signal(message)` queues a signal for after the commit.
 *
 * @typedef {object} Context
 * @property {object} settings The environment, as config/settings.js read it.
 * @property {import('kysely').Kysely} db For models alone to query.
 * @property {(work: (tx: Context) => Promise) => Promise} transact Runs one use case.
 * @property {{ now: () => number }} clock The only source of the time, in milliseconds.
 * @property {object} signals Tells every process that something changed. A signal can be lost.
 * @property {object} streams The event streams that this process holds open.
 * @property {object} sms The gateway. `isLocal` says that no text leaves the server.
 * @property {?object} mailer Null when no mail server is set.
 * @property {object} photoStore Files by key, on disk or in S3.
 * @property {object} images Opens pictures, in other processes.
 * @property {object} spool Where an upload waits on disk.
 * @property {object} workers Does slow work, such as hashing a password, on other threads.
 * @property {object} sellerNews How a listing's use cases tell the seller's conversation.
 * @property {string} publicUrl The address in links.
 */

/** `overrides` replaces any of the parts, as tests do with the clock. */
export async function openContext(settings, overrides = {}) {
  const log = overrides.log ?? createLog(settings.LOG_LEVEL);
  const db = await openDatabase(settings, log);
  const workers = overrides.workers ?? createWorkers();
  const context = {
    settings,
    log,
    db,
    clock: createClock(log),
    signals: await openSignals(settings.DATABASE_URL, log),
    workers,
    images: createImages(),
    spool: createSpool(settings),
    photoStore: createPhotoStore(settings),
    mailer: createMailer(settings),
    sms: connectGateway(settings),
    // What this process remembers. Each is explained where it is used, and safe to lose.
    unmailedCodes: new LRUCache({ max: 1000 }),
    caches: createCaches(),
    batchQuotes: createBatches(QUOTES_A_BATCH),
    batchSessions: createBatches(REQUESTS_A_BATCH),
    batchPhotos: createBatches(REQUESTS_A_BATCH),
    journalInTurn: pLimit(1),
    sending: createSending(),
    phonesBeingRead: new Map(),
    requestRates: createRequestRates(),
    sellerNews,
    serverState: createServerState(),
    transact: (work) => transact(context, work),
    ...overrides,
  };
  context.startedAt = context.clock.now();
  context.streams = createStreamHub(context);
  return context;
}

export async function closeContext({ db, images, mailer, sending, signals, streams, workers }) {
  await Promise.all([streams.close(), finishSending(sending)]);
  mailer?.close();
  await Promise.all([signals.close(), workers.close(), images.close()]);
  await db.destroy();
}
