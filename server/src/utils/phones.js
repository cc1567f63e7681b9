// Reads phone numbers as people and gateways write them.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

export const MOBILE_MESSAGE = 'Enter an Australian mobile, such as 0491 570 006';

const parse = (typed) =>
  parsePhoneNumberFromString(typed, { defaultCountry: 'AU', extract: false });

/** An Australian mobile in E.164, or null for anything else. */
export function toMobile(typed) {
  const number = parse(typed);
  const isMobile = number?.countryCallingCode === '61' && number.getType() === 'MOBILE';
  return isMobile ? number.number : null;
}

/** The key of a sender's thread: a number in E.164, or a name such as a company's, unchanged. */
export function toSender(typed) {
  const number = parse(typed);
  return number?.isPossible() ? number.number : typed;
}
