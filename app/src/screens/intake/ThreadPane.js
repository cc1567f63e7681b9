// A thread from top to bottom: its car, what it asks of staff, the texts and the reply box.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Banner from '../../components/feedback/Banner';
import ConfirmDialog from '../../components/feedback/ConfirmDialog';
import ErrorState from '../../components/feedback/ErrorState';
import NotLoaded from '../../components/feedback/NotLoaded';
import CarBar from '../../components/intake/CarBar';
import ThreadDetailsSheet from '../../components/intake/ThreadDetailsSheet';
import ThreadNotices from '../../components/intake/ThreadNotices';
import { SPACING } from '../../constants/theme';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import ChatPane from './ChatPane';

const QUESTIONS = {
  dismissChoice: {
    title: 'Dismiss this choice?',
    message: 'No offer is accepted. If quoting has already closed, the listing expires.',
    confirmTitle: 'Dismiss choice',
  },
  startEnquiry: {
    title: 'Start a second car?',
    message: "The seller is asked for the other car's rego. Any listing of theirs carries on.",
    confirmTitle: 'Start',
  },
  close: {
    title: 'Close as spam?',
    message: 'The thread leaves the queues and gets no automatic texts.',
    confirmTitle: 'Close thread',
    danger: true,
  },
};

export default function ThreadPane({
  thread,
  error,
  refetch,
  actions,
  besideListing = false,
  detailsOpen,
  onDetails,
}) {
  const navigation = useNavigation();
  // The keyboard leaves a small phone room for the texts and the reply box only.
  const typing = useKeyboardOpen();
  const [question, setQuestion] = useState(null);

  if (error?.code === 'not_found') {
    return <ErrorState title="There is no thread with this number" />;
  }
  if (!thread)
    return <NotLoaded error={error} onRetry={refetch} cardCount={2} style={styles.loading} />;

  // The pane beside shows the car of a waiting choice, which need not be the one being asked about.
  const isCarBeside =
    besideListing && (!thread.choice || thread.choice.listingId === thread.currentListingId);
  const openListing = (id) => navigation.navigate('ListingEditor', { id });

  async function makeDraft() {
    const draft = await actions.run('makeDraft');
    if (draft) openListing(draft.id);
  }

  function recordChoice() {
    const { listingId, offerNumber } = thread.choice;
    navigation.navigate('RecordAcceptance', { id: listingId, offerNumber });
  }

  function confirm() {
    setQuestion(null);
    // A colleague may have dealt with the choice while the question was open.
    if (question !== 'dismissChoice' || thread.choice) actions.run(question);
  }

  return (
    <>
      {!isCarBeside && !typing && (
        <CarBar
          thread={thread}
          busy={actions.pending === 'makeDraft'}
          onMakeDraft={makeDraft}
          onOpenListing={openListing}
        />
      )}
      {actions.failure && (
        <Banner
          tone="error"
          message={actions.failure.message}
          action={{ title: 'OK', onPress: actions.clearFailure }}
        />
      )}
      {!typing && (
        <ThreadNotices
          thread={thread}
          actions={actions}
          showsChoice={!besideListing}
          onRecordChoice={recordChoice}
          onDismissChoice={() => setQuestion('dismissChoice')}
        />
      )}
      <ChatPane thread={thread} actions={actions} />
      <ThreadDetailsSheet
        thread={thread}
        visible={detailsOpen}
        onClose={() => onDetails(false)}
        onOpenListing={openListing}
        onResolve={() => actions.run('resolve')}
        onAsk={setQuestion}
      />
      <ConfirmDialog
        {...QUESTIONS[question]}
        visible={Boolean(question)}
        onConfirm={confirm}
        onCancel={() => setQuestion(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ loading: { padding: SPACING.md } });
