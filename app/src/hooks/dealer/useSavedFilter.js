// The member's filter on New: saving it, and passing on every car that it hides.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { formatCount } from '@dealer-car-buying/rules/formats';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { showToast } from '../../services/toast';
import { selectSavedFilter } from '../../store/listings/selectors';
import { meReceived, selectBadge, selectMe } from '../../store/sessionSlice';
import { toastRefusal, useCarChanges } from './useCarChanges';

const UNDO_OFFERED_FOR_MS = MINUTE;

export function useSavedFilter() {
  const store = useStore();
  const { send } = useCarChanges();
  const filter = useSelector(selectSavedFilter);
  // The { passId, count } that can be undone.
  const [passed, setPassed] = useState(null);
  const [busy, setBusy] = useState(false);

  useEffect(() => {
    const timer = passed && setTimeout(() => setPassed(null), UNDO_OFFERED_FOR_MS);
    return () => clearTimeout(timer);
  }, [passed]);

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
      whileBusy(async () => {
        const reply = await send('passRest', { publishedBy });
        if (reply.count > 0) setPassed(reply);
        else showToast('Nothing to pass on. Starred cars are kept.');
      }),
    undoPassRest: () =>
      whileBusy(async () => {
        const { count } = await send('undoPassRest', passed.passId).catch((failure) => {
          failure.settled?.then((isSaved) => isSaved && setPassed(null));
          throw failure;
        });
        setPassed(null);
        showToast(`Brought back ${formatCount(count, 'car')}`);
      }),
  };
}
