// A failed request, shown inline. It offers Retry when the server gave no answer.
import { isConnectionFailure } from '../../utils/failures';
import Banner from './Banner';

export default function FailureBanner({ error, detail, onRetry }) {
  if (!error) return null;
  const canRetry = onRetry && isConnectionFailure(error);

  return (
    <Banner
      rounded
      tone="error"
      message={error.message}
      detail={detail}
      action={canRetry ? { title: 'Retry', onPress: onRetry } : undefined}
    />
  );
}
