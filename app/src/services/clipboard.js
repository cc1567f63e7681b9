// Copies text and says so.
import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

/** `name` says what was copied, as in "VIN copied". */
export async function copyText(text, name) {
  if (await setStringAsync(text)) showToast(`${name} copied`);
  else showToast(`${name} could not be copied`, { tone: 'error' });
}
