// A member asks for their account to be deleted, staff see it, and an admin does it.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MOBILE, startWithTexts } from '../notifications/textScene.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { startWithMail } from '../support/mailServer.js';
import { ADMIN_EMAIL } from '../support/market.js';

const ASK = '/me/deletion-request';
const complete = ({ staff }, id) =>
  staff.request('post', `/staff/deletion-requests/${id}/complete`);
const listAsking = async ({ staff }) => (await staff.get('/staff/deletion-requests')).items;

describeOnBothDatabases('deleting an account', ({ start }) => {
  it('tells staff once, and takes a request back', async (test) => {
    const market = await startWithMail(test, start);
    const owner = await market.addDealer();
    await market.mailAfter();
    const warned = async () =>
      (await market.staff.get('/staff/server')).warnings.some(
        ({ kind }) => kind === 'deletion_asked',
      );

    const { deletionAskedAt } = await owner.put(ASK);
    await owner.put(ASK);
    assert.deepEqual(
      (await market.mailAfter()).map(({ to }) => to),
      [ADMIN_EMAIL],
    );
    const [{ email, askedAt, leavesNoOwner }] = await listAsking(market);
    assert.deepEqual([email, askedAt, leavesNoOwner], [owner.email, deletionAskedAt, true]);
    assert.equal(await warned(), true);

    assert.equal((await owner.delete(ASK)).deletionAskedAt, null);
    assert.equal((await complete(market, owner.me.id)).body.code, 'edit_conflict');
    assert.deepEqual([await listAsking(market), await warned()], [[], false]);
  });

  it('leaves no email or mobile, and keeps the name on past quotes', async () => {
    const market = await startWithTexts(start);
    const owner = await market.addTextedDealer();
    const listing = await market.publish();
    await market.quote(owner, listing, 18_000);
    await owner.put(ASK);
    assert.equal((await complete(market, owner.me.id)).status, 200);

    assert.equal((await owner.request('get', '/me')).status, 401);
    const { db } = market.context;
    const tables = ['members', 'events', 'memberMobiles', 'mobileCodes', 'memberTexts'];
    const rows = await Promise.all(
      tables.map((table) => db.selectFrom(table).selectAll().execute()),
    );
    for (const gone of [owner.email, MOBILE]) assert.ok(!JSON.stringify(rows).includes(gone), gone);
    const { quotes } = await market.staff.get(`/staff/listings/${listing.id}`);
    assert.equal(quotes[0].revisions[0].memberName, owner.me.displayName);
    assert.deepEqual(await listAsking(market), []);
  });

  it('keeps the last admin', async () => {
    const market = await start();
    const { id } = await market.staff.put(ASK);
    assert.match((await complete(market, id)).body.message, /last admin/);
  });
});
