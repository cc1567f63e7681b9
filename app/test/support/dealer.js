// What the dealer's tests do again and again on the phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { setNetwork } from './network';
import { launchAndSignIn } from './steps';

export const openCar = async (model) =>
  fireEvent.press(await screen.findByText(`2019 Toyota ${model}`));

export const typeAmount = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Your quote'), text);

export async function launchAs({ email }) {
  await launchAndSignIn(email);
  await screen.findByRole('tab', { name: 'My Quotes' });
}

export const setAirplaneMode = (on) =>
  act(async () => setNetwork({ isConnected: !on, isInternetReachable: !on }));

export async function restartOffline() {
  screen.unmount();
  await setAirplaneMode(true);
  render(<App />);
}

/** Everything in the phone's storage, as one text. */
export const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
