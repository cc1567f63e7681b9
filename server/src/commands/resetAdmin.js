// `dealer-car-buying reset-admin [email]`: prints a password reset link for a locked-out admin.
import { tidyEmail } from '@dealer-car-buying/rules/accounts';
import { readSettings } from '../config/settings.js';
import { closeContext, openContext } from '../context.js';
import { publicUrlOf, urlOf } from '../httpServer.js';
import { resetAdmin } from '../services/accounts/index.js';
import { requireInstall } from './withStores.js';

export async function run([email = '']) {
  const settings = readSettings(process.env);
  await requireInstall(settings, 'There is no database here, and so no admin.');
  const publicUrl = publicUrlOf(settings, urlOf({ address: settings.HOST, port: settings.PORT }));
  const context = await openContext(settings, { publicUrl, mailer: null });
  try {
    const { member, link } = await resetAdmin(context, tidyEmail(email));
    console.log(`Choose a new password for ${member.email} (works once, for 1 hour):\n${link}`);
  } finally {
    await closeContext(context);
  }
}
