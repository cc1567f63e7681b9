// A MemberCard over a paged list, with its loading and failed states.
import Button from '../controls/Button';
import FailureBanner from '../feedback/FailureBanner';
import NotLoaded from '../feedback/NotLoaded';
import MemberCard from './MemberCard';

export default function PagedMemberCard({ list, ...card }) {
  const { items, error, hasMore, loadingMore, onRefresh, onEndReached } = list;

  if (items.length === 0) return <NotLoaded error={error} onRetry={onRefresh} cardCount={2} />;
  return (
    <MemberCard {...card} members={items}>
      <FailureBanner error={error} onRetry={onRefresh} />
      {hasMore && (
        <Button variant="secondary" title="Show more" busy={loadingMore} onPress={onEndReached} />
      )}
    </MemberCard>
  );
}
