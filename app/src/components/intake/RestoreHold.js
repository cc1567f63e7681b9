// Says that a restored server is on hold and what may be out of date, and lets an admin release it.
import { formatCount, formatMoment } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { Text } from 'react-native';
import { TEXT } from '../../constants/theme';
import Banner from '../feedback/Banner';
import ConfirmAction from '../feedback/ConfirmAction';

const TO_REDO = [
  'Sellers who texted STOP: stop texts on their thread.',
  'Sellers who were erased: erase them again.',
  'Cars that were sold or withdrawn: record that.',
  'Members who were removed, and dealerships that were closed: do it again.',
];

/** `onRelease` is given to an admin alone. */
export default function RestoreHold({ hold, onRelease }) {
  const [asking, setAsking] = useState(false);
  const { lastActivityAt, waitingTexts, waitingMails, openListings, closedListings } = hold;
  const since = lastActivityAt ? formatMoment(lastActivityAt) : 'the backup';

  return (
    <>
      <Banner
        tone="error"
        message="Restored from a backup. No text or mail goes out, and nothing expires."
        detail={`What happened after ${since} is missing. An admin releases the hold.`}
        action={onRelease && { title: 'Review', onPress: () => setAsking(true) }}
      />
      {asking && (
        <ConfirmAction
          title="Release the hold?"
          message={`First redo whatever happened after ${since}:`}
          confirmTitle="Release"
          cancelTitle="Not yet"
          doneMessage="Texts, mail and expiry are running"
          action={onRelease}
          onClose={() => setAsking(false)}
        >
          <Text style={TEXT.body}>{TO_REDO.map((line) => `• ${line}`).join('\n')}</Text>
          <Banner
            rounded
            message={`${formatCount(waitingTexts, 'text')} and ${formatCount(waitingMails, 'mail')} will go out. Of ${formatCount(openListings, 'open listing')}, ${closedListings} will expire.`}
          />
        </ConfirmAction>
      )}
    </>
  );
}
