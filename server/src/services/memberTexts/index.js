// The entry point of memberTexts.
export {
  chooseTexts,
  confirmMobile,
  forgetOldMobileCodes,
  removeMobile,
  sendCode,
  viewMobile,
} from './mobiles.js';
export { queueAlert, sendMemberTexts } from './outbox.js';
export { takeDealersReply } from './replies.js';
export { notificationText } from './textWording.js';
