// Notifications that no device picks up are mailed, against a real SMTP server.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, MINUTE, SECOND } from '@dealer-car-buying/rules/durations';
import { mailMissedNotifications } from '../../src/services/notifications/fallback.js';
import { times } from '../accounts/support.js';
import { chooseOffer } from '../listings/support.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { startMailServer, startWithMail } from '../support/mailServer.js';
import { ADMIN_EMAIL } from '../support/market.js';
import { openStream } from '../support/stream.js';

const WAIT = 30 * SECOND;
const summaryOf = (mails) => mails.map(({ to, subject }) => `${to}: ${subject}`).sort();

describeOnBothDatabases('the mail fallback', ({ start }) => {
  it('mails the first new car after 30 s, then a digest of those still waiting', async (test) => {
    const market = await startWithMail(test, start);
    const owner = await market.addDealer();
    const first = await market.publish();
    assert.deepEqual(await market.mailAfter(WAIT - 1), []);
    const mails = await market.mailAfter(1);
    assert.deepEqual(summaryOf(mails), [`${owner.email}: New: 2019 Toyota Camry`]);
    assert.ok(mails[0].text.includes(`${market.url}/app/listings/${first.id}`));

    const [read, withdrawn, quoted, ...waiting] = await times(5, () => market.publish());
    assert.deepEqual(await market.mailAfter(15 * MINUTE - 1), []);
    await owner.post(`/listings/${read.id}/read`);
    await market.staff.post(`/staff/listings/${withdrawn.id}/withdraw`);
    await market.quote(owner, quoted, 18_000);
    const digests = await market.mailAfter(1);
    assert.deepEqual(summaryOf(digests), [`${owner.email}: 2 new cars`]);
    assert.ok(waiting.every(({ id }) => digests[0].text.includes(id)));
    assert.deepEqual(await market.mailAfter(15 * MINUTE), []);
  });

  it("mails every win at once, without the seller's details or the amount", async (test) => {
    const market = await startWithMail(test, start);
    const [winner, loser] = [await market.addDealer(), await market.addDealer()];
    const listings = await times(2, () => market.publish());
    await market.mailAfter(WAIT);
    const rounds = [];
    for (const listing of listings) {
      await market.quote(winner, listing, 19_000);
      await market.quote(loser, listing, 18_000);
      await market.accept(listing, 1);
      rounds.push(await market.mailAfter(WAIT));
    }
    rounds.push(await market.mailAfter(15 * MINUTE));
    const won = `${winner.email}: You won the 2019 Toyota Camry`;
    const lost = `${loser.email}: Accepted elsewhere: 2019 Toyota Camry`;
    assert.deepEqual(rounds.map(summaryOf), [[won, lost], [won], [lost]]);
    for (const { text } of rounds.flat()) assert.doesNotMatch(text, /Sam Sample|491 ?570|19,000/);
  });

  it('mails only those whose devices did not pick it up', async (test) => {
    const market = await startWithMail(test, start);
    const [plain, visible, hidden, returning] = await times(4, () => market.addDealer());
    const streams = [
      await openStream(market, plain),
      await openStream(market, visible, { acknowledge: true }),
      await openStream(market, hidden, { acknowledge: true }),
    ];
    await market.publish();
    const [{ id }] = await Promise.all(streams.map((stream) => stream.next('new_listing')));
    await visible.post('/me/notifications/seen', { lastEventId: id });
    await (await openStream(market, returning, { lastEventId: 0 })).next('new_listing');
    // A newcomer is greeted only once the earlier streams' work is done.
    await openStream(market, market.staff);
    assert.deepEqual(
      (await market.mailAfter(WAIT)).map(({ to }) => to),
      [hidden.email],
    );
  });

  it('obeys the toggle, removal and suspension, also for mail being retried', async (test) => {
    const market = await startWithMail(test, start);
    const silencers = [
      (owner) => owner.patch('/me', { notificationsEnabled: false }),
      (owner) => market.staff.delete(`/staff/members/${owner.me.id}`),
      ({ dealership }) =>
        market.staff.put(`/staff/dealerships/${dealership.id}/status`, { status: 'suspended' }),
    ];
    const [early, late] = await times(2, () => times(3, () => market.addDealer()));
    const silence = (owners) => Promise.all(owners.map((owner, index) => silencers[index](owner)));
    const control = await market.addDealer();
    await market.publish();
    await silence(early);
    market.mailbox.refusal = 451;
    await market.mailAfter(WAIT);
    assert.equal(market.mailbox.tries, 4);
    await silence(late);
    market.mailbox.refusal = null;
    assert.deepEqual(
      (await market.mailAfter(MINUTE)).map(({ to }) => to),
      [control.email],
    );
  });

  it('tells staff, once, of a choice that still waits', async (test) => {
    const market = await startWithMail(test, start);
    const owner = await market.addDealer();
    await owner.patch('/me', { notificationsEnabled: false });
    const [recorded, waiting] = await times(2, () => market.publish());
    for (const listing of [recorded, waiting]) {
      await market.quote(owner, listing, 18_000);
      await chooseOffer(market, listing, 1);
    }
    await market.accept(recorded, 1);
    market.clock.advance(WAIT);
    await times(3, () => mailMissedNotifications(market.context));
    const mails = await market.mailAfter();
    assert.deepEqual(summaryOf(mails), [`${ADMIN_EMAIL}: A seller has chosen`]);
    assert.ok(mails[0].text.includes(`/app/staff/listing/${waiting.id}`));
  });

  it('mails nothing from before a mail server was set, or over a day old', async (test) => {
    const mailbox = await startMailServer(test);
    const market = await start();
    await market.addDealer();
    await market.publish();
    await market.pause();
    await market.resume({ SMTP_URL: mailbox.url });
    market.clock.advance(WAIT);
    await market.runJobs();
    await market.publish();
    market.clock.advance(DAY);
    await market.runJobs();
    assert.deepEqual(mailbox.take(), []);
    await market.publish();
    market.clock.advance(WAIT);
    await market.runJobs();
    assert.equal(mailbox.take().length, 1);
  });
});
