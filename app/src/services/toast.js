// Brief messages that confirm an action. Refusals belong inline, beside what was refused.
import Toast from 'react-native-toast-message';

let shownCount = 0;

/** Shows a toast. One with an `action` ({ title, onPress }) stays longer, to leave time for it. */
export function showToast(message, { action, tone = 'success' } = {}) {
  Toast.show({
    type: tone,
    text1: message,
    props: { action, number: ++shownCount },
    visibilityTime: action ? 6000 : 3000,
  });
}

export const hideToast = () => Toast.hide();

/** For a failed action that has no form to show the failure in. */
export function toastFailure({ code, message }) {
  if (code !== 'cancelled') showToast(message, { tone: 'error' });
}
