// Staff act only on what they saw, and what dealers see never leads to the seller.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { describeOnBothDatabases } from '../support/databases.js';
import { chooseOffer, idsOf, staffPath, textsTo, twoOffers } from './support.js';

const REASON = { reason: 'A sample reason' };

describeOnBothDatabases('stale actions', ({ start }) => {
  const clashing =
    ({ staff }, listing) =>
    (action, body) =>
      staff.refused('edit_conflict', 'post', staffPath(listing, action), body);

  it('refuses to act on a choice that has moved, or past a later text', async () => {
    const market = await start();
    const { listing } = await twoOffers(market);
    const clashes = clashing(market, listing);
    const look = async () => (await market.staff.get(staffPath(listing))).decisionVersion;
    const quoteId = (await market.staff.get(staffPath(listing))).quotes[0].id;
    async function assertAllClash(decisionVersion) {
      for (const action of [
        'accept',
        'dismiss-choice',
        'withdraw',
        'correct',
        `quotes/${quoteId}/withdraw`,
      ]) {
        const offerNumber = action === 'accept' ? 1 : undefined;
        await clashes(action, { ...REASON, offerNumber, decisionVersion });
      }
    }

    await market.runJobs();
    await market.text(listing.seller.phone, 'offer 1');
    const onFirst = await look();
    await market.text(listing.seller.phone, 'offer 2');
    await clashes('dismiss-choice', { offerNumber: 1 });
    await assertAllClash(onFirst);

    const onSecond = await look();
    await market.text(listing.seller.phone, 'thanks');
    assert.equal(await look(), onSecond);
    await market.text(listing.seller.phone, 'hang on, I want to ask my partner');
    await assertAllClash(onSecond);
    await market.staff.post(staffPath(listing, 'accept'), {
      offerNumber: 2,
      decisionVersion: await look(),
    });
  });

  it('refuses an acceptance that has not seen a wish to withdraw', async () => {
    const market = await start();
    const { listing } = await twoOffers(market);
    await market.text(listing.seller.phone, 'WITHDRAW');
    const { decisionVersion } = listing;
    await clashing(market, listing)('accept', { offerNumber: 1, decisionVersion });
  });

  it('sends one fresh menu, however often a withdrawn offer is confirmed', async () => {
    const market = await start();
    const { listing } = await twoOffers(market);
    await chooseOffer(market, listing, 2);
    const { quotes } = await market.staff.get(staffPath(listing));
    await market.staff.post(staffPath(listing, `quotes/${quotes[0].id}/withdraw`), REASON);
    const before = (await textsTo(market, listing)).length;
    for (let press = 0; press < 3; press++) {
      await market.staff.refused('offer_unavailable', 'post', staffPath(listing, 'accept'), {
        offerNumber: 2,
      });
      assert.equal((await textsTo(market, listing)).length, before + 1);
    }
  });

  it('refuses to end what has since been quoted on, raised or completed', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    const clashes = clashing(market, listing);
    const quote = (await market.staff.get(staffPath(listing))).quotes.at(-1);
    await clashes('withdraw', { quoteCount: 0 });
    await clashes('correct', { quoteCount: 0, askingPrice: 15_000, publish: true });
    await market.quote(first, listing, 18_500);
    await clashes(`quotes/${quote.id}/withdraw`, { ...REASON, amount: 18_000 });

    const { deal } = await market.accept(listing, 1);
    await first.post(`/deals/${deal.id}/complete`);
    await clashes('fall-through', { ...REASON, isCompleted: false });
  });

  it('refuses to move or publish photos that a colleague has rearranged', async () => {
    const { staff, addDraft } = await start();
    const draft = await staff.post(staffPath(await addDraft(), 'verify'));
    const seenPhotoIds = idsOf(draft.photos);
    const [a, b, c] = seenPhotoIds;
    const order = staffPath(draft, 'photos/order');
    await staff.put(order, { photoIds: [c, a, b], seenPhotoIds });
    await staff.refused('edit_conflict', 'put', order, { photoIds: [a, c, b], seenPhotoIds });
    await staff.refused('edit_conflict', 'post', staffPath(draft, 'publish'), { seenPhotoIds });
    await staff.post(staffPath(draft, 'publish'), { seenPhotoIds: [c, a, b] });
  });

  it('keeps a VIN off the market while its deal awaits handover', async () => {
    const market = await start();
    const { first, listing } = await twoOffers(market);
    const { deal } = await market.accept(listing, 1);
    const twin = await market.addDraft({ vin: listing.vin });
    for (const action of ['verify', 'publish'])
      await market.staff.refused('vin_in_use', 'post', staffPath(twin, action));

    await first.post(`/deals/${deal.id}/complete`);
    for (const action of ['verify', 'publish']) await market.staff.post(staffPath(twin, action));
  });

  it('names the words that would lead to the seller, whichever was typed first', async () => {
    const { staff, addDraft } = await start();
    const draft = await addDraft({ seller: { name: 'Zelda Sample' } });
    const leaks = {
      'Call Zelda Sample after 5': 'Zelda Sample',
      'Write to z@example.com': 'z@example.com',
      'Ring 0491 570 OO6': '0491 570 OO6',
    };
    for (const [typed, words] of Object.entries(leaks)) {
      for (const name of ['conditionNotes', 'sellerConditionWords']) {
        const { fields } = await staff.refused('invalid', 'patch', staffPath(draft), {
          [name]: typed,
        });
        assert.ok(fields[name].includes(`“${words}”`), fields[name]);
      }
    }
    const both = { conditionNotes: 'Ask Yuri', seller: { name: 'Yuri Sample' } };
    await staff.refused('invalid', 'post', '/staff/listings', both);

    await staff.patch(staffPath(draft), {
      conditionNotes: 'Quoted 2500-3000 for repair. Yuri knows',
    });
    await staff.patch(staffPath(draft), { seller: both.seller });
    await staff.post(staffPath(draft, 'verify'));
    const { message } = await staff.refused('not_publishable', 'post', staffPath(draft, 'publish'));
    assert.match(message, /“Yuri”/);
  });
});
