// Each of a dealer's actions, with the network cut before the server has it and then after.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeInBrowser, press, shown } from './support/browser.js';
import {
  amountField,
  button,
  cards,
  startQuote,
  storageHolds,
  submitAmount,
} from './support/dealer.js';
import { catchNextChange } from './support/network.js';

const unknown = (what) => `We can't tell yet whether ${what} was saved`;
const told = (page, what, verdict) => shown(page, `${what} ${verdict}`).waitFor();

/** Cuts the network at the next change sent to `url`, once the server has it if `hasArrived`. */
const cutAt = (page, url, hasArrived) =>
  catchNextChange(page, url, async (route) => {
    if (hasArrived) await route.fetch();
    await page.context().setOffline(true);
    await route.abort();
  });

const quoted = ({ server, dealer, listing }) => server.quote(dealer, listing, 18_000);
const won = async (scene) => {
  await quoted(scene);
  await scene.server.accept(scene.listing, 1);
};
const filtered = ({ dealer }) => dealer.put('/me/filter', { yearFrom: 2020 });

/**
 * `prepare` opens and fills the form, `button` sends it, and `isSaved` reads the server's listing.
 * An action with `onList` is taken in New, and the others on the listing.
 */
const ACTIONS = {
  'your $19,000 quote': {
    given: quoted,
    url: '**/quote',
    async prepare(page) {
      await press(page, 'Raise quote');
      await amountField(page).fill('19000');
    },
    button: 'Submit raise',
    isSaved: ({ myQuote }) => myQuote.revisions.length === 2,
  },
  'passing on the 2019 Toyota Camry': {
    onList: true,
    url: '**/pass',
    button: 'Pass on 2019 Toyota Camry',
    isSaved: ({ passed }) => passed,
  },
  'your change to the shortlist': {
    url: '**/star',
    button: 'Star',
    isSaved: ({ starred }) => starred,
  },
  'your note': {
    url: '**/notes',
    async prepare(page) {
      await press(page, 'Add a note');
      await page.getByLabel('Note', { exact: true }).fill('Needs tyres');
    },
    button: 'Save note',
    isSaved: ({ notes }) => notes.length === 1,
  },
  'deleting the note': {
    given: ({ dealer, listing }) => dealer.post(`/listings/${listing.id}/notes`, { body: 'Old' }),
    url: '**/notes/*',
    prepare: (page) => press(page, 'Delete note'),
    button: 'Delete',
    isSaved: ({ notes }) => notes.length === 0,
  },
  'your request to withdraw': {
    given: quoted,
    url: '**/withdrawal-request',
    prepare: (page) => press(page, 'Mistyped? Ask to withdraw'),
    button: 'Send request',
    isSaved: ({ requests }) => requests.length === 1,
  },
  'the completed deal': {
    given: won,
    url: '**/complete',
    prepare: (page) => press(page, 'Mark Completed'),
    button: 'Completed',
    isSaved: ({ deal }) => Boolean(deal.completedAt),
  },
  'your problem report': {
    given: won,
    url: '**/problems',
    async prepare(page) {
      await press(page, 'Report a problem');
      await page.getByLabel('Reason').selectOption('seller_unreachable');
    },
    button: 'Send report',
    isSaved: ({ requests }) => requests.length === 1,
  },
  'your filter': {
    onList: true,
    url: '**/me/filter',
    async prepare(page) {
      await press(page, 'Filter');
      await page.getByLabel('Your postcode').fill('3000');
    },
    button: 'Save filter',
    isSaved: ({ distanceKm }) => distanceKm !== null,
    shows: 'km away',
  },
  'passing on the rest': {
    given: filtered,
    onList: true,
    url: '**/pass-rest',
    button: 'Pass the rest',
    isSaved: ({ passed }) => passed,
    shows: 'Passed on the rest',
    async thenCan(page) {
      await press(page, 'Undo');
      await shown(page, 'Your filter hides 1 car').waitFor();
    },
  },
  'bringing the cars back': {
    given: filtered,
    onList: true,
    url: '**/pass-rest/*',
    prepare: (page) => press(page, 'Pass the rest'),
    button: 'Undo',
    isSaved: ({ passed }) => !passed,
    shows: 'Your filter hides 1 car',
  },
};

describeInBrowser('A dealer whose network is cut', ({ start, open }) => {
  async function scene({ given, onList }) {
    const server = await start();
    const dealer = await server.addDealer();
    const listing = await server.publish();
    await given?.({ server, dealer, listing });
    const page = await open(server, { as: dealer, path: onList ? '' : `listings/${listing.id}` });
    return { server, page, onServer: () => dealer.get(`/listings/${listing.id}`) };
  }

  for (const [what, action] of Object.entries(ACTIONS)) {
    test(`learns what became of ${what}`, async () => {
      const { page, onServer } = await scene(action);
      await action.prepare?.(page);

      for (const hasArrived of [false, true]) {
        await cutAt(page, action.url, hasArrived);
        await press(page, action.button);
        await shown(page, unknown(what)).waitFor();
        await page.context().setOffline(false);
        await page.getByText(unknown(what)).first().waitFor({ state: 'detached' });
        if (!hasArrived) await told(page, what, 'was not saved');
        assert.equal(action.isSaved(await onServer()), hasArrived);
      }
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await button(page, action.button).waitFor({ state: 'hidden' });
      if (action.shows) await shown(page, action.shows).waitFor();
      await action.thenCan?.(page);
    });
  }

  for (const [hasArrived, verdict] of [
    [false, 'was not saved'],
    [true, 'was saved'],
  ]) {
    test(`a quote stays unknown on its form, listing and card over a restart, and then ${verdict}`, async () => {
      const what = 'your $18,000 quote';
      const { page, onServer } = await scene({ onList: true });
      await startQuote(page, 'Camry');
      await cutAt(page, '**/quote', hasArrived);
      await submitAmount(page, '18000');

      for (const screen of [/\/quote$/, /listings\/[^/]+$/]) {
        await page.waitForURL(screen);
        await shown(page, unknown(what)).waitFor();
        await press(page, 'Back');
      }
      await storageHolds(page, what);
      // A page with routes has no cache, so the app's own files must still be in reach.
      const isCall = ({ pathname }) => !pathname.startsWith('/app/');
      await page.context().route(isCall, (route) => route.abort());
      await page.context().setOffline(false);
      await page.reload();
      await shown(page, unknown(what)).waitFor();

      await page.context().unroute(isCall);
      await told(page, what, verdict);
      assert.equal((await onServer()).myQuote?.amount, hasArrived ? 18_000 : undefined);
      await cards(page, 'Camry').waitFor({ state: hasArrived ? 'hidden' : 'visible' });
    });
  }
});
