// A thread's cars and tasks become records, in place of one enquiry and one reason for staff.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { addColumns, createIndex, createTable } from '../schema.js';

const THREAD = 'text not null references threads';
const FLAG = 'smallint not null default 0';
const JSON_OBJECT = `text not null default '{}'`;
const BATCH_SIZE = 500;

const OLD_QUESTIONS = ['registration', 'state', 'odometerKm', 'askingPrice', 'name', 'suburb'];
const OLD_COLUMNS = {
  threads: [
    ...['enquiry', 'listingId', 'facts', 'isAsking', 'unclearCount', 'activeAt'],
    ...['wantsToWithdraw', 'staffReason', 'queue', 'waitingSince'],
  ],
  smsPictures: ['enquiry', 'listingId'],
};

async function createCars(db) {
  await createTable(db, 'cars', {
    id: 'uuid primary key',
    phone: THREAD,
    stage: `text not null check (stage in ('asking', 'confirming', 'ready', 'drafted', 'over'))`,
    facts: JSON_OBJECT,
    // The id of the text that each fact came from.
    sources: JSON_OBJECT,
    // What the questions have to remember about it.
    course: JSON_OBJECT,
    listingId: 'uuid references listings',
    // When a seller's own text began it.
    textedAt: 'bigint',
    since: 'bigint not null',
    dueAt: 'bigint',
  });
  await createIndex(db, 'carsByPhone', 'cars', ['phone']);
  await createIndex(db, 'carsByTimer', 'cars', ['dueAt'], { where: '"dueAt" is not null' });
  await createIndex(db, 'unlistedCars', 'cars', ['stage', 'phone', 'since'], {
    where: `stage <> 'drafted' and stage <> 'over'`,
  });
}

async function createTasks(db) {
  await createTable(db, 'tasks', {
    id: 'uuid primary key',
    phone: THREAD,
    kind: 'text not null',
    messageId: 'uuid',
    carId: 'uuid',
    listingId: 'uuid references listings',
    note: 'text',
    // A detail that differs from the listing's, as JSON.
    change: 'text',
    openedAt: 'bigint not null',
    closedAt: 'bigint',
    // Null when its own remedy closed it.
    closedById: 'uuid references members',
  });
  await createIndex(db, 'tasksByPhone', 'tasks', ['phone']);
  await createIndex(db, 'openTasks', 'tasks', ['phone', 'openedAt'], {
    where: '"closedAt" is null',
  });
}

async function addNewColumns(db) {
  await addColumns(db, 'threads', {
    paused: FLAG,
    name: 'text',
    // The car last spoken of.
    carId: 'uuid',
    course: JSON_OBJECT,
    // Since when a menu or a text from staff has gone unanswered.
    awaitedSince: 'bigint',
  });
  await createIndex(db, 'pausedThreads', 'threads', ['phone', 'consentAt'], {
    where: 'paused = 1',
  });
  await createIndex(db, 'awaitedThreads', 'threads', ['awaitedSince', 'phone'], {
    where: '"awaitedSince" is not null',
  });
  await addColumns(db, 'smsPictures', { carId: 'uuid', isVin: FLAG });
  await addColumns(db, 'menus', { minorDueAt: 'bigint' });
  await createIndex(db, 'menusByminorDueAt', 'menus', ['minorDueAt'], {
    where: '"minorDueAt" is not null',
  });
  await addColumns(db, 'listings', {
    financeOwing: 'smallint',
    writtenOff: 'smallint',
    sellerConditionWords: 'text',
  });
}

/** Each listing that has not been relisted becomes a car with the listing's own id. */
async function moveListedCars(db) {
  await sql`
    insert into cars (id, phone, stage, facts, "listingId", "textedAt", since)
    select l.id, t.phone,
      case when l.status in ('draft', 'verified', 'open') then 'drafted' else 'over' end,
      case when t."listingId" = l.id then t.facts else '{}' end,
      l.id,
      case when t."listingId" = l.id and t.facts <> '{}' and t.practice = 0 then l."createdAt" end,
      coalesce(l."endedAt", l."createdAt")
    from "sellerContacts" seller
    join listings l on l.id = seller."listingId"
    join threads t on t.phone = seller.phone
    where not exists (select 1 from listings later where later."relistedFromId" = l.id)`.execute(
    db,
  );
  await sql`
    update "smsPictures" set "carId" =
      (select id from cars where id = "smsPictures"."listingId" and phone = "smsPictures".phone)
    where "listingId" is not null`.execute(db);
  await sql`
    update threads set
      "carId" = (select id from cars where id = threads."listingId" and phone = threads.phone),
      "awaitedSince" = case when queue = 'waiting' and "isAsking" = 0 then "waitingSince" end,
      name = (select name from "sellerContacts" seller
              where seller.phone = threads.phone and name is not null
              order by seller."listingId" desc limit 1)`.execute(db);
}

