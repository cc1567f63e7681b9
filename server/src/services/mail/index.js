// The entry point of mail.
export { codeMail, deletionMail, notificationMail } from './mailWording.js';
export { queueMail, sendDueMail, wantsNotifications } from './outbox.js';
