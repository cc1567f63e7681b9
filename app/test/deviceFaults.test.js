// What the app does when the phone's own parts mislead it or fail, and when it is too old.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StatusBar } from 'react-native';
import App from '../App';
import { launchAs, openCar, setAirplaneMode, stored } from './support/dealer';
import { eventually, setAppState } from './support/lifecycle';
import { setNetworkUnnoticed, setSentVersion } from './support/network';
import { setSecureStoreFailing } from './support/secureStore';
import { ADMIN_EMAIL, startServer } from './support/server';
import { launchAndSignIn, press } from './support/steps';

const REPLY = 'Is it a manual?';

let server;

beforeEach(async () => {
  server = await startServer();
});

afterEach(async () => {
  setAppState('active');
  await server.stop();
});

async function typeReplyAndLeave() {
  await server.text('+61491570156', 'Rego ABC123 VIC');
  await launchAndSignIn(ADMIN_EMAIL);
  await press(/0491 570 156/);
  fireEvent.changeText(await screen.findByLabelText('Reply'), REPLY);
  act(() => setAppState('background'));
  await eventually(async () => expect(await stored()).toContain(REPLY));
  screen.unmount();
  setAppState('active');
}

async function expectReplyKept() {
  await press(/0491 570 156/);
  expect(await screen.findByDisplayValue(REPLY)).toBeOnTheScreen();
}

test('quoting comes back when the server answers, though NetInfo still says offline', async () => {
  await server.publish();
  await launchAs(await server.addDealer());
  await openCar('Camry');
  await setAirplaneMode(true);
  expect(await screen.findByRole('button', { name: 'Quote' })).toBeDisabled();

  act(() => setAppState('background'));
  setNetworkUnnoticed(true);
  act(() => setAppState('active'));
  await eventually(() => expect(screen.getByRole('button', { name: 'Quote' })).toBeEnabled());
});

test('a secure store that fails at launch loses neither the sign-in nor unsent work', async () => {
  await typeReplyAndLeave();
  setSecureStoreFailing(true);
  render(<App />);
  await screen.findByText('Your sign-in could not be read');

  setSecureStoreFailing(false);
  await press('Try again');
  await expectReplyKept();
});

test('a secure store that never works does not stop a sign-in', async () => {
  setSecureStoreFailing(true);
  await launchAs(await server.addDealer());
  expect(await screen.findByText('No new cars in your buying area')).toBeOnTheScreen();
});

test('an app that is too old is told to update, and the update finds everything there', async () => {
  await typeReplyAndLeave();
  setSentVersion('0.9.0');
  render(<App />);
  await screen.findByText('Update the app');

  screen.unmount();
  setSentVersion(null);
  render(<App />);
  await expectReplyKept();
});

test("the status bar is light over a phone's red header, and dark over a tablet's white one", async () => {
  const phone = Dimensions.get('window');
  const resize = (width) => act(() => Dimensions.set({ window: { ...phone, width } }));
  const barStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
  await launchAs(await server.addDealer());
  expect(barStyle()).toBe('light-content');
  resize(1024);
  expect(barStyle()).toBe('dark-content');
  resize(phone.width);
});
