// The outbox of mail. A row lasts only until it is sent.
import { sql } from 'kysely';
import { leasedQueue } from './leasedQueue.js';

export const { insert, claimDue, postpone, remove } = leasedQueue('mails');

/** Whether a mail is waiting again after it has been tried twice. */
export const isFailing = async (db, now) =>
  Boolean(
    await db
      .selectFrom('mails')
      .select('id')
      .where(sql`"isDigest" in (0, 1)`)
      .where('dueAt', '>', now)
      .where('attempts', '>', 1)
      .limit(1)
      .executeTakeFirst(),
  );
