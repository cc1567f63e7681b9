// Cuts the cache down to what the device keeps. Android's storage refuses an entry over 2 MB.
import { createTransform } from 'redux-persist';
import { keyOf, TABS } from './views';

const KEPT_PER_TAB = 60;
const KEPT_REVISIONS = 20;

export const keptIdsOf = ({ views, byId }, tab) =>
  (views[keyOf({ tab })]?.ids ?? []).slice(0, KEPT_PER_TAB).filter((id) => byId[id]);

const slimmed = ({ photos, myQuote, ...listing }) => ({
  ...listing,
  photos: photos.slice(0, 1),
  myQuote: myQuote && { ...myQuote, revisions: myQuote.revisions?.slice(-KEPT_REVISIONS) },
});

function cutDown(cache) {
  const kept = { ...cache, byId: {}, views: {} };
  for (const tab of TABS) {
    const key = keyOf({ tab });
    const ids = keptIdsOf(cache, tab);
    if (cache.views[key]) kept.views[key] = { ...cache.views[key], ids, nextCursor: null };
    for (const id of ids) kept.byId[id] = slimmed(cache.byId[id]);
  }
  return kept;
}

export const KEPT_CACHE = {
  whitelist: ['cache'],
  transforms: [createTransform(cutDown, null, { whitelist: ['cache'] })],
  throttle: 200,
};
