// The app with no server to talk to: it opens on Sign in, checks the form and offers a retry.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:net';
import App from '../App';
import { pointAppAt } from './support/serverAddress';

const hangsUp = createServer((socket) => socket.destroy());

beforeAll(async () => {
  await once(hangsUp.listen(0, '127.0.0.1'), 'listening');
  pointAppAt(`http://127.0.0.1:${hangsUp.address().port}`);
});

afterAll(() => hangsUp.close());

async function pressSignIn() {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
}

test('a blank field is named, and its error clears on typing', async () => {
  render(<App />);
  await pressSignIn();
  expect(await screen.findByText('Enter your email')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Email'), 'dealer@example.com');
  expect(screen.queryByText('Enter your email')).toBeNull();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

test('an unreachable server keeps what was typed and offers Retry', async () => {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Email'), 'dealer@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await pressSignIn();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('dealer@example.com');
});
