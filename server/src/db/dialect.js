// What differs between the two databases, for the few queries that must know.
import { PostgresIntrospector, sql } from 'kysely';

export const isPostgres = (db) => db.introspection instanceof PostgresIntrospector;

/** As `in`, but the list is one parameter, so that one statement serves a list of any length. */
export const isAnyOf = (db, column, list) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(${list})`
    : sql`${sql.ref(column)} in (select value from json_each(${list}))`;

export const isUniqueViolation = (error) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(error.code);

export const isDeadlock = (error) => error.code === '40P01';
