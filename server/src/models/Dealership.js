// Dealerships and their buying profiles.
import { licenceKeyOf } from '@dealer-car-buying/rules/dealerships';
import { spellingKey } from '@dealer-car-buying/rules/typed';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { compileOnce } from '../tuning/compileOnce.js';
import { NOBODY_HAS_JOINED } from './Member.js';
import { fetchPage } from './paging.js';
import { holdsText } from './searching.js';

const fromRow = (row) =>
  row && {
    ...row,
    states: JSON.parse(row.states),
    bodyTypes: JSON.parse(row.bodyTypes),
    makes: JSON.parse(row.makes),
  };

// JSON.stringify keeps undefined as it is, and Kysely leaves such a column alone.
const toRow = (values) => ({
  ...values,
  sortName: values.name && spellingKey(values.name),
  licenceKey: values.licenceNumber && licenceKeyOf(values.licenceNumber),
  states: JSON.stringify(values.states),
  bodyTypes: JSON.stringify(values.bodyTypes),
  makes: JSON.stringify(values.makes),
});

export const insert = async (db, values) =>
  fromRow(
    await db
      .insertInto('dealerships')
      .values(toRow({ id: newId(), status: 'active', ...values }))
      .returningAll()
      .executeTakeFirst(),
  );

export const find = async (db, id) =>
  fromRow(await db.selectFrom('dealerships').selectAll().where('id', '=', id).executeTakeFirst());

/** Those that have this licence, however it is spaced, with closed ones last. */
export const listByLicence = (db, licenceNumber) =>
  db
    .selectFrom('dealerships')
    .select(['id', 'name', 'status'])
    .where('licenceKey', '=', licenceKeyOf(licenceNumber))
    .orderBy(sql`status = 'closed'`)
    .execute();

const bumpVersion = compileOnce((db, { id }) =>
  db
    .updateTable('dealerships')
    .set({ version: sql`version + 1` })
    .where('id', '=', id)
    .returningAll(),
);

/** Holds the dealership's row until the transaction ends, so that its status cannot change. */
export const lock = async (db, id) => fromRow((await bumpVersion(db, { id }))[0]);

export const update = async (db, id, values) =>
  fromRow(
    await db
      .updateTable('dealerships')
      .set(toRow(values))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirst(),
  );

/** The dealerships worth running the routing rule on, for a listed state and body type. */
export async function listCandidates(db, { state, bodyType }) {
  const rows = await db
    .selectFrom('dealerships')
    .select(['id', 'status', 'states', 'bodyTypes', 'makes'])
    .where('states', 'like', `%"${state}"%`)
    .where('bodyTypes', 'like', `%"${bodyType}"%`)
    .execute();
  return rows.map(fromRow);
}

export async function listActiveProfiles(db) {
  const rows = await db
    .selectFrom('dealerships')
    .select(['states', 'bodyTypes', 'makes'])
    .where('status', '=', 'active')
    .execute();
  return rows.map(fromRow);
}

const NEVER_SIGNED_IN = sql`(d.status <> 'closed' and ${NOBODY_HAS_JOINED})`;

export async function listPage(db, { q, status, neverSignedIn, cursor }) {
  const query = db
    .selectFrom('dealerships as d')
    .selectAll()
    .select(NEVER_SIGNED_IN.as('neverSignedIn'))
    .$if(Boolean(neverSignedIn), (all) => all.where(NEVER_SIGNED_IN))
    .$if(Boolean(status), (all) => all.where('status', '=', status))
    .$if(Boolean(q), (all) =>
      all.where((eb) =>
        eb.or([
          holdsText('name', q),
          holdsText('sortName', spellingKey(q) || q),
          holdsText('licenceKey', licenceKeyOf(q) || q),
        ]),
      ),
    );
  const { rows, next } = await fetchPage(
    query,
    { by: 'sortName', key: 'id', direction: 'asc' },
    cursor,
  );
  return { rows: rows.map(fromRow), next };
}
