// Shows an invitation or reset link, this once, to the person who asked for it.
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLORS, RADIUS, TEXT } from '../../constants/theme';
import { copyText } from '../../services/clipboard';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import Sheet from '../feedback/Sheet';
import Row from '../layout/Row';

const LIFETIMES = { invitation: '7 days', reset: '1 hour' };
const BUTTONS = { invitation: 'Resend', reset: 'Reset link' };

/** `inviteLink` is missing when the request was saved but its reply was lost. */
export default function LinkPanel({ kind = 'invitation', email, inviteLink, mailed, onClose }) {
  const [copied, setCopied] = useState(false);

  if (!inviteLink) {
    return (
      <>
        <Banner
          rounded
          message={`Saved, but the link for ${email} did not reach this device`}
          detail={`If no email brings it to them, press ${BUTTONS[kind]} beside their name for a new one.`}
        />
        <Button variant="secondary" title="Done" onPress={onClose} />
      </>
    );
  }

  return (
    <>
      <Banner
        rounded
        tone={mailed ? 'success' : 'warning'}
        message={
          mailed ? `Being emailed to ${email}` : `Not emailed. Send this link to ${email} yourself.`
        }
      />
      <Text selectable style={styles.link}>
        {inviteLink}
      </Text>
      <Text style={TEXT.secondary}>
        It works once, within {LIFETIMES[kind]}, and will not be shown again. Whoever opens it sets
        the password.
      </Text>

      <Row>
        <Button variant="secondary" title="Done" onPress={onClose} />
        <Button
          icon={copied ? Check : Copy}
          title={copied ? 'Copied' : 'Copy link'}
          onPress={async () => setCopied(await copyText(inviteLink, 'Link'))}
        />
      </Row>
    </>
  );
}

/** A LinkPanel in a sheet of its own. */
export function LinkSheet(link) {
  const title = link.kind === 'reset' ? 'Password reset link' : 'Invitation link';

  return (
    <Sheet visible title={title} onClose={link.onClose}>
      <LinkPanel {...link} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  link: {
    ...TEXT.secondary,
    padding: 12,
    borderRadius: RADIUS.control,
    color: COLORS.text,
    backgroundColor: COLORS.muted,
  },
});
