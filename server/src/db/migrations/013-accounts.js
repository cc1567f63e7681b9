// Sign-ins that end when unused, licences that are compared however they are spaced, what became of
// an invitation, a history that keeps the names of its time, what an erasure leaves, and the report.
import { PROFILE_FIELDS } from '@dealer-car-buying/rules/routing';
import { spellingKey } from '@dealer-car-buying/rules/typed';
import { sql } from 'kysely';
import { addColumns, createIndex, createTable } from '../schema.js';

const FLAG = 'smallint not null default 0';

async function upgradeSessions(db) {
  await addColumns(db, 'sessions', { usedAt: 'bigint not null default 0' });
  // Their last use is not known, so the upgrade signs nobody out.
  await db.updateTable('sessions').set({ usedAt: Date.now() }).execute();
}

async function upgradeDealerships(db) {
  await addColumns(db, 'dealerships', { licenceKey: `text not null default ''` });
  const rows = await db
    .selectFrom('dealerships')
    .select(['id', 'licenceNumber', 'makes'])
    .execute();
  for (const { id, licenceNumber, makes } of rows) {
    // Several makes that were stored as one matched no car.
    const { value } = PROFILE_FIELDS.makes.read(JSON.parse(makes));
    await db
      .updateTable('dealerships')
      .set({ licenceKey: spellingKey(licenceNumber), makes: JSON.stringify(value) ?? makes })
      .where('id', '=', id)
      .execute();
  }
  // Not unique, since a database may already hold a licence twice.
  await createIndex(db, 'dealershipsByLicence', 'dealerships', ['licenceKey']);
}

async function upgradeMembers(db) {
  await addColumns(db, 'members', {
    hasJoined: FLAG,
    invitedUntil: 'bigint',
    invitationBounced: FLAG,
  });
  await sql`update members set "hasJoined" = 1 where status = 'active' or id in
    (select "actorId" from events where "listingId" is null and kind = 'member_joined')`.execute(
    db,
  );
  await sql`update members set "invitedUntil" =
    (select max("expiresAt") from "accessCodes" where "memberId" = members.id)
    where status = 'pending'`.execute(db);
  await createIndex(db, 'joinedMembers', 'members', ['dealershipId'], { where: '"hasJoined" = 1' });
  await createIndex(db, 'pendingMembers', 'members', ['email'], { where: `status = 'pending'` });
  await createIndex(db, 'accessCodesByIssuer', 'accessCodes', ['issuedById']);
}

async function upgradeEvents(db) {
  await addColumns(db, 'events', { actorName: 'text' });
  await sql`update events set "actorName" =
    (select "displayName" from members where id = events."actorId")
    where "actorId" is not null`.execute(db);

  // Each change of name was recorded, so undoing them, the latest first, gives the earlier names.
  await createIndex(db, 'eventsByActor', 'events', ['actorId']);
  const edits = await db
    .selectFrom('events')
    .select(['id', 'actorId', 'at', 'details'])
    .where('listingId', 'is', null)
    .where('kind', '=', 'member_edited')
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .execute();
  for (const { id, actorId, at, details } of edits) {
    const renaming = JSON.parse(details).changes.find(({ field }) => field === 'displayName');
    if (!renaming) continue;
    await db
      .updateTable('events')
      .set({ actorName: renaming.from })
      .where('actorId', '=', actorId)
      .where(sql`(at, id) <= (${at}, ${id})`)
      .execute();
  }
  await db.schema.dropIndex('eventsByActor').execute();

  // It carries what the trail is filtered by, so that a filter need not read the events themselves.
  await createIndex(db, 'auditTrail', 'events', ['at', 'id', 'kind', 'dealershipId'], {
    where: 'not ("listingId" is not null)',
  });
}

async function createErasureRecords(db) {
  await addColumns(db, 'listings', { sellerErasedAt: 'bigint' });
  await createTable(db, 'erasedPhones', { mark: 'text not null', at: 'bigint not null' });
  await createIndex(db, 'erasedPhonesByMark', 'erasedPhones', ['mark']);
  await createTable(db, 'erasedCars', { textedAt: 'bigint not null', listingId: 'uuid' });
  await db.insertInto('counters').values({ name: 'erasures', value: 0 }).execute();
}

async function indexForReport(db) {
  const texted = { where: '"textedAt" is not null' };
  for (const table of ['cars', 'erasedCars']) {
    await createIndex(db, `${table}ByFirstText`, table, ['textedAt'], texted);
    await createIndex(db, `${table}FirstTexts`, table, ['listingId', 'textedAt'], texted);
  }
  await createIndex(
    db,
    'publishedListings',
    'listings',
    ['publishedAt', 'state', 'bodyType', 'lastOfferNumber', 'createdAt', 'relistedFromId', 'id'],
    { where: '"publishedAt" is not null' },
  );
  await createIndex(db, 'dealAmounts', 'deals', ['acceptedAt', 'amount']);
  await createIndex(db, 'completedDeals', 'deals', ['completedAt'], {
    where: '"completedAt" is not null',
  });
}

export async function up(db) {
  await upgradeSessions(db);
  await upgradeDealerships(db);
  await upgradeMembers(db);
  await upgradeEvents(db);
  await createErasureRecords(db);
  await indexForReport(db);
}
