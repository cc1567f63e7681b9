// A card of members, with inviting, resending, reset links and removal where `actions` allows them.
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import Button from '../controls/Button';
import FailureBanner from '../feedback/FailureBanner';
import NotLoaded from '../feedback/NotLoaded';
import Sheet from '../feedback/Sheet';
import UnknownOutcomes from '../feedback/UnknownOutcomes';
import Card from '../layout/Card';
import InviteSheet from './InviteSheet';
import { LinkSheet } from './LinkPanel';
import MemberRow from './MemberRow';
import OpenQuotes from './OpenQuotes';
import QuoteLimitSheet from './QuoteLimitSheet';
import RemovalDialog from './RemovalDialog';

/** `invitation` holds an InviteSheet's `title`, `about` and `offersAdmin`. */
export default function MemberCard({ title, members, myId, actions, invitation, children }) {
  const [inviting, setInviting] = useState(false);
  const [removingId, setRemovingId] = useState(null);
  const removing = members.find(({ id }) => id === removingId);
  const [limiting, setLimiting] = useState(null);
  const [quotesShownFor, setQuotesShownFor] = useState(null);
  // Only an owner deals with their members' quotes.
  const overseesQuotes = Boolean(actions?.limitQuotes);
  const [link, setLink] = useState(null);
  const linkRequest = useForm({});

  async function showLink(kind, member, issue) {
    let issued;
    if (!(await linkRequest.submit(async () => (issued = await issue(member))))) return;
    setLink({ kind, email: member.email, ...issued });
  }

  function actionsFor(member) {
    if (!actions || member.id === myId) return [];
    if (member.status === 'removed') {
      return overseesQuotes
        ? [{ title: 'Open quotes', onPress: () => setQuotesShownFor(member) }]
        : [];
    }
    const limitAction = overseesQuotes &&
      member.role === 'manager' && { title: 'Limit', onPress: () => setLimiting(member) };
    const linkAction =
      member.status === 'pending'
        ? actions.resend && {
            title: 'Resend',
            onPress: () => showLink('invitation', member, actions.resend),
          }
        : actions.issueResetLink && {
            title: 'Reset link',
            onPress: () => showLink('reset', member, actions.issueResetLink),
          };
    return [
      limitAction,
      linkAction,
      { title: 'Remove', onPress: () => setRemovingId(member.id) },
    ].filter(Boolean);
  }

  return (
    <Card title={title}>
      <View role="list">
        {members.map((member, position) => (
          <MemberRow
            key={member.id}
            member={member}
            position={position}
            isMe={member.id === myId}
            actions={actionsFor(member)}
          />
        ))}
      </View>
      <FailureBanner error={linkRequest.failure} />
      {actions && !inviting && !removing && !limiting && (
        <UnknownOutcomes subject={actions.subject} except={linkRequest.failure} />
      )}
      {children}
      {actions?.invite && (
        <Button icon={UserPlus} title={invitation.title} onPress={() => setInviting(true)} />
      )}

      {inviting && (
        <InviteSheet {...invitation} onInvite={actions.invite} onClose={() => setInviting(false)} />
      )}
      {link && <LinkSheet {...link} onClose={() => setLink(null)} />}
      {removing && (
        <RemovalDialog
          member={removing}
          onRemove={actions.remove}
          onClose={() => setRemovingId(null)}
        >
          {overseesQuotes && removing.status === 'active' && <OpenQuotes member={removing} />}
        </RemovalDialog>
      )}
      {limiting && (
        <QuoteLimitSheet
          member={limiting}
          onSave={actions.limitQuotes}
          onClose={() => setLimiting(null)}
        />
      )}
      {quotesShownFor && (
        <Sheet visible title="Open quotes" onClose={() => setQuotesShownFor(null)}>
          <OpenQuotes member={quotesShownFor} />
        </Sheet>
      )}
    </Card>
  );
}

/** A MemberCard over a paged list, with its loading and failed states. */
export function PagedMemberCard({ list, ...card }) {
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
