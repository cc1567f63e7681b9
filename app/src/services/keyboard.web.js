// A phone's browser draws its keyboard over the foot of the page.
export const FOOTER_CLEARS_KEYBOARD = false;

// A dialog takes the focus by itself, and gives it back.
export function putKeyboardAway() {}
