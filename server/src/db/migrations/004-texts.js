// Sellers' threads and their texts.
import { createTable } from '../schema.js';

export async function up(db) {
  await createTable(db, 'smsMessages', {
    id: 'uuid primary key',
    phone: 'text not null',
    direction: `text not null check (direction in ('in', 'out'))`,
    body: 'text not null',
    at: 'bigint not null',
    listingId: 'uuid references listings',
  });
}
