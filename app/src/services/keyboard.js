// On a phone, a screen's footer rises above the keyboard.
export const FOOTER_CLEARS_KEYBOARD = true;
