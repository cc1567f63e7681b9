// What staff should know about how the server reaches people: one strip, with the details a tap away.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import Banner from '../feedback/Banner';
import Sheet from '../feedback/Sheet';

const warningsOf = ({ textsWaitingSince, smsGateway, mailConfigured, mailFailing }) =>
  [
    textsWaitingSince && {
      tone: 'error',
      message: 'Texts are waiting to go out',
      detail: `The oldest has waited since ${formatMoment(textsWaitingSince)}. Check that the SMS gateway is running. They are kept, and go out in order once it answers.`,
    },
    mailFailing && {
      tone: 'error',
      message: 'Mail is waiting to go out',
      detail:
        'The mail server is not taking it, so invitations and news for closed apps are held up. It is tried again by itself. The server’s log gives the reason.',
    },
    smsGateway === 'local' && {
      message: 'No text leaves this server',
      detail:
        'Texts are only shown here, and will not be sent later. Use a practice text to play the seller. To reach real sellers, whoever runs the server sets SMS_GATEWAY.',
    },
    mailConfigured === false && {
      message: 'No mail server is set',
      detail:
        'Dealers whose app is closed are not told of new cars or wins, and invitation links must be passed on by hand. Whoever runs the server sets SMTP_URL.',
    },
  ].filter(Boolean);

export default function ServerWarnings({ status, oneLine }) {
  const [open, setOpen] = useState(false);
  const warnings = warningsOf(status);
  if (warnings.length === 0) return null;

  return (
    <>
      <Banner
        tone={warnings[0].tone}
        message={warnings.map(({ message }) => `${message}.`).join(oneLine ? ' ' : '\n')}
        action={{ title: 'Details', onPress: () => setOpen(true) }}
      />
      <Sheet visible={open} title="Server warnings" onClose={() => setOpen(false)}>
        {warnings.map((warning) => (
          <Banner key={warning.message} rounded {...warning} />
        ))}
      </Sheet>
    </>
  );
}
