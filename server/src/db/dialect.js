// What differs between the two databases, for the few queries that must know.
import { PostgresIntrospector } from 'kysely';

export const isPostgres = (db) => db.introspection instanceof PostgresIntrospector;

export const isUniqueViolation = (error) =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(error.code);

export const isDeadlock = (error) => error.code === '40P01';
