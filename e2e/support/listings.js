// Steps that staff take on the listing screens.
import { sampleJpeg } from '../../server/test/support/market.js';
import { press } from './browser.js';

export const editorPath = ({ id }) => `staff/listing/${id}`;

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const inDialog = (page) => page.getByRole('dialog');

export const reread = (server, { id }) => server.staff.get(`/staff/listings/${id}`);

/** A picked file whose width tells it from the others. */
export const jpegFile = async (name, width) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await sampleJpeg({ width }),
});

export async function chooseFiles(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Library');
  await (await chooser).setFiles(files);
}

/** Offer 1 is Bayside's at $18,000, and offer 2 is Westgate's at $17,500. */
export async function quotedListing(server) {
  const bayside = await server.addDealer({ name: 'Bayside Sample Cars', ownerName: 'Bo Sample' });
  const westgate = await server.addDealer({ name: 'Westgate Sample Cars' });
  const listing = await server.publish();
  await server.quote(bayside, listing, 18_000);
  await server.quote(westgate, listing, 17_500);
  return { bayside, westgate, listing };
}

/** Resolves once a menu with this amount has gone to the listing's seller. */
export async function menuGone(server, { seller: { phone } }, amount) {
  const isSentMenu = ({ body, status }) => body.includes(amount) && status !== 'queued';
  while (!(await server.thread(phone)).messages.some(isSentMenu)) await server.runJobs();
}

/** A seller can only choose an offer that a menu has shown them. */
export async function textChoice(server, listing, amount, words) {
  await menuGone(server, listing, amount);
  await server.text(listing.seller.phone, words);
}

export const withClosedPill = (scope, name) =>
  scope.getByText(new RegExp(`${name}$`)).locator('xpath=following-sibling::*[.="Closed"]');
