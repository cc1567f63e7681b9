// What other features may use of mail.
export { codeMail, deletionMail, notificationMail } from './mailWording.js';
export { queueMail, wantsNotifications } from './outbox.js';