function stageOf({ closed, canText, wantsToWithdraw, isAsking }, facts) {
  if (closed || !canText || (wantsToWithdraw && !isAsking)) return 'over';
  return !isAsking && OLD_QUESTIONS.every((name) => name in facts) ? 'ready' : 'asking';
}

/** An enquiry with no listing becomes a car that carries on from the question that stood. */
async function moveEnquiry(db, thread) {
  const { phone, question, enquiry } = thread;
  const all = JSON.parse(thread.facts);
  if (thread.listingId || !(question || Object.keys(all).length)) return null;
  const { name, ...facts } = all;
  const since = thread.activeAt ?? thread.lastAt;
  const car = { id: newId({ msecs: thread.lastAt }), stage: stageOf(thread, all) };
  const lastAnswered = OLD_QUESTIONS[OLD_QUESTIONS.indexOf(question) - 1];
  await db
    .insertInto('cars')
    .values({
      ...car,
      phone,
      facts: JSON.stringify(facts),
      course: JSON.stringify({ lastAnswered }),
      textedAt: thread.practice ? null : since,
      since,
      // The timer's job works out when it is really due.
      dueAt: car.stage === 'asking' ? since : null,
    })
    .execute();
  const course = JSON.stringify({ isHeld: car.stage === 'asking' && !thread.isAsking });
  await db
    .updateTable('threads')
    .set({ carId: car.id, name: name ?? thread.name, course })
    .where('phone', '=', phone)
    .execute();
  await db
    .updateTable('smsPictures')
    .set({ carId: car.id })
    .where((eb) => eb.and({ phone, enquiry }))
    .execute();
  return car;
}

async function lastTextId(db, phone, kind) {
  const status = kind === 'sendFailed' ? 'failed' : 'received';
  const text = await db
    .selectFrom('smsMessages')
    .select('id')
    .where((eb) => eb.and({ phone, status }))
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return text?.id ?? null;
}

/** The car and listing that a reason was about. The old wish to withdraw did not say. */
async function concernsOf(db, thread, kind, car) {
  if (kind === 'wantsToWithdraw') return {};
  const chosen =
    kind === 'choiceInDoubt' &&
    (await db
      .selectFrom('cars')
      .innerJoin('listings as l', 'l.id', 'cars.listingId')
      .select(['cars.id as carId', 'cars.listingId'])
      .where('cars.phone', '=', thread.phone)
      .where('l.choiceAt', 'is not', null)
      .executeTakeFirst());
  return chosen || { carId: car?.id ?? thread.carId, listingId: thread.listingId };
}

/** The stored reason becomes a task, and so does what it was hiding. */
async function moveReasons(db, thread, car) {
  const { phone, staffReason } = thread;
  const isOutdated =
    (staffReason === 'optedOut' && !thread.optedOut) || (staffReason === 'readyForDraft' && !car);
  const kinds = new Set([
    !isOutdated && (staffReason === 'anotherCar' ? 'message' : staffReason),
    thread.wantsToWithdraw && 'wantsToWithdraw',
    car?.stage === 'ready' && 'readyForDraft',
  ]);
  for (const kind of [...kinds].filter(Boolean)) {
    const concerns = await concernsOf(db, thread, kind, car);
    const messageId = await lastTextId(db, phone, kind);
    const openedAt = thread.waitingSince ?? thread.lastAt;
    await db
      .insertInto('tasks')
      .values({ id: newId(), phone, kind, messageId, openedAt, ...concerns })
      .execute();
  }
}

async function moveThreads(db) {
  const batchAfter = (phone) =>
    db
      .selectFrom('threads')
      .selectAll()
      .where('phone', '>', phone)
      .where(sql`("listingId" is null or "staffReason" is not null or "wantsToWithdraw" = 1)`)
      .orderBy('phone')
      .limit(BATCH_SIZE)
      .execute();
  for (
    let batch = await batchAfter('');
    batch.length;
    batch = await batchAfter(batch.at(-1).phone)
  ) {
    for (const thread of batch) await moveReasons(db, thread, await moveEnquiry(db, thread));
  }
}

export async function up(db) {
  await createCars(db);
  await createTasks(db);
  await addNewColumns(db);
  await moveListedCars(db);
  await moveThreads(db);
  await db.schema.dropIndex('threadsByQueue').execute();
  for (const [table, columns] of Object.entries(OLD_COLUMNS)) {
    for (const column of columns) await db.schema.alterTable(table).dropColumn(column).execute();
  }
}
