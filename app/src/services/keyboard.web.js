// A phone's browser draws its keyboard over the foot of the page.
export const FOOTER_CLEARS_KEYBOARD = false;
