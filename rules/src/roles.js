// What each role may do. The app picks its screens from this table and the server its refusals.

const DEALER = ['useAccount', 'quote'];
const STAFF = ['useAccount', 'runIntake'];

const CAPABILITIES = {
  manager: DEALER,
  owner: [...DEALER, 'editProfile', 'manageTeam'],
  staff: STAFF,
  admin: [...STAFF, 'administer'],
};

export const ROLE_LABELS = { manager: 'Manager', owner: 'Owner', staff: 'Staff', admin: 'Admin' };

export const can = (role, capability) => CAPABILITIES[role].includes(capability);

/** The API calls an admin `staff` and sets `isAdmin`; this gives the role that `can` takes. */
export const roleOf = ({ role, isAdmin }) => (isAdmin ? 'admin' : role);

/** Staff belong to no dealership, so their team is always active. */
export const isInActiveTeam = (member) =>
  !member.dealershipId || member.dealershipStatus === 'active';

export const hasAccess = (member) => member?.status === 'active' && isInActiveTeam(member);
