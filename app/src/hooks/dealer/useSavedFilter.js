// The member's filter on New: saving it, and passing on every car that it hides.
import { formatCount } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { showToast } from '../../services/toast';
import { selectSavedFilter } from '../../store/listings/selectors';
import { meReceived, selectBadge, selectMe } from '../../store/sessionSlice';
import { toastRefusal, useCarChanges } from './useCarChanges';

export function useSavedFilter() {
  const store = useStore();
  const { send } = useCarChanges();
  const filter = useSelector(selectSavedFilter);
  // The last { passId, count }, which can be undone for as long as the filter stays as it is.
  const [passed, setPassed] = useState(null);
  const [busy, setBusy] = useState(false);

  async function whileBusy(work) {
    setBusy(true);
    await work().catch(toastRefusal);
    setBusy(false);
  }

  return {
    filter,
    busy,
    passedCount: passed?.count,
    async save(values) {
      const saved = await send('saveFilter', values);
      const state = store.getState();
      store.dispatch(meReceived({ ...selectMe(state), badge: selectBadge(state), ...saved }));
      setPassed(null);
    },
    passRest: (publishedBy) =>
      whileBusy(async () => setPassed(await send('passRest', { publishedBy }))),
    undoPassRest: () =>
      whileBusy(async () => {
        const { count } = await send('undoPassRest', passed.passId);
        setPassed(null);
        showToast(`Brought back ${formatCount(count, 'car')}`);
      }),
  };
}
