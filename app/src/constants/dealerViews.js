// The dealer's lists that have no search or sort of their own.
export const PASSED = { tab: 'new', passed: true };

export const SHORTLIST = {
  new: { tab: 'new', starred: true },
  quoted: { tab: 'quoted', starred: true, status: 'open' },
};
