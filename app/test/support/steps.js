// What anyone does on the phone: press a control, and sign in.
import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { PASSWORD } from './server';

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export async function launchAndSignIn(email) {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await press('Sign in');
}
