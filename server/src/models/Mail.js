// The outbox of mail. A row lasts only until it is sent.
import { USES_DUE_INDEX, leasedQueue } from './leasedQueue.js';

export const { insert, claimDue, postpone, remove } = leasedQueue('mails');

/** Whether a mail is waiting again after it has been tried twice. */
export const isFailing = async (db, now) =>
  Boolean(
    await db
      .selectFrom('mails')
      .select('id')
      .where(USES_DUE_INDEX)
      .where('dueAt', '>', now)
      .where('attempts', '>', 1)
      .limit(1)
      .executeTakeFirst(),
  );
