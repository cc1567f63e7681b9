// Says where a seller's pictures can reach us.

/** `{ way: 'here' }` at the number that they text, `{ way: 'number', number }` or `{ way: 'none' }`. */
export function pictureWay({ settings, sms }) {
  if (settings.SMS_PICTURE_NUMBER) return { way: 'number', number: settings.SMS_PICTURE_NUMBER };
  return { way: sms.receivesPictures ? 'here' : 'none' };
}
