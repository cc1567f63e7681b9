// The cars that a seller has texted about. A row changes only under its thread's lock.
import { sql } from 'kysely';
import { compileOnce } from '../tuning/compileOnce.js';

const JSON_COLUMNS = ['facts', 'sources', 'course'];

const converted = (car, convert) =>
  Object.fromEntries(JSON_COLUMNS.map((name) => [name, convert(car[name])]));

const toCar = (row) => ({ ...row, ...converted(row, JSON.parse) });

const toRow = ({ pictureCount, ...car }) => ({ ...car, ...converted(car, JSON.stringify) });

const selectCars = (db) =>
  db
    .selectFrom('cars')
    .selectAll()
    .select(
      sql`(select count(*) from "smsPictures" p
           where p.phone = cars.phone and p."carId" = cars.id and p."isVin" = 0 and p."storageKey" is not null)`.as(
        'pictureCount',
      ),
    )
    .orderBy('id');

const selectOfPhone = compileOnce((db, { phone }) => selectCars(db).where('phone', '=', phone));

/** A phone's cars, oldest first, each with how many photos it has. */
export const listOfPhone = async (db, phone) => (await selectOfPhone(db, { phone })).map(toCar);

export const listOfPhones = async (db, phones) =>
  (await selectCars(db).where('phone', 'in', phones).execute()).map(toCar);

export const insert = (db, car) => db.insertInto('cars').values(toRow(car)).execute();

export const update = (db, car) =>
  db.updateTable('cars').set(toRow(car)).where('id', '=', car.id).execute();

export const listDue = (db, now, limit) =>
  db
    .selectFrom('cars')
    .select(['id', 'phone', 'listingId'])
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(limit)
    .execute();

export const postpone = (db, id, dueAt) =>
  db.updateTable('cars').set({ dueAt }).where('id', '=', id).execute();
