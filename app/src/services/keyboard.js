// On a phone, a screen's footer rises above the keyboard.
import { Keyboard } from 'react-native';

export const FOOTER_CLEARS_KEYBOARD = true;

export const putKeyboardAway = () => Keyboard.dismiss();
