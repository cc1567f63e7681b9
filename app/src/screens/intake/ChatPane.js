// A thread's texts over its foot: who has claimed it, the reply box and its tools.
import { SAVED_REPLIES } from '@dealer-car-buying/rules/sellerWording';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hand from 'lucide-react-native/icons/hand';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import FailureBanner from '../../components/feedback/FailureBanner';
import Sheet from '../../components/feedback/Sheet';
import UnknownOutcomes from '../../components/feedback/UnknownOutcomes';
import Conversation from '../../components/intake/Conversation';
import OptionRow from '../../components/intake/OptionRow';
import ReplyBox from '../../components/intake/ReplyBox';
import { COLORS, SPACING } from '../../constants/theme';
import { useReply } from '../../hooks/intake/useReply';
import { useStaffStatus } from '../../hooks/intake/useStaffStatus';
import { useOlderTexts } from '../../hooks/intake/useThread';
import { useSession } from '../../hooks/useSession';
import { canBeTexted } from '../../utils/threads';
import PracticeSheet from './PracticeSheet';

const OPTED_OUT = {
  message: 'The seller has opted out',
  detail: 'No text can go to them until they text START.',
};
const NOT_A_MOBILE = { message: 'This sender cannot be texted' };

const newsOf = ({ direction, authorName }) =>
  direction === 'in' ? 'The seller texted again.' : `${authorName} replied.`;

const Tool = (button) => <Button compact variant="link" style={styles.tool} {...button} />;

export default function ChatPane({ thread, actions }) {
  const { me } = useSession();
  const { canPractise } = useStaffStatus();
  const reply = useReply(thread);
  const { messages, older } = useOlderTexts(thread);
  const [sheet, setSheet] = useState(null);

  const { claimedBy, optedOut } = thread;
  const mine = claimedBy?.id === me?.id;
  const canReply = canBeTexted(thread);
  const isHeld = canReply && Boolean(reply.newerText);
  const failure = reply.failure ?? actions.failure;
  const closeSheet = () => setSheet(null);

  const sendAgain = ({ id }) => actions.run('sendAgain', { messageId: id });

  function insert({ body }) {
    reply.type([reply.body.trimEnd(), body].filter(Boolean).join(' '));
    closeSheet();
  }

  return (
    <>
      <Conversation
        messages={messages}
        older={older}
        onSendAgain={canReply ? sendAgain : undefined}
      />
      <View style={styles.foot}>
        {claimedBy && !mine && !isHeld && (
          <Banner
            tone="info"
            icon={Hand}
            message={`${claimedBy.displayName} has claimed this thread`}
            action={{ title: 'Take over', onPress: () => actions.run('claim') }}
          />
        )}
        {isHeld && (
          <Banner
            message="This thread changed while you were typing"
            detail={newsOf(reply.newerText)}
            action={{ title: 'Send anyway', onPress: reply.sendAnyway }}
          />
        )}
        <UnknownOutcomes subject={actions.subject} except={failure} rounded={false} />
        <FailureBanner error={failure} />
        {canReply ? (
          <ReplyBox
            body={reply.body}
            sending={reply.sending}
            held={isHeld}
            onType={reply.type}
            onSend={reply.send}
          />
        ) : (
          <Banner icon={MessageSquareOff} {...(optedOut ? OPTED_OUT : NOT_A_MOBILE)} />
        )}

        <View style={styles.tools}>
          {canReply && (
            <Tool
              icon={MessageSquareText}
              title="Saved replies"
              onPress={() => setSheet('saved')}
            />
          )}
          {(mine || !claimedBy) && (
            <Tool
              icon={Hand}
              title={mine ? 'Release' : 'Claim'}
              guardKey={String(mine)}
              busy={actions.isBusy('claim') || actions.isBusy('release')}
              onPress={() => actions.run(mine ? 'release' : 'claim')}
            />
          )}
          {canPractise && thread.canText && (
            <Tool
              icon={FlaskConical}
              title="Practice"
              label="Practice text"
              onPress={() => setSheet('practice')}
            />
          )}
        </View>
      </View>

      <Sheet visible={sheet === 'saved'} title="Saved replies" onClose={closeSheet}>
        <View>
          {SAVED_REPLIES.map((saved) => (
            <OptionRow
              key={saved.label}
              title={saved.label}
              detail={saved.body}
              onPress={() => insert(saved)}
            />
          ))}
        </View>
      </Sheet>
      {sheet === 'practice' && <PracticeSheet thread={thread} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  foot: { borderTopWidth: 1, borderTopColor: COLORS.border, backgroundColor: COLORS.card },
  tools: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.sm },
  tool: { gap: 6, paddingHorizontal: 6 },
});
