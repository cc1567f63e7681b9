// A thread's cars and tasks as records, and what a seller said of a car's condition.
import { addColumns, createIndex, createTable } from '../schema.js';

const THREAD = 'text not null references threads';

async function createTasks(db) {
  await createTable(db, 'tasks', {
    id: 'uuid primary key',
    phone: THREAD,
    kind: 'text not null',
    messageId: 'uuid',
    carId: 'uuid',
    listingId: 'uuid references listings',
    note: 'text',
    // A detail that differs from the listing's, as JSON.
    change: 'text',
    openedAt: 'bigint not null',
    closedAt: 'bigint',
    // Null when its own remedy closed it.
    closedById: 'uuid references members',
  });
  await createIndex(db, 'tasksByPhone', 'tasks', ['phone']);
  await createIndex(db, 'openTasks', 'tasks', ['phone', 'openedAt'], {
    where: '"closedAt" is null',
  });
}

export async function up(db) {
  await createTasks(db);
  await addColumns(db, 'listings', {
    financeOwing: 'smallint',
    writtenOff: 'smallint',
    sellerConditionWords: 'text',
  });
}
