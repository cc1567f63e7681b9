// Logs hold no token, password, code, phone number or text, even when requests fail.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { createLog } from '../../src/utils/log.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { PASSWORD, WEBHOOK_SECRET } from '../support/market.js';
import { openStream } from '../support/stream.js';

const TEXT = 'my neighbour has the spare key';

describeOnBothDatabases('the log', ({ start }) => {
  it('records requests and failures without what people sent', async () => {
    let written = '';
    const market = await start({ log: createLog('debug', { write: (line) => (written += line) }) });
    const dealer = await market.addDealer();
    const listing = await market.publish();
    const { phone, name } = listing.seller;
    await market.text(phone, TEXT);
    await market.thread(phone);
    await market.staff.get(`/staff/listings?q=${encodeURIComponent(phone)}`);
    await market.staff.request('get', `/no/such/call/${phone}`);
    await market.nobody.request('get', `/app/activate?code=${dealer.dealership.inviteCode}`);
    await market.nobody.request('post', '/auth/login', {
      email: dealer.email,
      password: `${PASSWORD}!`,
    });
    await (await openStream(market, dealer, { pushToken: 'sample-push-token' })).close();
    await market.quote(dealer, listing, 18_000);
    await market.accept(listing, 1);
    await market.runJobs();

    // PostgreSQL's error for a duplicate names the value.
    await sql`create unique index "onePerPhone" on "sellerContacts" (phone)`.execute(
      market.context.db,
    );
    const failed = await market.staff.request('post', '/staff/listings', { seller: { phone } });
    assert.equal(failed.status, 500);

    assert.match(written, /"route":"\/staff\/threads\/:phone"/);
    assert.match(written, /a request failed/);
    const secrets = [
      dealer.token,
      market.staff.token,
      dealer.dealership.inviteCode,
      'sample-push-token',
    ];
    for (const secret of [...secrets, PASSWORD, WEBHOOK_SECRET, phone.slice(3), name, TEXT]) {
      assert.ok(!written.includes(secret), `the log holds ${secret}`);
    }
  });
});
