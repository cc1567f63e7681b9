// The words by which dealers search for a published listing. They have a narrow table of their own,
// since a search of My Quotes reads them for every car that the dealership ever quoted on.
import { carWordsOf, readCarSearch } from '@dealer-car-buying/rules/search';
import { sql } from 'kysely';

/** The facts are frozen at publish, so only that and the erasure of the suburb call this. */
export async function save(db, listingId) {
  const car = await db
    .selectFrom('listings as l')
    .leftJoin('sellerContacts as place', 'place.listingId', 'l.id')
    .selectAll('l')
    .select('place.suburb')
    .where('l.id', '=', listingId)
    .where('l.publishedAt', 'is not', null)
    .executeTakeFirst();
  if (!car) return;
  const words = carWordsOf(car);
  await db
    .insertInto('listingWords')
    .values({ listingId, words, registration: car.registration })
    .onConflict((conflict) => conflict.column('listingId').doUpdateSet({ words }))
    .execute();
}

/** Whether the listing whose id is in `column` fits a typed search, as `searchFor` would say. */
export function fitsSearch(column, typed) {
  const { terms, code } = readCarSearch(typed);
  if (!code) return sql`1 = 0`;
  const beginsAWord = (start) => sql`words like ${`% ${start}%`}`;
  const fitsTerm = (starts) => sql`(${sql.join(starts.map(beginsAWord), sql` or `)})`;
  // As a value and not a join, so that PostgreSQL never reads the words of all listings.
  return sql`(select ${sql.join(terms.map(fitsTerm), sql` and `)} or ${beginsAWord(code)}
                or registration like ${`%${code.toUpperCase()}%`}
              from "listingWords" where "listingId" = ${sql.ref(column)})`;
}
