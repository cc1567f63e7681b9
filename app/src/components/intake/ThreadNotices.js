// What a thread asks of staff, each with its button. It gives way to the reply box on a small screen.
import { formatCount } from '@dealer-car-buying/rules/formats';
import Images from 'lucide-react-native/icons/images';
import { ScrollView, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/theme';
import { picturesToAdd } from '../../utils/threads';
import Banner from '../feedback/Banner';
import ChoiceNotice from './ChoiceNotice';

export default function ThreadNotices({
  thread,
  actions,
  showsChoice,
  onRecordChoice,
  onDismissChoice,
}) {
  const { choice, wantsToWithdraw, staffReason } = thread;
  const { run, pending } = actions;
  const pictureCount = picturesToAdd(thread);
  const button = (title, name) => ({ title, onPress: () => pending || run(name) });

  const notices = [
    (wantsToWithdraw || staffReason) && (
      <Banner
        key="reason"
        message={wantsToWithdraw ? 'The seller wants to withdraw' : staffReason}
        detail={wantsToWithdraw && 'Confirm with them, then withdraw the listing.'}
        action={button('Dealt with', 'resolve')}
      />
    ),
    choice && showsChoice && (
      <ChoiceNotice
        key="choice"
        choice={choice}
        car={thread.listings.find(({ id }) => id === choice.listingId)?.title}
        onRecord={onRecordChoice}
        onDismiss={onDismissChoice}
      />
    ),
    thread.closed && (
      <Banner key="closed" tone="info" message="Closed as spam. It gets no automatic texts." />
    ),
    pictureCount > 0 && (
      <Banner
        key="pictures"
        tone="info"
        icon={Images}
        message={`${formatCount(pictureCount, 'picture')} not on the listing`}
        action={button(pending === 'addPictures' ? 'Adding…' : 'Add pictures', 'addPictures')}
      />
    ),
  ].filter(Boolean);

  return notices.length > 0 && <ScrollView style={styles.notices}>{notices}</ScrollView>;
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, borderBottomWidth: 1, borderBottomColor: COLORS.border },
});
