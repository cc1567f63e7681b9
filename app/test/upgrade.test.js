// A phone that ran release 1.0.0 opens today's app with its sign-in and its unsent work.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { render, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { persistStore } from 'redux-persist';
import App from '../App';
import { keptOnDevice } from '../src/store/sliceWrappers';
import { setAirplaneMode } from './support/dealer';
import { startServer } from './support/server';
import { press } from './support/steps';

const SELLER = '+61491570156';

let server;

beforeAll(async () => {
  server = await startServer();
});

/** Stores a slice as redux-persist does. Release 1.0.0 gave no version, which is written as -1. */
function keep(key, state, version = -1) {
  const entries = Object.entries({ ...state, _persist: { version, rehydrated: true } });
  const written = entries.map(([name, value]) => [name, JSON.stringify(value)]);
  return AsyncStorage.setItem(`persist:${key}`, JSON.stringify(Object.fromEntries(written)));
}

/** Keeps only what 1.0.0 knew of an account. */
async function keepSignIn(person) {
  const { id, email, displayName, role, isAdmin, dealership, operator } = await person.get('/me');
  const { name, contact } = operator;
  const me = { id, email, displayName, role, isAdmin, dealership, operator: { name, contact } };
  await SecureStore.setItemAsync('sessionToken', person.token);
  await keep('session', { me: { ...me, notificationsEnabled: true }, badge: 0 });
  await keep('connection', { clockOffsetMs: 0 });
}

test('a dealer stays signed in, even with no network', async () => {
  const dealer = await server.addDealer();
  await keepSignIn(dealer);
  await keep('listings', { cache: { byId: {}, views: {}, unsentReads: [], asOf: 0 } });
  await setAirplaneMode(true);
  render(<App />);

  await press('Settings');
  expect(await screen.findByText(dealer.email)).toBeOnTheScreen();
});

test('a dealer still has the cars that were kept, and a read still to be sent', async () => {
  const dealer = await server.addDealer();
  const { id } = await server.publish();
  const { items, now } = await dealer.get('/listings?tab=new');
  const { starred, note, distanceKm, ppsrResult, financeOwing, writtenOff, ...oldCard } = items[0];
  const views = { '{"tab":"new"}': { ids: [id], nextCursor: null, updatedAt: now } };
  const byId = { [id]: { ...oldCard, unread: false } };
  await keepSignIn(dealer);
  await keep('listings', { cache: { byId, views, unsentReads: [id], asOf: Date.parse(now) } });
  await setAirplaneMode(true);
  render(<App />);

  expect(await screen.findByText('2019 Toyota Camry')).toBeOnTheScreen();
  expect(await screen.findByText('Offline, showing last update')).toBeOnTheScreen();
  await setAirplaneMode(false);
  await waitFor(async () => expect((await dealer.get('/me')).badge).toBe(0));
});

test('staff find the reply and the listing that they were typing', async () => {
  await server.text(SELLER, 'Rego ABC123 VIC, 85,000 km');
  const { lastMessageId, messages } = await server.thread(SELLER);
  const reading = { lastMessageId, textIds: messages.map(({ id }) => id) };
  await keepSignIn(server.staff);
  await keep('unsentReplies', { byPhone: { [SELLER]: { reading, body: 'Is it a manual?' } } });
  await keep('listingEdits', { new: { model: { typed: 'Corolla', base: null } } });
  const app = render(<App />);

  await press(/0491 570 156/);
  expect(await screen.findByDisplayValue('Is it a manual?')).toBeOnTheScreen();

  app.unmount();
  render(<App />);
  await press('Listings', 'tab');
  await press('New listing');
  expect(await screen.findByDisplayValue('Corolla')).toBeOnTheScreen();
});

test.each([
  [-1, ['first', 'second']],
  [1, ['second']],
  [2, []],
])('a slice stored at version %d runs the migrations that it lacks', async (version, steps) => {
  const migrations = ['first', 'second'].map((step) => (old) => ({ steps: [...old.steps, step] }));
  await keep('sample', { steps: [] }, version);
  const store = configureStore({
    reducer: keptOnDevice('sample', (state = { steps: [] }) => state, { migrations }),
    middleware: () => [],
  });
  await new Promise((resolve) => persistStore(store, null, resolve));

  expect(store.getState().steps).toEqual(steps);
});
