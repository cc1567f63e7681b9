// The entry point of accounts.
export { lockAccounts } from './access.js';
export { listAuditTrail } from './auditTrail.js';
export {
  deleteAccount,
  listDeletionRequests,
  listDeletionWarnings,
  setDeletionAsked,
} from './deletion.js';
export {
  createAdminFromSettings,
  createFirstAdminLink,
  needsFirstAdmin,
  resetAdmin,
  setUpFirstAdmin,
} from './firstAdmin.js';
export {
  activate,
  checkLink,
  insertMember,
  invite,
  isEmailTakenBy,
  sendInvitation,
  withInvitations,
} from './invitations.js';
export { editOwnAccount, viewOwnAccount } from './ownAccount.js';
export { answerResetRequests, changeOwnPassword, requestReset } from './passwords.js';
export { claimPushToken, forgetExpired, memberForToken, signIn, signOut } from './sessions.js';
export {
  inviteMember,
  issueResetLink,
  limitQuotes,
  listTeam,
  previewRemoval,
  removeMember,
  resendInvitation,
} from './team.js';
