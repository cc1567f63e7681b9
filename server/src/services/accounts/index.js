// What other features may use of accounts.
export { lockAccounts } from './access.js';
export { withInvitations } from './invitationStatus.js';
export { holdsEmail, invite, sendInvitation } from './invitations.js';
