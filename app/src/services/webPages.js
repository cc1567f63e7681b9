// Opens another site in the phone's browser.
export { openURL as openWebPage } from 'expo-linking';
