// Reads phone numbers as people and gateways write them.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** An Australian mobile in E.164, or null for anything else. */
export function toMobile(typed) {
  const number = parsePhoneNumberFromString(typed, { defaultCountry: 'AU', extract: false });
  const isMobile = number?.countryCallingCode === '61' && number.getType() === 'MOBILE';
  return isMobile ? number.number : null;
}
