// Rows that are built in JavaScript must be the ones that better-sqlite3 would have built.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { readRowsOf } from '../src/tuning/sqliteRows.js';

test('values keep their names after a migration adds or drops a column', (t) => {
  const db = new Database(':memory:');
  t.after(() => db.close());
  db.exec(`create table cars (make, model, year); insert into cars values ('Kia', null, 2019)`);
  const readRows = readRowsOf(db.prepare('select * from cars'));

  for (const change of ['', 'alter table cars drop make', `alter table cars add km default 5`]) {
    db.exec(change);
    assert.deepEqual(readRows([]), db.prepare('select * from cars').all());
  }
});
