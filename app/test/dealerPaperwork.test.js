// A deal's paperwork on the phone, as far as the system's print and share sheets.
import { screen, waitFor } from '@testing-library/react-native';
import { written } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { launchAs, openCar } from './support/dealer';
import { startServer } from './support/server';
import { press } from './support/steps';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  const files = new Map();
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    create() {}
    write(text) {
      files.set(this.uri, text);
    }
  }
  return { written: files, Paths: { cache: { uri: 'cache' } }, Directory: Entry, File: Entry };
});

let server;

beforeAll(async () => {
  server = await startServer();
});

test('a winner shares the CSV, and prints a record in which names stay text', async () => {
  const dealer = await server.addDealer();
  const listing = await server.publish({ seller: { name: 'Zoë <i>Sample' } });
  await server.quote(dealer, listing, 18_000);
  await server.accept(listing, 1);
  await launchAs(dealer);
  await press('Deal Done', 'tab');
  await press('CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(written.get(shareAsync.mock.lastCall[0])).toMatch(/^\uFEFF[^\uFEFF].*Camry/s);

  await openCar('Camry');
  await press('Purchase record');
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toContain(listing.vin);
  expect(html).toContain('Zoë &#60;i&#62;Sample');
  expect(screen.getByText('You won this car')).toBeOnTheScreen();
});
