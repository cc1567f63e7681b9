// Copies text and says so.
import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

/** `name` says what was copied, as in "VIN copied". Resolves to whether it was. */
export async function copyText(text, name) {
  const copied = await setStringAsync(text);
  if (copied) showToast(`${name} copied`);
  else showToast(`${name} could not be copied`, { tone: 'error' });
  return copied;
}
