// Stands in for content that failed to load, with a Retry button.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { isConnectionFailure } from '../../utils/failures';
import EmptyState from './EmptyState';

export default function ErrorState({ error, title = 'This could not be loaded', onRetry }) {
  return (
    <EmptyState
      icon={isConnectionFailure(error) ? CloudOff : CircleAlert}
      title={title}
      hint={error?.message}
      action={onRetry && { title: 'Retry', onPress: () => onRetry() }}
    />
  );
}
