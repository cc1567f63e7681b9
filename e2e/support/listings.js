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

/** Keeps the page from hearing the server's events, as a dropped connection would. */
export const deafen = (page) => page.route('**/me/notifications*', (route) => route.abort());
