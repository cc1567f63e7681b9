// A card of members, with inviting, resending, reset links and removal where `actions` allows them.
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import Button from '../controls/Button';
import FailureBanner from '../feedback/FailureBanner';
import Sheet from '../feedback/Sheet';
import UnknownOutcomes from '../feedback/UnknownOutcomes';
import Card from '../layout/Card';
import InviteSheet from './InviteSheet';
import LinkSheet from './LinkSheet';
import MemberRow from './MemberRow';
import OpenQuotes from './OpenQuotes';
import QuoteLimitSheet from './QuoteLimitSheet';
import RemovalDialog from './RemovalDialog';

/** `invitation` holds an InviteSheet's `title`, `about` and `offersAdmin`. */
export default function MemberCard({ title, members, myId, actions, invitation, children }) {
  const [inviting, setInviting] = useState(false);
  const [leaverId, setLeaverId] = useState(null);
  const leaver = members.find(({ id }) => id === leaverId);
  const [limited, setLimited] = useState(null);
  const [quoter, setQuoter] = useState(null);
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
      return overseesQuotes ? [{ title: 'Open quotes', onPress: () => setQuoter(member) }] : [];
    }
    const limitAction = overseesQuotes &&
      member.role === 'manager' && { title: 'Limit', onPress: () => setLimited(member) };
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
      { title: 'Remove', onPress: () => setLeaverId(member.id) },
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
      {actions && !inviting && !leaver && !limited && (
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
      {leaver && (
        <RemovalDialog member={leaver} onRemove={actions.remove} onClose={() => setLeaverId(null)}>
          {overseesQuotes && leaver.status === 'active' && <OpenQuotes member={leaver} />}
        </RemovalDialog>
      )}
      {limited && (
        <QuoteLimitSheet
          member={limited}
          onSave={actions.limitQuotes}
          onClose={() => setLimited(null)}
        />
      )}
      {quoter && (
        <Sheet visible title="Open quotes" onClose={() => setQuoter(null)}>
          <OpenQuotes member={quoter} />
        </Sheet>
      )}
    </Card>
  );
}
