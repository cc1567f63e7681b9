// Steps with invitation and reset links.
import { PASSWORD } from '../../server/test/support/market.js';
import { press, shown } from './browser.js';

/** Reads the link that is being shown, and closes its sheet. */
export async function takeLink(page) {
  const link = await shown(page, '/app/activate?code=').innerText();
  await press(page, 'Done');
  return link;
}

/** Sets a password on a page that a link has opened, and waits until it is signed in. */
export async function acceptLink(page, password = PASSWORD) {
  await page.getByLabel('New password').fill(password);
  await press(page, 'Set password');
  await page.getByRole('tab').first().waitFor();
}
