// What became of each action that an app named, so that it can find out after a lost reply.
import { createIndex, createTable } from '../schema.js';

export async function up(db) {
  await createTable(
    db,
    'actions',
    {
      memberId: 'uuid not null',
      id: 'text not null',
      isSaved: 'smallint not null',
      at: 'bigint not null',
    },
    ['primary key ("memberId", id)'],
  );
  await createIndex(db, 'actionsByAge', 'actions', ['at']);
}
