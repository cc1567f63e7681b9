// Each member's saved filter on New.
import { sql } from 'kysely';

export const save = (db, memberId, filter) =>
  db
    .updateTable('members')
    .set({
      filter: filter && JSON.stringify(filter),
      filterLimitsAlerts: filter?.limitsAlerts ? 1 : 0,
    })
    .where('id', '=', memberId)
    .execute();

/** The members who were given this announcement, and whose filter limits their alerts. */
export const listLimitingAlerts = (db, sequence) =>
  db
    .selectFrom('members as m')
    .crossJoin('notifications as n')
    .select(['m.id', 'm.filter'])
    .where(sql`m."filterLimitsAlerts" = 1`)
    .whereRef('n.memberId', '=', 'm.id')
    .where('n.sequence', '=', sequence)
    .execute();
