// The whole of the Listing editor, to fill a screen or stand beside a thread.
import { SkeletonCards } from '../../components/feedback/Skeleton';

export default function ListingPane() {
  return <SkeletonCards />;
}
