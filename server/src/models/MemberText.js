// The outbox of texts to dealers. They are kept apart from sellers' texts, which make threads.
import { leasedQueue } from './leasedQueue.js';

export const { insert, claimDue, postpone, remove } = leasedQueue('memberTexts');

export const removeOfPhone = (db, phone) =>
  db.deleteFrom('memberTexts').where('phone', '=', phone).execute();
