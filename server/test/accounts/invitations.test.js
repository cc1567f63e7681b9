// What becomes of invitations, and what removing a member does to them and to the dealership.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY } from '@dealer-car-buying/rules/durations';
import { describeOnBothDatabases } from '../support/databases.js';
import { codeIn, startWithMail } from '../support/mailServer.js';
import { openStream } from '../support/stream.js';
import { tryCode, tryLogin } from './support.js';

const TEAM = '/dealership/members';
const RESEND_ALL = '/staff/dealerships/invitations';
const email = 'kim@example.com';

const setStatus = ({ staff }, { id }, status) =>
  staff.put(`/staff/dealerships/${id}/status`, { status });

const invitationOf = async (viewer, path, { id }) =>
  (await viewer.get(path)).items.find((member) => member.id === id).invitation;

const addUnjoined = (admin, name, ownerEmail = `${name}@example.com`) =>
  admin.post('/staff/dealerships', {
    ...{ name, licenceNumber: name, ownerEmail },
    ...{ states: ['VIC'], bodyTypes: ['Ute'] },
  });

async function addAdmin(market) {
  const invitee = { email: 'second@example.com', isAdmin: true };
  return market.activate((await market.staff.post('/staff/members', invitee)).inviteCode);
}

describeOnBothDatabases('invitations', ({ start }) => {
  it('reads as bounced, expired or taken elsewhere, and as waiting after a resend', async (test) => {
    const market = await startWithMail(test, start);
    const [owner, rival] = [await market.addDealer(), await market.addDealer()];
    const invited = await owner.post(TEAM, { email });
    const status = () => invitationOf(owner, TEAM, invited);
    assert.equal(await status(), 'waiting');
    market.mailbox.refusal = 550;
    await market.mailAfter();
    assert.equal(await status(), 'bounced');
    market.mailbox.refusal = null;
    await owner.post(`${TEAM}/${invited.id}/resend`);
    assert.equal(await status(), 'waiting');
    await market.mailAfter(7 * DAY);
    assert.equal(await status(), 'expired');
    await market.activate((await rival.post(TEAM, { email })).inviteCode);
    assert.equal(await status(), 'joined_elsewhere');
  });

  it("says which links an admin's removal voids, and then shows them as cancelled", async () => {
    const market = await start();
    const leaver = await addAdmin(market);
    const invited = await leaver.post('/staff/members', { email });
    const path = `/staff/members/${leaver.me.id}`;
    const { version } = await market.staff.get(`${path}/removal`);
    await addUnjoined(leaver, 'utes');
    await market.staff.refused('edit_conflict', 'delete', `${path}?version=${version}`);

    const told = await market.staff.get(`${path}/removal`);
    assert.deepEqual(told.voidedLinks, [
      { purpose: 'invitation', email, dealershipName: null },
      { purpose: 'invitation', email: 'utes@example.com', dealershipName: 'utes' },
    ]);
    assert.deepEqual((await market.staff.delete(`${path}?version=${told.version}`)).removal, told);
    assert.equal(await invitationOf(market.staff, '/staff/members', invited), 'cancelled');
  });

  it('says that a dealership is left with no owner, though one is invited', async () => {
    const market = await start();
    const owner = await market.addDealer();
    await market.addManager(owner);
    const removal = () => market.staff.get(`/staff/members/${owner.me.id}/removal`);
    const partner = await market.staff.post(`/staff/dealerships/${owner.dealership.id}/owners`, {
      email,
    });
    const { leavesNoOwner, remainingMemberCount } = await removal();
    assert.deepEqual([leavesNoOwner, remainingMemberCount], [true, 1]);
    await market.activate(partner.inviteCode);
    assert.equal((await removal()).leavesNoOwner, false);
  });

  it('invites someone from a closed dealership, but not from a suspended one', async () => {
    const market = await start();
    const [former, owner] = [await market.addDealer(), await market.addDealer()];
    const listing = await market.publish();
    await market.quote(former, listing, 18_000);
    await setStatus(market, former.dealership, 'suspended');
    await owner.refused('email_in_use', 'post', TEAM, { email: former.email });
    await setStatus(market, former.dealership, 'closed');
    const { inviteCode } = await owner.post(TEAM, { email: former.email });
    assert.equal((await tryLogin(market, former.email)).body.code, 'dealership_inactive');

    await market.activate(inviteCode);
    assert.equal((await market.signIn(former.email)).me.dealership.id, owner.dealership.id);
    await former.refused('signed_out', 'get', '/me');
    const [quote] = (await market.staff.get(`/staff/listings/${listing.id}`)).quotes;
    assert.deepEqual(
      [quote.dealershipName, quote.revisions[0].memberName],
      [former.dealership.name, former.me.displayName],
    );
  });

  it('lists who has never signed in, and invites those owners again together', async (test) => {
    const market = await startWithMail(test, start);
    const [staff, leaver] = [market.staff, await addAdmin(market)];
    const departed = await market.addDealer();
    await staff.delete(`/staff/members/${departed.me.id}`);
    const first = await addUnjoined(staff, 'a');
    await addUnjoined(staff, 'b');
    await setStatus(market, await addUnjoined(staff, 'c'), 'suspended');
    await setStatus(market, await addUnjoined(staff, 'd'), 'closed');
    await market.mailAfter();
    const { items } = await staff.get('/staff/dealerships?neverSignedIn=true');
    assert.deepEqual(
      items.map(({ name, neverSignedIn }) => neverSignedIn && name),
      ['a', 'b', 'c'],
    );

    assert.deepEqual(await staff.get(RESEND_ALL), { count: 2 });
    await leaver.refused('edit_conflict', 'post', RESEND_ALL, { count: 3 });
    assert.deepEqual(await leaver.post(RESEND_ALL, { count: 2 }), { count: 2, links: [] });
    // Nobody was shown these links, so they outlast whoever sent them.
    await staff.delete(`/staff/members/${leaver.me.id}`);
    const mails = await market.mailAfter();
    assert.deepEqual(mails.map(({ to }) => to).sort(), ['a@example.com', 'b@example.com']);
    assert.equal((await tryCode(market, first.inviteCode)).status, 400);
    await market.activate(codeIn(mails[0].text));
    assert.deepEqual(await staff.get(RESEND_ALL), { count: 1 });
  });

  it('gives the admin the links to pass on when there is no mail server', async () => {
    const market = await start();
    await addUnjoined(market.staff, 'a');
    const [link] = (await market.staff.post(RESEND_ALL)).links;
    assert.deepEqual([link.dealershipName, link.email], ['a', 'a@example.com']);
    await market.activate(codeIn(link.inviteLink));
  });

  it('tells staff and the dealership, and no other, when someone joins', async () => {
    const market = await start();
    const [owner, rival] = [await market.addDealer(), await market.addDealer()];
    const { inviteCode } = await owner.post(TEAM, { email });
    const [theirs, ...told] = await Promise.all(
      [rival, owner, market.staff].map((member) => openStream(market, member)),
    );
    await market.activate(inviteCode);
    for (const stream of told) await stream.next({ topic: 'members' });
    await setStatus(market, owner.dealership, 'suspended');
    await told[1].next({ topic: 'members' });
    assert.deepEqual(theirs.hints(), []);
  });
});
