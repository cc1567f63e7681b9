// What a dealer's phone keeps, shows and forgets without a network.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createAppStore } from '../src/store/createAppStore';
import { selectCarsIn } from '../src/store/listings/selectors';
import { snapshotActions } from '../src/store/listings/snapshotSlice';
import { selectToken } from '../src/store/sessionSlice';
import {
  launchAs,
  openCar,
  restartOffline,
  setAirplaneMode,
  stored,
  typeAmount,
} from './support/dealer';
import { startServer } from './support/server';
import { press } from './support/steps';

const OFFLINE = 'Offline, showing last update';

let server;
let dealer;
let listing;

const storageHolds = (text) => waitFor(async () => expect(await stored()).toContain(text));

beforeEach(async () => {
  server = await startServer();
  dealer = await server.addDealer();
  listing = await server.publish({ conditionNotes: 'Hail on the bonnet' });
});

afterEach(async () => {
  await server.stop();
});

test('acceptance check 10: in airplane mode cached cars show, and quoting is disabled', async () => {
  await launchAs(dealer);
  await storageHolds('Hail on the bonnet');
  await restartOffline();

  expect(await screen.findByText(OFFLINE)).toBeOnTheScreen();
  await openCar('Camry');
  expect(await screen.findByText('Hail on the bonnet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Quote' })).toBeDisabled();
  expect((await dealer.get('/me')).badge).toBe(1);

  await setAirplaneMode(false);
  await waitFor(async () => expect((await dealer.get('/me')).badge).toBe(0));
  await press('Quote');
  await typeAmount('18000');
  await setAirplaneMode(true);
  expect(screen.getByRole('button', { name: 'Submit quote' })).toBeDisabled();
});

test('connected with unknown reachability is online, and quoting works', async () => {
  await launchAs(dealer);
  await openCar('Camry');
  expect(screen.queryByText(OFFLINE)).toBeNull();
  await press('Quote');
  await typeAmount('$18 500');
  await press('Submit quote');

  await screen.findByRole('button', { name: 'Raise quote' });
  expect((await dealer.get(`/listings/${listing.id}`)).myQuote.amount).toBe(18_500);
});

test('a winner who signs out leaves no seller on the phone', async () => {
  await server.quote(dealer, listing, 18_000);
  await server.accept(listing, 1);
  await launchAs(dealer);
  await storageHolds(listing.seller.phone);
  await press('Settings');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await restartOffline();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await stored()).not.toMatch(/Sam Sample|491570|Camry/);
});

test('after 5,000 old quotes, the newest show on a phone that refuses 2 MB', async () => {
  await server.quote(dealer, listing, 18_000);
  await launchAs(dealer);
  await storageHolds('Camry');
  screen.unmount();

  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation(async (entries, done) => {
    if (entries.some(([, value]) => value.length >= 2_000_000)) throw Error('Row too big');
    return write(entries, done);
  });
  const page = await dealer.get('/listings?tab=quoted');
  const items = Array.from({ length: 5000 }, (_, age) => ({
    ...page.items[0],
    id: `${listing.id}-${age}`,
    model: `Quote${age}`,
    myQuote: {
      ...page.items[0].myQuote,
      updatedAt: new Date(Date.parse(page.now) - age).toISOString(),
    },
  }));
  expect(JSON.stringify(items).length).toBeGreaterThan(2_000_000);

  const { store } = createAppStore();
  await waitFor(() => expect(selectToken(store.getState())).toBeTruthy());
  const view = { tab: 'quoted' };
  store.dispatch(snapshotActions.pageReceived({ view, page: { ...page, items }, sequence: 1 }));
  expect(selectCarsIn(store.getState(), view)).toHaveLength(5000);
  await storageHolds('Quote0');
  await restartOffline();

  await press('My Quotes', 'tab');
  expect(await screen.findByText('2019 Toyota Quote0')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
});
