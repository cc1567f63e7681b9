// What other features may use of dealers' texts.
export { queueAlert } from './outbox.js';
export { takeDealersReply } from './replies.js';
export { notificationText } from './textWording.js';
