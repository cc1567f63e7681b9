// What other features may use of accounts.
export { lockAccounts } from './access.js';
export { invite, isEmailTakenBy, sendInvitation, withInvitations } from './invitations.js';
