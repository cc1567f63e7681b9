// The entry point of notifications.
export {
  announceToDealerships,
  announceToMembers,
  announceToStaff,
  forgetOldAnnouncements,
} from './announce.js';
export { mailMissedNotifications, notePickedUp, textMissedNotifications } from './fallback.js';
export { distanceFrom, savedFilterOf } from './filters.js';
export { createStreamHub } from './streamHub.js';
