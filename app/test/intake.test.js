// Staff answer a seller from a phone, against the real server.
import { SAVED_REPLIES } from '@dealer-car-buying/rules/sellerWording';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ADMIN_EMAIL, startServer } from './support/server';
import { launchAndSignIn, press } from './support/steps';

const SELLER = '+61491570156';

let server;

beforeAll(async () => {
  server = await startServer();
});

test('staff open a thread, claim it, send a saved reply and make its draft', async () => {
  await server.text(SELLER, 'Rego ABC123 VIC, 85,000 km');
  await launchAndSignIn(ADMIN_EMAIL);

  expect(await screen.findByText(/No text leaves this server/)).toBeOnTheScreen();
  await press(/0491 570 156/);
  expect(await screen.findByText(/Being asked about · 85,000 km/)).toBeOnTheScreen();
  await press('Claim');
  await screen.findByRole('button', { name: 'Release' });

  const [saved] = SAVED_REPLIES;
  await press('Saved replies');
  fireEvent.press(await screen.findByText(saved.label));
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue(saved.body);
  await press('Send');
  await waitFor(() => expect(screen.getByLabelText('Reply')).toHaveDisplayValue(''));

  await press('Make draft');
  expect(await screen.findByDisplayValue('ABC123')).toBeOnTheScreen();
  const { messages, listings } = await server.thread(SELLER);
  expect(messages.at(-1)).toMatchObject({ direction: 'out', body: saved.body });
  expect(listings).toMatchObject([{ status: 'draft', registration: 'ABC123' }]);
});
