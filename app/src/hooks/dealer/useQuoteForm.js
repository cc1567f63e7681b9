// Quote entry: checks the amount, asks twice for an outlying one, and sends it safely more than once.
import { carTitle, formatDollars } from '@dealer-car-buying/rules/formats';
import { findQuoteRefusal, isOutlying, standingAmount } from '@dealer-car-buying/rules/quotes';
import { parseDollars } from '@dealer-car-buying/rules/typed';
import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { confirmByTouch, refuseByTouch } from '../../services/haptics';
import { showToast } from '../../services/toast';
import { selectClockOffset } from '../../store/connectionSlice';
import { listingActions } from '../../store/listings/listingsSlice';
import { sendQuote } from '../../store/listings/listingThunks';
import { selectTypedAmount } from '../../store/listings/selectors';
import { isConnectionFailure } from '../../utils/failures';
import { useForm } from '../useForm';

const UNCLEAR_AMOUNT = 'This is not a clear amount in whole dollars. Type it like 18,500.';

function reportAfterLeaving(listing, { code, message }) {
  if (code === 'cancelled') return;
  showToast(`Check your quote on the ${carTitle(listing)}. ${message}`, { tone: 'error' });
}

/** Going back for another look at the car loses nothing that was typed. */
function useKeptForm(listing) {
  const store = useStore();
  const form = useForm({ amount: selectTypedAmount(store.getState(), listing) });
  const { id } = listing;
  const typed = form.values.amount;

  useEffect(
    () => void store.dispatch(listingActions.amountTyped({ id, typed })),
    [store, id, typed],
  );
  return form;
}

export function useQuoteForm(listing, onSaved) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const clockOffset = useSelector(selectClockOffset);
  const form = useKeptForm(listing);
  // The quote that was sent and got no answer: { amount, idempotencyKey }.
  const [unanswered, setUnanswered] = useState(null);
  const [accepted, setAccepted] = useState(false);
  const [doubted, setDoubted] = useState(false);

  const { myQuote: quote } = listing;
  const amount = parseDollars(form.values.amount);
  const isRetry = unanswered !== null && unanswered.amount === amount;

  // A quote whose reply was lost shows up when the listing is next loaded.
  const saved = accepted || (isRetry && quote?.amount === amount && quote.status !== 'withdrawn');
  const finish = useEffectEvent(() => {
    confirmByTouch();
    showToast(`Quote of ${formatDollars(quote.amount)} saved`);
    onSaved();
  });
  useEffect(() => {
    if (saved) finish();
  }, [saved]);

  async function send() {
    const attempt = isRetry ? unanswered : { amount, idempotencyKey: nanoid() };
    setDoubted(false);
    await form.submit(() =>
      dispatch(sendQuote(listing.id, attempt)).then(
        () => setAccepted(true),
        (failure) => {
          const lost = isConnectionFailure(failure);
          setUnanswered(lost ? attempt : null);
          refuseByTouch();
          if (!navigation.isFocused()) reportAfterLeaving(listing, failure);
          throw lost ? failure : { ...failure, fields: { amount: failure.message } };
        },
      ),
    );
  }

  function submit() {
    if (isRetry) return send();
    const refusal = findQuoteRefusal({ listing, quote, amount, now: Date.now() + clockOffset });
    if (refusal) {
      refuseByTouch();
      const isUnclear = amount === null && form.values.amount.trim() !== '';
      return form.setErrors({ amount: isUnclear ? UNCLEAR_AMOUNT : refusal.message });
    }
    return isOutlying({ listing, quote, amount }) ? setDoubted(true) : send();
  }

  /** Adds to what is typed, or else to the standing quote. */
  const raiseBy = (step) =>
    form.setValue('amount', String(Math.max(amount ?? 0, standingAmount(quote) ?? 0) + step));

  return {
    amount,
    field: form.field('amount'),
    failure: form.failure,
    busy: form.busy || saved,
    submit,
    raiseBy,
    secondAsk: { visible: doubted, onConfirm: send, onCancel: () => setDoubted(false) },
  };
}
