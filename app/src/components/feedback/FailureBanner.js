// A failed request, shown inline. It offers Retry when the server gave no answer.
import { canRetry } from '../../utils/failures';
import Banner from './Banner';

export default function FailureBanner({ error, detail, onRetry }) {
  if (!error) return null;

  return (
    <Banner
      rounded
      tone={error.code === 'unknown_outcome' ? 'warning' : 'error'}
      message={error.message}
      detail={detail}
      action={onRetry && canRetry(error) ? { title: 'Retry', onPress: onRetry } : undefined}
    />
  );
}
