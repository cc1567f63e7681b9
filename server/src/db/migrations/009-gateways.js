// The outbox's order and unsettled outcomes, and what the server has learnt of its gateways.
import { addColumns, createIndex, createTable } from '../schema.js';

async function extendTexts(db) {
  await addColumns(db, 'smsMessages', {
    urgency: 'smallint not null default 2',
    // How many times the gateway may have taken this text.
    copies: 'smallint not null default 0',
    // Why a sent text may not have gone: `handed` and then `on_phone` await a report; `unknown`, staff.
    unconfirmed: 'text',
    // How many texts to the same phone the gateway may have been holding when it got this one.
    placeInLine: 'integer not null default 0',
    // An inbound text's time as its gateway gave it, before any correction.
    stampedAt: 'bigint',
  });
  // Where the photo store holds a picture that was too heavy to wait in `raw`.
  await addColumns(db, 'smsPictures', { rawKey: 'text' });
  await createIndex(db, 'queuedByUrgency', 'smsMessages', ['urgency', 'dueAt', 'id'], {
    where: `status = 'queued'`,
  });
  await createIndex(db, 'unconfirmedTexts', 'smsMessages', ['unconfirmed', 'sentAt'], {
    where: 'unconfirmed is not null',
  });
  await createIndex(db, 'rawPictures', 'smsPictures', ['phone'], { where: 'raw is not null' });
}

export async function up(db) {
  await extendTexts(db);
  await createTable(db, 'gatewayNotes', { name: 'text primary key', value: 'text not null' });

  // A picture message that a gateway has announced, and the text that it became.
  await createTable(db, 'expectedMessages', {
    id: 'uuid primary key',
    phone: 'text not null',
    gatewayId: 'text not null',
    subject: 'text not null',
    at: 'bigint not null',
    dueAt: 'bigint',
    messageId: 'uuid',
  });
  await createIndex(db, 'expectedOnce', 'expectedMessages', ['phone', 'gatewayId'], {
    unique: true,
  });
  await createIndex(db, 'expectedByAge', 'expectedMessages', ['at']);
  await createIndex(db, 'expectedAndDue', 'expectedMessages', ['dueAt'], {
    where: '"dueAt" is not null',
  });
}
