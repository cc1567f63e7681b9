// What other features may use of notifications.
export { announceToDealerships, announceToMembers, announceToStaff } from './announce.js';
export { distanceFrom, savedFilterOf } from './filters.js';
