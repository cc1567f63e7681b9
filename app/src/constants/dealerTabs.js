// The filter of each dealer's tab as it first opens.
export const ALL_NEW = { tab: 'new' };
export const ALL_QUOTED = { tab: 'quoted' };
export const ALL_DONE = { tab: 'done' };
export const ALL_PASSED = { tab: 'new', passed: true };
