// Keyset paging: a page continues after the sort value and key of the last row before it.
import { PAGE_SIZE } from '@dealer-car-buying/rules/limits';
import { sql } from 'kysely';

const expressionOf = (column) => (typeof column === 'string' ? sql.ref(column) : column);

/** Orders a query by `by`, then by the unique `key`, and limits it to one page and a row more. */
export function pageQuery(query, { by, key, direction = 'desc' }, cursor) {
  const [sortValue, sortKey] = [by, key].map(expressionOf);
  const after = sql.raw(direction === 'desc' ? '<' : '>');
  return query
    .select([sortValue.as('sortValue'), sortKey.as('sortKey')])
    .$if(Boolean(cursor), (rest) =>
      rest.where(sql`(${sortValue}, ${sortKey}) ${after} (${cursor[0]}, ${cursor[1]})`),
    )
    .orderBy(sortValue, direction)
    .orderBy(sortKey, direction)
    .limit(sql.lit(PAGE_SIZE + 1));
}

/** The rows of a `pageQuery` as `{ rows, next }`, where `next` is null on the last page. */
export function toPage(rows) {
  if (rows.length <= PAGE_SIZE) return { rows, next: null };
  const last = rows[PAGE_SIZE - 1];
  return { rows: rows.slice(0, PAGE_SIZE), next: [last.sortValue, last.sortKey] };
}

/** The rows of several queries as one. */
export const allOf = (queries) => queries.reduce((all, more) => all.unionAll(more));

/** One page out of the pages of a list's parts, each of which gives `sortValue` and `sortKey`. */
export function mergePages(db, pages, direction) {
  const rows = allOf(pages.map((page) => db.selectFrom(page.as('page')).selectAll()));
  const order = { by: 'part.sortValue', key: 'part.sortKey', direction };
  return pageQuery(db.selectFrom(rows.as('part')).distinct(), order);
}

export const fetchPage = async (query, order, cursor) =>
  toPage(await pageQuery(query, order, cursor).execute());
