// Each action that staff take on a listing is tried in two browsers. The first, which hears no
// events, acts on a stale screen and is stopped. It then acts again and loses the reply. The second
// is a colleague's, which makes the change where staff would, and sees the action happen once.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '@dealer-car-buying/rules/durations';
import { DESK, describeInBrowser, press, shown, signIn } from './support/browser.js';
import { addColleague } from './support/intake.js';
import {
  editorPath,
  field,
  inDialog,
  quotedListing,
  reread,
  textChoice,
} from './support/listings.js';
import { deafen, loseNextReply } from './support/network.js';

const act = (server, { id }, path, body) =>
  server.staff.post(`/staff/listings/${id}/${path}`, body);

const SCENES = {
  async draft(server) {
    await server.addDealer();
    return { listing: await server.addDraft() };
  },
  async verified(server) {
    return { listing: await act(server, (await SCENES.draft(server)).listing, 'verify') };
  },
  quoted: quotedListing,
  async chosen(server) {
    const scene = await quotedListing(server);
    await textChoice(server, scene.listing, '$17,500', 'offer 1');
    return scene;
  },
  async won(server) {
    const scene = await quotedListing(server);
    return { ...scene, listing: await server.accept(scene.listing, 1) };
  },
  async troubled(server) {
    const scene = await SCENES.won(server);
    await scene.bayside.post(`/deals/${scene.listing.deal.id}/problems`, {
      reason: 'seller_unreachable',
    });
    return scene;
  },
  async unsold(server) {
    const scene = await quotedListing(server);
    server.clock.advance(2 * DAY);
    return scene;
  },
};

async function editAndSave(page, label, value) {
  await field(page, label).fill(value);
  await press(page, 'Save');
  await shown(page, 'Saved', { exact: true }).waitFor();
}

const asking = (button, confirm, reason) => ({
  async begin(page) {
    // A question reloads its listing as it opens, and the screen is stale only from then on.
    const isReload = (reply) => /\/staff\/listings\/[\da-f-]{36}$/.test(reply.url());
    await Promise.all([page.waitForResponse(isReload), press(page, button)]);
    if (reason) await field(page, 'Reason').fill(reason);
  },
  send: (page) => press(inDialog(page), confirm),
});
const pressing = (button) => ({ send: (page) => press(page, button) });

async function answer(page, { begin, send }) {
  await begin?.(page);
  const answered = page.waitForResponse(
    (reply) => reply.request().method() !== 'GET' && reply.url().includes('/staff/'),
  );
  await send(page);
  await answered;
}

const RELIST = asking('Relist', 'Relist');
const FALL_THROUGH = asking('Deal fell through', 'Record it', 'No show');
const ANSWER = asking('Answer', 'Close problem');
const DELETE_PHOTO = { begin: (page) => press(page, 'Delete photo 1'), ...pressing('Delete') };
const moveCover = ({ colleague }) => answer(colleague, pressing('Move photo 2 earlier'));

/**
 * `meanwhile` makes the screen stale, `stopped` is what it then says, and `read` is the press that
 * lets it go on. An action with no `read` has been overtaken, and starts afresh on a new scene.
 * `harmless` makes the screen stale in a way that must not stop the action.
 * `event` is what the timeline must then hold once.
 */
