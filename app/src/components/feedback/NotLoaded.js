// Stands in for a record that is not here yet: grey cards while it loads, or its failure with Retry.
import ErrorState from './ErrorState';
import { SkeletonCards } from './Skeleton';

export default function NotLoaded({ error, onRetry, cardCount, style }) {
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  return <SkeletonCards count={cardCount} style={style} />;
}
