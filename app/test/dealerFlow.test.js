// A dealer's day on the phone, against the real server.
import { HOUR, MINUTE } from '@dealer-car-buying/rules/durations';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launchAs, openCar, typeAmount } from './support/dealer';
import { startServer } from './support/server';
import { press } from './support/steps';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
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

test('a dealer quotes, raises, wins, calls the seller and completes the deal', async () => {
  const listing = await server.publish();
  await launchAs(dealer);
  await openCar('Camry');
  await press('Quote');
  await typeAmount('18,50');
  await press('Submit quote');
  expect(await screen.findByText(/^This is not a clear amount/)).toBeOnTheScreen();
  await typeAmount('18000.00');
  await press('Submit quote');

  await press('Raise quote');
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
  await typeAmount('17500');
  await press('Submit raise');
  expect(await screen.findByText('You can only raise your quote')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your quote')).toHaveDisplayValue('17,500');
  await press('+$250');
  await press('Submit raise');
  expect(await screen.findByText(/^Raised by/)).toBeOnTheScreen();

  await server.accept(listing, 1);
  expect(await screen.findByText('You won this car')).toBeOnTheScreen();
  await press('Back');
  await press('Deal Done', 'tab');
  expect(await screen.findByText('Sam Sample')).toBeOnTheScreen();
  await press(/^Call 0491/, 'link');
  expect(openURL).toHaveBeenCalledWith(`tel:${listing.seller.phone}`);

  await press('Mark Completed');
  await press('Completed');
  await screen.findByText('Deal completed');
  const { deal } = await dealer.get(`/listings/${listing.id}`);
  expect(deal).toMatchObject({ amount: 18_250, completedAt: expect.any(String) });
});

test('acceptance check 8: the badge shows 3, and nothing once all three are opened', async () => {
  const models = ['Camry', 'Corolla', 'Aurion'];
  for (const model of models) await server.publish({ model });
  await launchAs(dealer);
  expect(await screen.findByTestId('tab-badge')).toHaveTextContent('3');

  for (const model of models) {
    await openCar(model);
    await press('Back');
  }
  await waitFor(() => expect(screen.queryAllByTestId('tab-badge').length).toBe(0));
  await waitFor(async () => expect((await dealer.get('/me')).badge).toBe(0));
  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('a phone whose clock is 5 minutes slow shows the 2 minutes that are really left', async () => {
  const { closesAt } = await server.publish();
  await server.advanceClock(48 * HOUR - 2 * MINUTE);
  const realNow = Date.now;
  const shift = Date.parse(closesAt) - 7 * MINUTE - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);

  await launchAs(dealer);
  expect(await screen.findByText('2m left')).toBeOnTheScreen();
});

test('photos move on by a swipe, and zoom by a double tap or a pinch', async () => {
  const gesture = (name, events) =>
    act(async () => fireGestureHandler(getByGestureTestId(name), events));
  await server.publish();
  await launchAs(dealer);
  await openCar('Camry');
  await screen.findByRole('button', { name: 'Next photo' });

  const layout = { width: 400, height: 266 };
  fireEvent(screen.getByLabelText('Photo 1'), 'layout', { nativeEvent: { layout } });
  await gesture('carousel-drag', [{ state: State.END, translationX: -250, velocityX: 0 }]);
  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();

  const stackScreens = screen.UNSAFE_getAllByType('RNSScreen');
  expect(stackScreens.at(-1).props.fullScreenSwipeEnabled).toBe('false');

  await press('Enlarge photos');
  await gesture('viewer-double-tap', [{ x: 200, y: 130 }]);
  await screen.findByRole('button', { name: 'Zoom out' });
  await gesture('viewer-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 0.1 }, { scale: 0.1 }]);
  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
