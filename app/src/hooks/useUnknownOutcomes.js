// The actions on one subject whose reply was lost: still unknown, or known not to have been saved.
import { useCallback } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { actionForgotten, selectActions } from '../store/outcomesSlice';

/** Each is { id, what, status }, with the status `unknown` or `notSaved`. */
export const useUnknownOutcomes = (subject) =>
  useSelector(
    (state) =>
      selectActions(state).filter(
        (action) => action.subject === subject && action.status !== 'sent',
      ),
    shallowEqual,
  );

export function useDismissOutcome() {
  const dispatch = useDispatch();
  return useCallback((id) => dispatch(actionForgotten(id)), [dispatch]);
}
