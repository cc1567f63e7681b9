// Asks one of the questions in utils/listingQuestions.js about a listing, and acts on the answer.
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, TEXT } from '../../constants/theme';
import { useListingQuestion } from '../../hooks/listings/useListingQuestion';
import { useStaffListing } from '../../hooks/listings/useStaffListing';
import { useTapGuard } from '../../hooks/useTapGuard';
import { describeRequest } from '../../utils/attentionWording';
import { LISTING_QUESTIONS } from '../../utils/listingQuestions';
import Button from '../controls/Button';
import ChipRow from '../controls/ChipRow';
import Banner from '../feedback/Banner';
import ConfirmDialog from '../feedback/ConfirmDialog';
import Dialog from '../feedback/Dialog';
import FailureBanner from '../feedback/FailureBanner';
import NotLoaded from '../feedback/NotLoaded';
import GroupedNumberField from '../forms/GroupedNumberField';
import TextField from '../forms/TextField';
import { SellerWarnings } from './ListingNotices';
import OfferLine from './offers/OfferLine';

const RELIST_WAYS = [
  { value: true, label: 'Publish now' },
  { value: false, label: 'Edit a draft first' },
];

function AcceptanceWarnings({ listing: { choice, sellerWantsToWithdraw }, quote }) {
  return (
    <>
      {choice?.offerNumber !== quote.offerNumber && (
        <Banner
          rounded
          message="No text from the seller chose this offer"
          detail={`${choice ? `They texted offer ${choice.offerNumber}. ` : ''}Go on only if they told you another way. The timeline will say so.`}
        />
      )}
      <SellerWarnings choice={choice} wantsToWithdraw={sellerWantsToWithdraw} />
    </>
  );
}

function Answers({ shown: { fields = {}, canPublish }, form, onSubmit }) {
  return (
    <>
      {Object.entries(fields).map(([name, { label }]) => {
        const Input = name === 'askingPrice' ? GroupedNumberField : TextField;
        return (
          <Input
            key={name}
            autoFocus
            label={label}
            onSubmitEditing={onSubmit}
            {...form.field(name)}
          />
        );
      })}
      {canPublish && <ChipRow wrap label="Then" options={RELIST_WAYS} {...form.field('publish')} />}
    </>
  );
}

function Question({ listing, question, onDone, onClose }) {
  // An acceptance that starts on the seller's choice stays on it, should they change their mind.
  const [followsChoice] = useState(question.offerNumber === listing.choice?.offerNumber);
  const about = followsChoice ? { ...question, offerNumber: undefined } : question;
  const live = { ...LISTING_QUESTIONS[question.name](listing, about), listing };
  const { shown, form, changes, confirm, markRead } = useListingQuestion(listing.id, live, onDone);
  const { title, message, quote, choice, request, obstacle } = shown;
  const [isLeaving, setIsLeaving] = useState(false);
  const hasTyped = Boolean(form.values.reason || form.values.answer);
  const guardKey = JSON.stringify(shown.seen);
  // Enter in a field confirms too, and a second press of it must not answer an unread question.
  const isUnread = useTapGuard(guardKey ?? '') || Boolean(changes);

  if (obstacle) {
    const close = <Button variant="secondary" title="Close" guardKey="" onPress={onClose} />;
    return (
      <Dialog visible title={title} onClose={onClose} footer={close}>
        <Banner rounded message={obstacle} detail="Nothing was changed from here." />
      </Dialog>
    );
  }

  if (isLeaving) {
    return (
      <ConfirmDialog
        visible
        danger
        title="Discard what you entered?"
        cancelTitle="Keep editing"
        confirmTitle="Discard"
        onCancel={() => setIsLeaving(false)}
        onConfirm={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      visible
      title={title}
      danger={!changes && (shown.danger ?? true)}
      confirmTitle={changes ? 'I’ve read it' : shown.confirmTitle}
      guardKey={guardKey}
      busy={form.busy}
      onConfirm={changes ? markRead : confirm}
      onCancel={() => (hasTyped ? setIsLeaving(true) : onClose())}
    >
      {/* First, since on a small phone the dialog's foot scrolls out of sight. */}
      {changes ? (
        <Banner rounded tone="error" message="This has just changed" detail={changes.join('\n')} />
      ) : (
        <FailureBanner error={form.failure} onRetry={confirm} />
      )}
      {shown.isAcceptance && <AcceptanceWarnings listing={shown.listing} quote={quote} />}
      {shown.canPublish && listing.sellerOptedOut && (
        <Banner
          rounded
          message="The seller has opted out of texts"
          detail="No offers would reach them."
        />
      )}
      {choice && (
        <Banner
          rounded
          message={`The seller has chosen offer ${choice.offerNumber}`}
          detail={[choice.text, choice.laterText]
            .filter(Boolean)
            .map((text) => `“${text}”`)
            .join('\n')}
        />
      )}
      {(quote || request) && (
        <View style={styles.subject}>
          {quote ? (
            <OfferLine quote={quote} />
          ) : (
            <Text style={TEXT.body}>{describeRequest(request)}</Text>
          )}
        </View>
      )}
      <Text style={TEXT.body}>{message}</Text>
      <Answers shown={shown} form={form} onSubmit={isUnread ? undefined : confirm} />
    </ConfirmDialog>
  );
}

/**
 * `question` is `{ name, ...what it is about }`, such as `{ name: 'accept' }`. Mount it only while
 * it is asking. `onDone` gets the listing that came back, or nothing if the reply was lost.
 * With `isOnScreen` it opens at once on the listing that the screen behind it shows.
 */
export default function ListingDialog({ id, question, isOnScreen = false, onDone, onClose }) {
  const { listing, error, refetch, loadedAt } = useStaffListing(id);
  // A copy from an earlier visit may lack the very thing that is being asked about.
  const [openedAt] = useState(Date.now);
  const isReady = listing && (isOnScreen || loadedAt >= openedAt);

  function finish(answered) {
    onClose();
    onDone?.(answered);
  }

  if (isReady) {
    return <Question listing={listing} question={question} onDone={finish} onClose={onClose} />;
  }
  return (
    <Dialog visible title="Opening the listing" onClose={onClose}>
      <NotLoaded error={error} onRetry={refetch} cardCount={1} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  subject: { padding: 12, borderRadius: RADIUS.control, backgroundColor: COLORS.muted },
});
