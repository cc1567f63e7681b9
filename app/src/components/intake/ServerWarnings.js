// What staff should know about the server: one strip, with the details a tap away.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import Banner from '../feedback/Banner';
import Sheet from '../feedback/Sheet';

/** The server words each warning in full. These are the few words that fit the strip. */
const HEADLINES = {
  job_failing: { tone: 'error', message: 'Some of the server’s work keeps failing' },
  untrusted_proxy: { message: 'The proxy is not set up' },
  local: { message: 'No text leaves this server' },
  no_pictures: { message: 'Pictures cannot arrive by text' },
  clock_offset: { message: 'The gateway’s clock is off' },
  no_sent_reports: { tone: 'error', message: 'The gateway phone may not be sending' },
  deletion_asked: { message: 'A member asks to be deleted' },
};

const warningsOf = ({ warnings, textsWaitingSince, mailConfigured, mailFailing, hold }) =>
  [
    textsWaitingSince &&
      !hold && {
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
    ...warnings.map(({ kind, message }) =>
      HEADLINES[kind] ? { ...HEADLINES[kind], detail: message } : { message },
    ),
    mailConfigured === false && {
      message: 'No mail server is set',
      detail:
        'Dealers whose app is closed are not mailed about new cars or wins, and invitation links must be passed on by hand. Whoever runs the server sets SMTP_URL.',
    },
  ].filter(Boolean);

/** `brief` names only the gravest, where a phone needs its screen for a thread. */
export default function ServerWarnings({ status, brief = false }) {
  const [open, setOpen] = useState(false);
  const warnings = warningsOf(status);
  if (warnings.length === 0) return null;
  const headlines = [...new Set(warnings.map(({ message }) => `${message}.`))];

  return (
    <>
      <Banner
        tone={warnings.find(({ tone }) => tone)?.tone}
        message={brief ? headlines[0] : headlines.join(' ')}
        action={{ title: 'Details', onPress: () => setOpen(true) }}
      />
      <Sheet visible={open} title="Server warnings" onClose={() => setOpen(false)}>
        {warnings.map((warning) => (
          <Banner key={warning.detail ?? warning.message} rounded {...warning} />
        ))}
      </Sheet>
    </>
  );
}
