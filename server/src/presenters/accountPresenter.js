// What is sent about accounts. The API calls an admin `staff`, with `isAdmin` set.
import { pick } from '../utils/pick.js';
import { toIso } from './common.js';

export const presentMember = (member) => ({
  ...pick(member, ['id', 'email', 'displayName', 'status', 'quoteLimit']),
  role: member.dealershipId ? member.role : 'staff',
  isAdmin: member.role === 'admin',
});

/** In a list, a pending member also has what has become of their invitation. */
export const presentListedMember = (member) => ({
  ...presentMember(member),
  invitation: member.invitation,
});

export const presentRemoval = ({ voidedLinks, ...effects }) => ({
  ...pick(effects, ['leavesNoOwner', 'remainingMemberCount', 'version']),
  voidedLinks: voidedLinks.map((link) => pick(link, ['purpose', 'email', 'dealershipName'])),
});

export const presentLink = ({ purpose, member }) => ({
  purpose,
  email: member?.email ?? null,
  dealershipName: member?.dealershipName ?? null,
});

const presentContact = (settings) => ({
  name: settings.OPERATOR_NAME,
  contact: settings.OPERATOR_CONTACT ?? null,
  privacyUrl: settings.PRIVACY_URL ?? null,
  iosAppUrl: settings.IOS_APP_URL ?? null,
  androidAppUrl: settings.ANDROID_APP_URL ?? null,
});

export const presentOperator = ({ settings, mailer, demoSignIns }, needsFirstAdmin) => ({
  ...presentContact(settings),
  needsFirstAdmin,
  mailConfigured: Boolean(mailer),
  demoSignIns: demoSignIns ?? [],
});

export const presentMe = ({
  member,
  dealership,
  badge,
  tokenHash,
  erasureCount,
  settings,
  now,
}) => ({
  ...presentMember(member),
  dealership: dealership && pick(dealership, ['id', 'name', 'licenceNumber', 'status']),
  notificationsEnabled: Boolean(member.notificationsEnabled),
  filter: JSON.parse(member.filter),
  badge,
  signOutKey: tokenHash,
  erasureCount,
  deletionAskedAt: toIso(member.deletionAskedAt),
  operator: presentContact(settings),
  now: toIso(now),
});

export function presentSignIn(token, account) {
  const me = presentMe(account);
  return { token, role: me.role, dealershipStatus: me.dealership?.status ?? null, me };
}

export const presentInvitation = ({ code, link, mailed }) => ({
  inviteCode: code,
  inviteLink: link,
  mailed,
});

/** Of many invitations, the links that no mail carries, which the admin has to pass on. */
export const presentUnmailedLinks = (invitations) =>
  invitations
    .filter(({ mailed }) => !mailed)
    .map(({ member, link }) => ({
      ...pick(member, ['dealershipName', 'email']),
      inviteLink: link,
    }));

const AUDIT_FIELDS = [
  'id',
  'kind',
  'actorName',
  'dealershipId',
  'dealershipName',
  'dealershipStatus',
];
const AUDIT_DETAILS = ['changes', 'reason', 'voidedLinkCount', 'listingCount', 'messageCount'];

/** An entry of the audit trail, for admins. It never names a seller. */
export const presentAuditEntry = ({ member, memberName, ...event }) => ({
  ...pick(event, [...AUDIT_FIELDS, ...AUDIT_DETAILS]),
  at: toIso(event.at),
  member: member
    ? { name: memberName ?? member.displayName, email: member.email, role: member.role }
    : null,
});

export const presentDeletionRequest = ({ member, leavesNoOwner }) => ({
  ...presentMember(member),
  dealershipName: member.dealershipName,
  askedAt: toIso(member.deletionAskedAt),
  leavesNoOwner,
});
