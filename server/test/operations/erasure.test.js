// Erasing a seller, on request and after the retention period.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { it } from 'node:test';
import { DAY, MINUTE } from '@dealer-car-buying/rules/durations';
import { listTables } from '../../src/db/copyDatabase.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { startWithMail } from '../support/mailServer.js';
import { photoForm, sampleJpeg } from '../support/market.js';
import { sellerOf } from '../sellers/support/conversation.js';
import { sendPicture } from './support/sellers.js';

const PHONE = '+61491579999';
const ERASE = '/staff/sellers/erase';
const PREVIEW = '/staff/sellers/erasure-preview';
const TRACES = /491579999|Zebedee|Quillfeather|Wangaratta|behind the shed/i;

async function filesIn(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
const photoFilesOf = async ({ dataDir }) =>
  (await filesIn(dataDir)).filter((file) => file.endsWith('.jpg'));

async function assertNoTrace({ context: { db }, dataDir }, traces = TRACES) {
  for (const table of (await listTables(db)).keys()) {
    assert.doesNotMatch(JSON.stringify(await db.selectFrom(table).selectAll().execute()), traces);
  }
  for (const file of await filesIn(dataDir)) {
    assert.ok(!traces.test(await readFile(file, 'latin1')), `${file} holds a trace`);
  }
}

/** An open listing with a quote. Its first photo is the seller's picture, and two are staff's. */
async function listSellersCar(market) {
  const { staff } = market;
  const dealer = await market.addDealer();
  await sendPicture(market, PHONE, 'Rego ZEB123. My name is Zebedee, it is behind the shed');
  const seller = { name: 'Zebedee', phone: PHONE, suburb: 'Wangaratta' };
  const { id } = await market.addDraft({ registration: 'ZEB123', seller, photoCount: 0 });
  await staff.post(`/staff/listings/${id}/pictures`);
  for (const bytes of [await sampleJpeg(), await sampleJpeg()])
    await staff.post(`/listings/${id}/photos`, photoForm(bytes));
  await staff.patch(`/staff/listings/${id}`, { seller: { name: 'Zebedee Quillfeather' } });
  await staff.post(`/staff/listings/${id}/verify`);
  const listing = await staff.post(`/staff/listings/${id}/publish`);
  await market.quote(dealer, listing, 18_000);
  await market.runJobs();
  return { dealer, listing };
}

describeOnBothDatabases('erasing a seller', ({ start }) => {
  it('leaves no trace of them, and keeps their listings and the quotes', async () => {
    const market = await start();
    const { staff } = market;
    const other = await market.publish();
    const { dealer, listing } = await listSellersCar(market);
    const [quote] = (await staff.get(`/staff/listings/${listing.id}`)).quotes;
    await staff.post(`/staff/listings/${listing.id}/quotes/${quote.id}/withdraw`, {
      reason: 'Zebedee asked',
    });
    await market.quote(dealer, listing, 18_000);
    await market.accept(listing, 2);
    await staff.post(`/staff/listings/${listing.id}/fall-through`, { reason: 'Zebedee kept it' });
    const relisted = await staff.post(`/staff/listings/${listing.id}/relist`);
    const messageCount = (await market.thread(PHONE)).messages.length;
    const fileCount = (await photoFilesOf(market)).length;

    assert.deepEqual(await staff.post(ERASE, { phone: ' 0491 579-999' }), {
      listingCount: 2,
      messageCount,
    });
    await assertNoTrace(market);
    // The picture and the listings' copy of it, in two sizes each.
    assert.equal((await photoFilesOf(market)).length, fileCount - 4);
    for (const { id } of [listing, relisted]) {
      const { seller, photos } = await staff.get(`/staff/listings/${id}`);
      assert.deepEqual([seller, photos.length], [null, 2]);
    }
    const kept = await dealer.get(`/listings/${listing.id}`);
    assert.deepEqual([kept.myQuote.amount, kept.photoCount], [18_000, 2]);
    await dealer.get(kept.photos[0].url);
    assert.deepEqual((await staff.get(`/staff/listings/${other.id}`)).seller, other.seller);
    assert.ok((await market.thread(other.seller.phone)).messages.length);
  });

  it('waits for a handover, then takes the contact for good, and keeps an opt-out', async () => {
    const market = await start();
    const { dealer, listing } = await listSellersCar(market);
    const { deal } = await market.accept(listing, 1);
    await market.text(PHONE, 'STOP');
    const { message } = await market.staff.refused('wrong_status', 'post', ERASE, { phone: PHONE });
    assert.match(message, /Camry awaits handover to Sample Motors/);
    const { names, cars } = await market.staff.post(PREVIEW, { phone: '0491 579 999' });
    assert.ok(names.includes('Zebedee Quillfeather'));
    assert.equal(cars.find(({ listingId }) => listingId === listing.id).obstacle, message);
    await dealer.post(`/deals/${deal.id}/complete`);
    await market.staff.post(ERASE, { phone: PHONE });
    await assertNoTrace(market, /Zebedee|Wangaratta/i);
    assert.equal((await dealer.get('/listings?tab=done')).items[0].seller, null);
    await market.staff.refused('wrong_status', 'patch', `/staff/listings/${listing.id}`, {
      seller: { name: 'Zebedee' },
    });

    await market.addDraft({ seller: { phone: PHONE } });
    const { optedOut, messages } = await market.thread(PHONE);
    assert.deepEqual([optedOut, messages], [true, []]);
  });

  it('reaches every column and file, after their cars have been through everything', async (t) => {
    const market = await startWithMail(t, start);
    const { staff } = market;
    const [winner, rival] = [await market.addDealer(), await market.addDealer()];
    const photosBefore = await photoFilesOf(market);
    const seller = sellerOf(market, PHONE);
    await seller.answerUntil(null, {
      condition: 'Yes, I scraped it behind the shed',
      name: 'Zebedee Quillfeather, Wangaratta',
    });
    await seller.say('Can someone ring me? I am usually behind the shed');
    await seller.act('messages', { body: 'Will do, Zebedee' });
    const draft = await seller.act('draft');
    const act = (name, body, { id } = draft) => staff.post(`/staff/listings/${id}/${name}`, body);
    const edit = (values) => staff.patch(`/staff/listings/${draft.id}`, values);
    await edit({ conditionNotes: 'Zebby keeps it behind the shed', postcode: '3677' });
    await edit({ sellerConditionWords: 'Scraped behind the shed' });
    await act('notes', { note: 'Zebedee works nights: 0491 579 999' });
    await act('verify');
    await act('publish');

    await market.quote(winner, draft, 18_000);
    await market.quote(rival, draft, 19_000);
    await rival.post(`/listings/${draft.id}/withdrawal-request`, { note: 'I know Zebedee' });
    await seller.say('My name is really Zebedee Q Quillfeather', '1');
    const { deal } = await market.accept(draft, 1);
    await winner.post(`/listings/${draft.id}/notes`, { body: 'Meet Zebedee at Wangaratta' });
    const { requests } = await winner.post(`/deals/${deal.id}/problems`, {
      reason: 'seller_unreachable',
      note: 'Zebedee does not answer 0491579999',
    });
    await act(`requests/${requests.at(-1).id}/answer`, { answer: 'Zebedee will call' });
    await act('fall-through', { reason: 'Zebedee kept it' });
    await act('set-aside', { reason: 'Zebedee is away' });
    const relisted = await act('relist', { publish: true });
    const corrected = await act('correct', { reason: 'Zebedee gave the wrong km' }, relisted);
    await seller.act('enquiries');
    await seller.say('ZEB999');
    await seller.show(1, 'The other one, also behind the shed');
    await market.mailAfter(MINUTE);

    const { version } = await staff.post(PREVIEW, { phone: PHONE });
    await seller.say('One more thing, from Zebedee');
    await staff.refused('edit_conflict', 'post', ERASE, { phone: PHONE, version });
    const { lastMessageId } = await seller.thread();
    await staff.post(ERASE, { phone: PHONE });
    await assertNoTrace(
      market,
      /491 ?579 ?999|Zebedee|Zebby|Quillfeather|Wangaratta|"3677|the shed|ZEB999/i,
    );
    assert.deepEqual(await photoFilesOf(market), photosBefore);
    assert.equal((await staff.get(`/staff/listings/${corrected.id}`)).status, 'withdrawn');
    assert.deepEqual((await staff.get('/staff/listings?status=attention')).items, []);

    const kept = await market.addDraft();
    const keptMessageId = (await market.thread(kept.seller.phone)).lastMessageId;
    const held = {
      listingIds: [draft.id, kept.id],
      messageIds: [lastMessageId, keptMessageId].filter(Boolean),
    };
    const ask = (member, phone) => member.post('/me/erased', { ...held, phone });
    assert.deepEqual(await ask(staff, '0491 579 999'), {
      listingIds: [draft.id],
      messageIds: [lastMessageId],
      isPhoneErased: true,
    });
    assert.equal((await ask(staff, '0491 579 998')).isPhoneErased, false);
    assert.deepEqual(await ask(winner, PHONE), { listingIds: [draft.id] });
    assert.deepEqual(await ask(await market.addDealer()), { listingIds: [] });
  });

  it("clears a mistaken number from another seller's history", async () => {
    const market = await start();
    const { id } = await market.addDraft({ seller: { phone: PHONE } });
    const { seller } = await market.staff.patch(`/staff/listings/${id}`, {
      seller: { phone: '0491 570 156' },
    });
    assert.equal((await market.staff.post(ERASE, { phone: PHONE })).listingCount, 0);
    await assertNoTrace(market);
    assert.deepEqual((await market.staff.get(`/staff/listings/${id}`)).seller, seller);
  });

  it('is for admins, needs a phone number, and waits for a live listing', async () => {
    const market = await start();
    const { dealer } = await listSellersCar(market);
    const { inviteCode } = await market.staff.post('/staff/members', {
      email: 'staff@example.com',
    });
    const before = await market.thread(PHONE);
    for (const caller of [dealer, await market.activate(inviteCode)])
      await caller.refused('forbidden', 'post', ERASE, { phone: PHONE });
    await market.staff.refused('invalid', 'post', ERASE, { phone: 'Zebedee' });
    await market.staff.refused('wrong_status', 'post', ERASE, { phone: PHONE });
    assert.deepEqual(await market.thread(PHONE), before);
  });

  it('removes the files later if the photo store fails', async (t) => {
    const market = await start({ env: { LOG_LEVEL: 'silent' } });
    await sendPicture(market, PHONE);
    const remove = t.mock.method(market.context.photoStore, 'remove', () =>
      Promise.reject(new Error('down')),
    );
    await market.staff.post(ERASE, { phone: PHONE });
    assert.equal((await photoFilesOf(market)).length, 2);
    remove.mock.restore();
    await market.runJobs();
    assert.deepEqual(await photoFilesOf(market), []);
  });

  it('happens by itself after SELLER_RETENTION_DAYS without contact', async () => {
    const market = await start({ env: { SELLER_RETENTION_DAYS: '90' } });
    const { listing } = await listSellersCar(market);
    await market.accept(listing, 1);
    await market.staff.post(`/staff/listings/${listing.id}/complete`);
    const awaited = await market.publish();
    await market.quote(await market.addDealer(), awaited, 18_000);
    await market.accept(awaited, 1);
    const waiting = await market.addDraft();
    await market.staff.post(`/staff/listings/${waiting.id}/verify`);
    await market.text('0491 570 156', 'STOP');
    async function passDays(days) {
      for (let day = 0; day < days; day += 1) {
        market.clock.advance(DAY);
        await market.staff.get('/me');
      }
      await market.runJobs();
    }

    await passDays(89);
    assert.ok((await market.thread(PHONE)).messages.length);
    await market.text('0491 570 157', 'Hello');
    await passDays(2);
    await assertNoTrace(market);
    const { optedOut, messages } = await market.thread('+61491570156');
    assert.deepEqual([optedOut, messages], [true, []]);
    for (const phone of ['+61491570157', waiting.seller.phone, awaited.seller.phone])
      assert.ok((await market.thread(phone)).messages.length);
  });

  it('does not happen by itself by default', async () => {
    const market = await start();
    await market.text(PHONE, 'Hello');
    market.clock.advance(3650 * DAY);
    await market.runJobs();
    assert.ok((await (await market.signIn(market.staff.email)).get('/staff/threads')).items.length);
  });
});
