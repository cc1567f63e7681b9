// The member's filter on New: saving it, and passing on every car that it hides.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { formatCount } from '@dealer-car-buying/rules/formats';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { showToast, toastFailure } from '../../services/toast';
import { selectSavedFilter } from '../../store/listings/selectors';
import { meReceived, selectBadge, selectMe } from '../../store/sessionSlice';
import { useCarChanges } from './useCarChanges';

const UNDO_OFFERED_FOR_MS = MINUTE;

// Made here, so that a pass whose reply is lost can be undone too. It need not be hard to guess.
const newPassId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );

export function useSavedFilter() {
  const store = useStore();
  const { send } = useCarChanges();
  const filter = useSelector(selectSavedFilter);
  // The { passId, count } that can be undone. After a lost reply the count is not known.
  const [passed, setPassed] = useState(null);
  const [busy, setBusy] = useState(false);

  useEffect(() => {
    const timer = passed && setTimeout(() => setPassed(null), UNDO_OFFERED_FOR_MS);
    return () => clearTimeout(timer);
  }, [passed]);

  async function whileBusy(work) {
    setBusy(true);
    await work().catch(toastFailure);
    setBusy(false);
  }

  return {
    filter,
    busy,
    passed,
    async save(values) {
      const saved = await send('saveFilter', values);
      const state = store.getState();
      store.dispatch(meReceived({ ...selectMe(state), badge: selectBadge(state), ...saved }));
      setPassed(null);
    },
    passRest: (publishedBy) =>
      whileBusy(async () => {
        const passId = newPassId();
        const reply = await send('passRest', { publishedBy, passId }).catch((failure) => {
          failure.settled?.then((isSaved) => isSaved && setPassed({ passId }));
          throw failure;
        });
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