const ACTIONS = {
  Save: {
    scene: 'draft',
    begin: (page) => field(page, 'Model').fill('Corolla'),
    ...pressing('Save'),
    meanwhile: ({ colleague }) => editAndSave(colleague, 'Model', 'Aurion'),
    stopped: 'Dana Sample changed this while you were editing',
    read: 'Keep mine',
    seen: 'Model: Aurion → Corolla',
    event: 'edited',
  },
  Verify: {
    scene: 'draft',
    ...pressing('Verify'),
    meanwhile: ({ colleague }) => editAndSave(colleague, 'VIN', '6T1BF3FK00X999999'),
    stopped: 'Dana Sample changed this listing',
    read: 'I’ve read it',
    seen: /^Verified by /,
    event: 'verified',
  },
  Publish: {
    scene: 'verified',
    ...pressing('Publish'),
    meanwhile: ({ colleague }) => editAndSave(colleague, 'Asking price', '9000'),
    stopped: 'Dana Sample changed this listing',
    read: 'I’ve read it',
    seen: 'No quotes yet',
    event: 'published',
  },
  'Move a photo': {
    scene: 'draft',
    ...pressing('Move photo 3 earlier'),
    meanwhile: moveCover,
    stopped: 'Someone else has changed the photos',
    async check(server, { listing }) {
      const [a, b, c] = listing.photos;
      assert.deepEqual((await reread(server, listing)).photos, [a, c, b]);
    },
  },
  'Delete a photo': {
    scene: 'draft',
    ...DELETE_PHOTO,
    meanwhile: ({ colleague }) => answer(colleague, DELETE_PHOTO),
    stopped: 'Photo not found',
    seen: '2 added',
    event: 'photo_removed',
  },
  'Record acceptance': {
    scene: 'chosen',
    ...asking('Record acceptance', 'Confirm'),
    meanwhile: ({ server, bayside, listing }) => server.quote(bayside, listing, 180_000),
    stopped: 'Offer 1 now stands at $180,000',
    read: 'I’ve read it',
    seen: 'Awaiting handover',
    event: 'accepted',
  },
  'Dismiss a choice': {
    scene: 'chosen',
    ...asking('Dismiss choice', 'Dismiss it'),
    meanwhile: ({ server, listing }) => server.text(listing.seller.phone, 'offer 2'),
    stopped: 'The seller has now chosen offer 2',
    read: 'I’ve read it',
    seen: 'Choice dismissed',
    event: 'choice_dismissed',
  },
  'Withdraw a quote': {
    scene: 'quoted',
    ...asking('Withdraw offer 2', 'Withdraw', 'Mistyped'),
    meanwhile: ({ server, westgate, listing }) => server.quote(westgate, listing, 17_900),
    stopped: 'Offer 2 now stands at $17,900',
    read: 'I’ve read it',
    seen: 'Reason: Mistyped',
    event: 'quote_withdrawn',
  },
  'Withdraw a listing': {
    scene: 'quoted',
    ...asking('Withdraw listing', 'Withdraw'),
    meanwhile: ({ server, listing }) => textChoice(server, listing, '$17,500', 'offer 2'),
    stopped: 'The seller has now chosen offer 2',
    read: 'I’ve read it',
    seen: 'Relist',
    event: 'withdrawn',
  },
  'Correct a listing': {
    scene: 'quoted',
    ...asking('Correct or reprice', 'Relist'),
    meanwhile: async ({ server, listing }) =>
      server.quote(await server.addDealer(), listing, 20_000),
    stopped: 'It now has 3 offers',
    read: 'I’ve read it',
    seen: 'Relisted as',
    event: 'relisted',
  },
  'Record a fall-through': {
    scene: 'won',
    ...FALL_THROUGH,
    meanwhile: ({ colleague }) => answer(colleague, asking('Car handed over', 'Mark Completed')),
    stopped: 'This deal has now been marked Completed',
    read: 'I’ve read it',
    seen: 'Reason: No show',
    event: 'fell_through',
  },
  'Record a handover': {
    scene: 'won',
    ...asking('Car handed over', 'Mark Completed'),
    meanwhile: ({ colleague }) => answer(colleague, FALL_THROUGH),
    stopped: 'This deal has fallen through',
    seen: /^Completed /,
    event: 'completed',
  },
  'Answer a dealer': {
    scene: 'troubled',
    ...ANSWER,
    meanwhile: ({ colleague }) => answer(colleague, ANSWER),
    stopped: 'That has now been dealt with',
    seen: 'Dealer answered',
    event: 'request_resolved',
  },
  Relist: {
    scene: 'unsold',
    ...RELIST,
    meanwhile: ({ colleague }) => answer(colleague, RELIST),
    stopped: 'This car has already been relisted',
    seen: 'Relisted as',
    event: 'relisted',
  },
  'Set aside': {
    scene: 'unsold',
    ...asking('Set aside', 'Set it aside'),
    meanwhile: ({ colleague }) => answer(colleague, RELIST),
    stopped: 'This listing has moved on',
    event: 'set_aside',
  },
  // A note depends on nothing else, so on a stale screen it is taken, beside the colleague's.
  'Add a note': {
    scene: 'quoted',
    begin: (page) => field(page, 'Note').fill('Works nights'),
    ...pressing('Add note'),
    async harmless({ colleague }) {
      await field(colleague, 'Note').fill('Has a dog');
      await answer(colleague, pressing('Add note'));
    },
    async check(_server, { page }) {
      await shown(page, 'Has a dog').waitFor();
      assert.equal(await field(page, 'Note').inputValue(), '');
    },
    seen: 'Works nights',
    event: 'note_added',
  },
};

const eventsOf = async (server, listing, kind) =>
  (await reread(server, listing)).timeline.filter((entry) => entry.kind === kind).length;

describeInBrowser('Staff’s actions in two browsers', ({ start, open }) => {
  for (const [name, action] of Object.entries(ACTIONS)) {
    test(`${name}: safe on a stale screen, and done once when its reply is lost`, async () => {
      const server = await start();
      const page = await open(server, { viewport: DESK });
      await deafen(page);
      await signIn(page, server.staff.email);
      await page.getByRole('heading', { name: 'Intake' }).waitFor();
      const colleague = await open(server, { as: await addColleague(server, 'Dana Sample') });

      async function begin() {
        const scene = await SCENES[action.scene](server);
        const url = `${server.url}/app/${editorPath(scene.listing)}`;
        await Promise.all([page, colleague].map((each) => each.goto(url)));
        await shown(page, 'Internal notes').waitFor();
        await action.begin?.(page);
        return scene;
      }

      let scene = await begin();
      await action.harmless?.({ colleague });
      if (action.meanwhile) {
        await action.meanwhile({ ...scene, server, colleague });
        const { timeline, photos } = await reread(server, scene.listing);
        await action.send(page);
        await shown(page, action.stopped).waitFor();
        const after = await reread(server, scene.listing);
        assert.deepEqual([after.timeline, after.photos], [timeline, photos]);
        if (action.read) await press(page, action.read);
        else scene = await begin();
      }

      const before = await eventsOf(server, scene.listing, action.event);
      await loseNextReply(page, '**/staff/listings/**');
      const settled = page.waitForResponse('**/settle');
      await action.send(page);
      assert.deepEqual(await (await settled).json(), { saved: true });
      await inDialog(page).waitFor({ state: 'hidden' });
      await shown(page, /can't tell yet/).waitFor({ state: 'hidden' });
      if (action.seen)
        await Promise.all([page, colleague].map((each) => shown(each, action.seen).waitFor()));
      if (action.event)
        assert.equal(await eventsOf(server, scene.listing, action.event), before + 1);
      await action.check?.(server, { ...scene, page });
    });
  }
});
