// Listings, as the use cases that change them see them.
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { isUniqueViolation } from '../db/dialect.js';
import { compileOnce } from '../tuning/compileOnce.js';

/**
 * A car offered to dealers. Besides these it has the fields of rules/src/listingFields.js. The
 * seller's name, phone and suburb are a row of their own.
 *
 * @typedef {object} Listing
 * @property {string} status As last recorded. `statusAt` in the rules gives the true one.
 * @property {?number} closesAt When quoting stops.
 * @property {?number} expiresAt When it expires: `closesAt`, or later while a choice waits.
 * @property {?number} choiceOfferNumber The offer that the seller texted, until staff act on it.
 * @property {?string} acceptedQuoteId Set when, and only when, it is accepted.
 * @property {number} quoteCount Its quotes that have not been withdrawn.
 * @property {number} lastOfferNumber The highest number given out. None is used twice.
 * @property {number} editVersion Goes up with each edit, so that a stale one is refused.
 * @property {number} version Goes up each time that the row is locked.
 */

const isOpen = sql`status = 'open'`;

export const insert = (db, values) =>
  db
    .insertInto('listings')
    .values({ id: newId(), status: 'draft', ...values })
    .returningAll()
    .executeTakeFirst();

export const find = (db, id) =>
  db.selectFrom('listings').selectAll().where('id', '=', id).executeTakeFirst();

export const findByKey = (db, { createdByStaffId, idempotencyKey }) =>
  db
    .selectFrom('listings')
    .selectAll()
    .where('createdByStaffId', '=', createdByStaffId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();

/** Starts every update of listings. The new version tells each process that its card is outdated. */
export const changing = (db) => db.updateTable('listings').set({ version: sql`version + 1` });

const bumpVersion = compileOnce((db, { id }) => changing(db).where('id', '=', id).returningAll());

/** Holds the listing's row until the transaction ends, and gives it as it then stands. */
export const lock = async (db, id) => (await bumpVersion(db, { id }))[0];

export const update = (db, id, values) =>
  changing(db).set(values).where('id', '=', id).returningAll().executeTakeFirst();

/** Like `update`, but gives null if the VIN is taken; the transaction must then be abandoned. */
export const claimVin = (db, id, values) =>
  update(db, id, values).catch((error) => {
    if (isUniqueViolation(error)) return null;
    throw error;
  });

export const listByVin = (db, vin) =>
  db
    .selectFrom('listings')
    .select(['id', 'status', 'expiresAt', 'createdAt', 'askingPrice'])
    .where('vin', '=', vin)
    .orderBy('createdAt', 'desc')
    .execute();

export const findRelisting = (db, id) =>
  db.selectFrom('listings').select('id').where('relistedFromId', '=', id).executeTakeFirst();

/** What routing needs of every listing that still takes quotes. */
export const listTakingQuotes = (db, now) =>
  db
    .selectFrom('listings')
    .select(['id', 'state', 'bodyType', 'make'])
    .where(isOpen)
    .where('closesAt', '>', now)
    .execute();

export const listDueToExpire = (db, now, limit) =>
  db
    .selectFrom('listings')
    .select('id')
    .where(isOpen)
    .where('expiresAt', '<=', now)
    .orderBy('expiresAt')
    .limit(limit)
    .execute();

/** Open listings not yet reminded of, with at most `lead` and 1/`parts` of their window left. */
export const listDueToRemind = (db, { now, lead, parts, limit }) =>
  db
    .selectFrom('listings')
    .select('id')
    .where(sql`status = 'open' and "closingRemindedAt" is null`)
    .where('closesAt', '<=', now + lead)
    .where(sql`("closesAt" - ${now}) * ${sql.lit(parts)} <= "closesAt" - "publishedAt"`)
    .orderBy('closesAt')
    .limit(limit)
    .execute();

/** A subquery of the listings that have ended but still have routings marked as waiting. */
export const leavingNewIds = (db) =>
  db.selectFrom('listings').select('id').where('leavingNew', '=', sql.lit(1));

export const listLeavingNew = (db, limit) => leavingNewIds(db).limit(limit).execute();

export const listDueToForget = (db, now, limit) =>
  db.selectFrom('listings').select('id').where('forgetRoutingAt', '<=', now).limit(limit).execute();

const addOffer = compileOnce((db, { id }) =>
  changing(db)
    .set({ lastOfferNumber: sql`"lastOfferNumber" + 1`, quoteCount: sql`"quoteCount" + 1` })
    .where('id', '=', id)
    .returning('lastOfferNumber'),
);

/** Counts one more standing quote, and resolves to its offer number. */
export const countNewOffer = async (db, id) => (await addOffer(db, { id }))[0].lastOfferNumber;
