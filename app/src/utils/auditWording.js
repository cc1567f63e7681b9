// An entry of the audit trail in words.
import { formatCount, formatDollars } from '@dealer-car-buying/rules/formats';
import { ROLE_LABELS } from '@dealer-car-buying/rules/roles';

/** `licenceNumber` and `member_joined` as `licence number` and `member joined`. */
const inWords = (name) => name.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();

const roleOf = ({ role }) => ROLE_LABELS[role].toLowerCase();

const ACTIONS = {
  member_invited: ({ member }) => `invited ${member.name} as ${roleOf(member)}`,
  member_joined: ({ member }) => `joined as ${roleOf(member)}`,
  member_edited: ({ member, actorName }) =>
    member.name === actorName ? 'changed their account' : `changed the account of ${member.name}`,
  member_removed: ({ member }) => `removed ${member.name}`,
  password_changed: () => 'changed their password',
  reset_issued: ({ member }) => `issued a reset link for ${member.name}`,
  deletion_asked: () => 'asked for their account to be deleted',
  deletion_cancelled: () => 'took back their request to be deleted',
  account_deleted: ({ member }) => `deleted the account of ${member.name}`,
  dealership_created: () => 'created the dealership',
  dealership_edited: () => 'changed the dealership',
  seller_erased: () => 'erased a seller',
  restore_released: () => 'released the server after a restore',
};

export const describeAction = (entry) =>
  `${entry.actorName ?? 'The server'} ${ACTIONS[entry.kind]?.(entry) ?? `· ${inWords(entry.kind)}`}`;

export const describeExtras = ({ member, reason, voidedLinkCount, listingCount, messageCount }) => [
  member?.email,
  reason,
  voidedLinkCount > 0 && `${formatCount(voidedLinkCount, 'link')} voided`,
  listingCount !== undefined &&
    `${formatCount(listingCount, 'listing')}, ${formatCount(messageCount, 'text')}`,
];

const FIELDS = {
  displayName: { label: 'name' },
  makes: { write: (makes) => makes.join(', ') || 'any' },
  notificationsEnabled: { label: 'notifications', write: (isOn) => (isOn ? 'on' : 'off') },
  quoteLimit: { write: formatDollars },
};

export function describeChange({ field, from, to }) {
  const { label = inWords(field), write = (value) => [value].flat().join(', ') } =
    FIELDS[field] ?? {};
  const [before, after] = [from, to].map((value) => (value === null ? 'none' : write(value)));
  return { label: label[0].toUpperCase() + label.slice(1), from: before, to: after };
}
