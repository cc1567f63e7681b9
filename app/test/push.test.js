// Push on a phone, against the real server: notifications, the icon's badge, taps and permission.
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { openSettings } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import App from '../App';
import { launchAs, openCar, setAirplaneMode, stored } from './support/dealer';
import { runBackgroundTask } from './support/lifecycle';
import { startServer } from './support/server';
import { press } from './support/steps';
import { tapNotification, tray } from './support/tray';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

let server;
let dealer;

beforeEach(async () => {
  server = await startServer();
  dealer = await server.addDealer();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.stop();
});

const titles = () => tray.shown.map(({ content }) => content.title);
const expectBadge = (count) => waitFor(() => expect(tray.badge).toBe(count));
const expectTitles = (expected) => waitFor(() => expect(titles()).toEqual(expected));
const publish = (...models) =>
  act(async () => {
    for (const model of models) await server.publish({ model });
  });

async function launchAndListen() {
  await launchAs(dealer);
  await waitFor(async () => expect(await stored()).toContain('lastEventId'));
}

test('acceptance check 1: a matching car appears in New with a push, whose tap opens it', async () => {
  await launchAndListen();
  const listing = await act(() => server.publish());

  await expectTitles(['New: 2019 Toyota Camry']);
  expect(await screen.findByText('2019 Toyota Camry')).toBeOnTheScreen();
  await act(async () => tapNotification(tray.shown[0]));
  expect(await screen.findByText(listing.vin)).toBeOnTheScreen();
});

test('acceptance check 8: the icon shows 3, then 0 once all three are opened', async () => {
  const models = ['Camry', 'Corolla', 'Yaris'];
  await publish(...models);
  await launchAs(dealer);
  await expectBadge(3);

  for (const [index, model] of models.entries()) {
    await openCar(model);
    await expectBadge(2 - index);
    await press('Back');
  }
});

test('signing out clears the icon and the tray', async () => {
  await launchAndListen();
  await publish('Camry');
  await expectTitles(['New: 2019 Toyota Camry']);
  await expectBadge(1);

  await press('Settings');
  await press('Sign out');
  await expectBadge(0);
  await expectTitles([]);
});

test('a tap on a closed app opens its listing once, however slowly the session is restored', async () => {
  await launchAndListen();
  const listing = await act(() => server.publish());
  await expectTitles(['New: 2019 Toyota Camry']);
  screen.unmount();

  const readSecret = SecureStore.getItemAsync;
  jest
    .spyOn(jest.requireMock('expo-secure-store'), 'getItemAsync')
    .mockImplementationOnce(async (key) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return readSecret(key);
    });
  const [tapped] = tray.shown;
  tapNotification(tapped);
  render(<App />);
  expect(await screen.findByText(listing.vin)).toBeOnTheScreen();
  screen.unmount();

  // Android hands the same tap over again when the app is reopened from its recent apps.
  tapNotification(tapped);
  render(<App />);
  expect(await screen.findByText('2019 Toyota Camry')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('what was missed offline comes as one notification, and a win as its own', async () => {
  const wanted = await server.publish({ model: 'Prius' });
  await server.quote(dealer, wanted, 18_000);
  await launchAndListen();

  await setAirplaneMode(true);
  await act(() => server.accept(wanted, 1));
  await publish('Camry', 'Corolla', 'Yaris', 'Aurion');
  await setAirplaneMode(false);

  await expectTitles(['4 new cars', 'You won the 2019 Toyota Prius']);
  await expectBadge(4);
});

test('the background task catches up while the app is closed', async () => {
  await launchAndListen();
  const [name, options] = registerTaskAsync.mock.lastCall;
  expect(options).toEqual({ minimumInterval: 15 });
  screen.unmount();

  await server.publish();
  await runBackgroundTask(name);
  expect(titles()).toEqual(['New: 2019 Toyota Camry']);
  expect(tray.badge).toBe(1);
});

test('denied permission gives a banner to the system settings, and a toast stands in', async () => {
  Object.assign(tray, { permission: 'undetermined', answer: 'denied' });
  await launchAndListen();

  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await publish('Camry');
  expect(await screen.findByText('New: 2019 Toyota Camry')).toBeOnTheScreen();
  expect(await screen.findByText('2019 Toyota Camry')).toBeOnTheScreen();
  expect(titles()).toEqual([]);

  await press('Dismiss');
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('Settings fires a test notification', async () => {
  await launchAs(dealer);
  await press('Settings');
  await press('Send a test notification');
  await expectTitles(['Test notification']);
});
