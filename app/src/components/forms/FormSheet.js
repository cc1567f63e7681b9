// A short form in a sheet, with its refusal and its button. A failed save keeps what was typed,
// and closing asks first.
import { useState } from 'react';
import { Text } from 'react-native';
import { TEXT } from '../../constants/theme';
import Button from '../controls/Button';
import FailureBanner from '../feedback/FailureBanner';
import Sheet from '../feedback/Sheet';
import Row from '../layout/Row';

/** An `outcome` takes the form's place in the same sheet. A new `guardKey` guards the button. */
export default function FormSheet({
  title,
  form,
  submitTitle,
  guardKey,
  onSubmit,
  onRetry = onSubmit,
  onClose,
  outcome,
  children,
}) {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => (form.dirty && !outcome ? setIsAsking(!isAsking) : onClose());

  const question = (
    <>
      <Text role="alert" style={TEXT.button}>
        Discard what you entered?
      </Text>
      <Row>
        <Button variant="secondary" title="Keep editing" onPress={() => setIsAsking(false)} />
        <Button variant="danger" title="Discard" guardKey="" onPress={() => onClose()} />
      </Row>
    </>
  );
  // In the footer, since on a small phone the end of the form is scrolled out of sight.
  const submission = (
    <>
      <FailureBanner error={form.failure} onRetry={onRetry} />
      <Button
        title={submitTitle}
        guardKey={`${submitTitle} ${guardKey}`}
        busy={form.busy}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={title}
      onClose={close}
      footer={!outcome && (isAsking ? question : submission)}
    >
      {outcome ?? children}
    </Sheet>
  );
}
