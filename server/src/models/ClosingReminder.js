// Which open listings have yet to have their one reminder before closing.
import { sql } from 'kysely';

/** Those with at most `lead` left, and in the last of their window's equal `parts`. */
export const listDue = (db, { now, lead, parts, limit }) =>
  db
    .selectFrom('listings')
    .select('id')
    .where(sql`status = 'open' and "closingRemindedAt" is null`)
    .where('closesAt', '<=', now + lead)
    .where(sql`("closesAt" - ${now}) * ${sql.lit(parts)} <= "closesAt" - "publishedAt"`)
    .orderBy('closesAt')
    .limit(limit)
    .execute();
