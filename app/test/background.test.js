// The app behind other apps or closed, against the real server and its real mail.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchAs, stored } from './support/dealer';
import {
  eventually,
  runBackgroundTask,
  runService,
  service,
  setAppState,
} from './support/lifecycle';
import { startServer } from './support/server';
import { press } from './support/steps';
import { tray } from './support/tray';

const CAR = 'New: 2019 Toyota Camry';
const onAndroid = Platform.OS === 'android' ? test : test.skip;
const onIos = Platform.OS === 'ios' ? test : test.skip;

let server;
let dealer;

beforeEach(async () => {
  server = await startServer({ withMail: true });
  dealer = await server.addDealer();
});

afterEach(async () => {
  setAppState('active');
  await server.stop();
});

const titles = () => tray.shown.map(({ content }) => content.title);
const expectTitles = (expected) => eventually(() => expect(titles()).toEqual(expected));
const expectAwaitingMail = (kinds) =>
  eventually(async () => expect(await server.awaitingMail(dealer.me.id)).toEqual(kinds));

async function launchAndListen() {
  await launchAs(dealer);
  await eventually(async () => expect(await stored()).toContain('lastEventId'));
}

async function turnOnStayConnected() {
  await press('Settings');
  fireEvent(await screen.findByLabelText('Stay connected'), 'valueChange', true);
  await eventually(() => expect(service.options?.foregroundServiceType).toEqual(['specialUse']));
}

test('behind another app, where timers stop, a car shows at once and is not mailed', async () => {
  await launchAndListen();
  act(() => setAppState('background'));

  await server.publish();
  await expectTitles([CAR]);
  await expectAwaitingMail([]);
});

test('an event that the phone had no time to show comes again at the next launch', async () => {
  await launchAndListen();
  const before = await stored();
  const posting = new Promise((resolve) => (tray.onDying = resolve));
  await act(() => server.publish());
  await posting;
  const savedId = (text) => text.match(/lastEventId:[^"]+","(\d+)/)[1];
  expect(savedId(await stored())).toBe(savedId(before));

  screen.unmount();
  tray.onDying = null;
  await runBackgroundTask('refresh-notifications');
  expect(titles()).toEqual([CAR]);
});

onAndroid('a muted channel is not counted as seen, and does not silence a win', async () => {
  const wanted = await server.publish({ model: 'Prius' });
  await server.quote(dealer, wanted, 18_000);
  tray.mutedChannels = ['listings'];
  await launchAndListen();
  act(() => setAppState('background'));

  await server.publish();
  await server.accept(wanted, 1);
  await expectTitles(['You won the 2019 Toyota Prius']);
  expect(tray.shown[0].trigger).toEqual({ channelId: 'wins' });
  await expectAwaitingMail(['new_listing', 'new_listing']);
});

onIos('notifications that are allowed but shown nowhere are not counted as seen', async () => {
  tray.hasPlaceOnIos = false;
  await launchAndListen();
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  act(() => setAppState('background'));

  await server.publish();
  await eventually(() => expect(tray.badge).toBe(1));
  await expectAwaitingMail(['new_listing']);
  act(() => setAppState('active'));
  await expectAwaitingMail([]);
  expect(titles()).toEqual([]);
});

onAndroid(
  'Stay connected alerts once, with the app open or swiped away, until sign-out',
  async () => {
    await launchAndListen();
    await turnOnStayConnected();
    await act(() => server.publish({ model: 'Prius' }));
    await expectTitles(['New: 2019 Toyota Prius']);

    screen.unmount();
    setAppState('background');
    await server.pause();
    await server.resume();
    await server.publish();
    await expectTitles(['New: 2019 Toyota Prius', CAR]);
    await eventually(() => expect(tray.badge).toBe(2));
    await expectAwaitingMail([]);
    expect(tray.alertCount).toBe(2);

    await server.staff.put(`/staff/dealerships/${dealer.dealership.id}/status`, {
      status: 'closed',
    });
    await eventually(() => expect(service.options).toBeNull());
  },
);

onAndroid('Stay connected stops when turned off, and Android cannot bring it back', async () => {
  await launchAndListen();
  await turnOnStayConnected();
  const { options } = service;

  fireEvent(screen.getByLabelText('Stay connected'), 'valueChange', false);
  await eventually(() => expect(service.options).toBeNull());
  runService(options);
  await eventually(() => expect(service.options).toBeNull());
});

onAndroid('signing out ends Stay connected', async () => {
  await launchAndListen();
  await turnOnStayConnected();
  await press('Sign out');
  await eventually(() => expect(service.options).toBeNull());
});
