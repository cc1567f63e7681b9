// Says which actions on a listing, thread or other subject got no reply, and which were not saved.
import { useDismissOutcome, useUnknownOutcomes } from '../../hooks/useUnknownOutcomes';
import { OUTCOME_WORDING } from '../../utils/failures';
import Banner from './Banner';

/** `except` is a form's failure that the same screen already shows. */
export default function UnknownOutcomes({ subject, except, rounded = true }) {
  const dismiss = useDismissOutcome();

  return useUnknownOutcomes(subject)
    .filter(({ id }) => id !== except?.actionId)
    .map(({ id, what, status }) => (
      <Banner
        key={id}
        rounded={rounded}
        tone={status === 'unknown' ? 'warning' : 'error'}
        message={OUTCOME_WORDING[status](what)}
        onDismiss={status === 'unknown' ? undefined : () => dismiss(id)}
      />
    ));
}
