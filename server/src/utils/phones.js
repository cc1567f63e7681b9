// Reads phone numbers as people and gateways write them.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** An Australian mobile in E.164, or null for anything else. */
export function toMobile(typed) {
  const number = parsePhoneNumberFromString(typed, { defaultCountry: 'AU', extract: false });
  const isMobile = number?.countryCallingCode === '61' && number.getType() === 'MOBILE';
  return isMobile ? number.number : null;
}

/** A text's sender as its thread is keyed: any number in E.164, and a name as it is. */
export function toSender(typed) {
  const number = parsePhoneNumberFromString(typed, { defaultCountry: 'AU', extract: false });
  return number?.isPossible() ? number.number : typed;
}
