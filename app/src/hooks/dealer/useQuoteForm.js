// Quote entry: checks the amount, asks twice for an outlying one, and sends it.
import { carTitle, formatDollars } from '@dealer-car-buying/rules/formats';
import { findQuoteRefusal, isOutlying, standingAmount } from '@dealer-car-buying/rules/quotes';
import { parseDollars } from '@dealer-car-buying/rules/typed';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { confirmByTouch, refuseByTouch } from '../../services/haptics';
import { showToast, toastFailure } from '../../services/toast';
import { selectClockOffset } from '../../store/connectionSlice';
import { selectTypedAmount } from '../../store/listings/selectors';
import { snapshotActions } from '../../store/listings/snapshotSlice';
import { selectMe } from '../../store/sessionSlice';
import { useForm } from '../useForm';
import { useCarChanges } from './useCarChanges';

const UNCLEAR_AMOUNT = 'This is not a clear amount in whole dollars. Type it like 18,500.';

/** Going back for another look at the car loses nothing that was typed. */
function useKeptForm(listing) {
  const store = useStore();
  const form = useForm({ amount: selectTypedAmount(store.getState(), listing) });
  const { id } = listing;
  const typed = form.values.amount;

  useEffect(
    () => void store.dispatch(snapshotActions.amountTyped({ id, typed })),
    [store, id, typed],
  );
  return form;
}

export function useQuoteForm(listing, onSaved) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { send } = useCarChanges();
  const clockOffset = useSelector(selectClockOffset);
  const quoteLimit = useSelector((state) => selectMe(state)?.quoteLimit);
  const form = useKeptForm(listing);
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const { myQuote: quote } = listing;
  const amount = parseDollars(form.values.amount);

  function explain(failure) {
    if (failure.settled) throw failure;
    refuseByTouch();
    const message = `Your quote on the ${carTitle(listing)} was not saved. ${failure.message}`;
    if (!navigation.isFocused()) toastFailure({ ...failure, message });
    throw { ...failure, fields: { amount: failure.message } };
  }

  async function sendQuote() {
    setIsConfirming(false);
    if (!(await form.submit(() => send('quote', { listing, amount }).catch(explain)))) return;
    setIsSaved(true);
    dispatch(snapshotActions.amountTyped({ id: listing.id, typed: '' }));
    confirmByTouch();
    showToast(`Quote of ${formatDollars(amount)} saved`);
    if (navigation.isFocused()) onSaved();
  }

  function submit() {
    // This amount has been checked and sent before, and may by now be the current quote.
    if (form.failure) return sendQuote();
    const now = Date.now() + clockOffset;
    const refusal = findQuoteRefusal({ listing, quote, amount, now, quoteLimit });
    if (refusal) {
      refuseByTouch();
      const isUnclear = amount === null && form.values.amount.trim() !== '';
      return form.setErrors({ amount: isUnclear ? UNCLEAR_AMOUNT : refusal.message });
    }
    return isOutlying({ listing, quote, amount }) ? setIsConfirming(true) : sendQuote();
  }

  /** Adds to what is typed, or else to the current quote. */
  const raiseBy = (step) =>
    form.setValue('amount', String(Math.max(amount ?? 0, standingAmount(quote) ?? 0) + step));

  return {
    amount,
    quoteLimit,
    field: form.field('amount'),
    failure: form.failure,
    busy: form.busy || isSaved,
    submit,
    raiseBy,
    confirmation: {
      visible: isConfirming,
      onConfirm: sendQuote,
      onCancel: () => setIsConfirming(false),
    },
  };
}
