// The kinds of event in each area of the audit trail.

export const AUDIT_AREAS = {
  accounts: [
    'member_invited',
    'member_joined',
    'member_edited',
    'member_removed',
    'password_changed',
    'reset_issued',
    'deletion_asked',
    'deletion_cancelled',
    'account_deleted',
  ],
  dealerships: ['dealership_created', 'dealership_edited'],
  erasures: ['seller_erased'],
};
