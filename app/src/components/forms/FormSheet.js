// A short form in a sheet, with its refusal and its button. A failed save keeps what was typed.
import Button from '../controls/Button';
import FailureBanner from '../feedback/FailureBanner';
import Sheet from '../feedback/Sheet';

/** An `outcome` takes the form's place, as iOS may not open a second sheet while one is closing. */
export default function FormSheet({
  title,
  form,
  submitTitle,
  onSubmit,
  onClose,
  outcome,
  children,
}) {
  const button = (
    <Button title={submitTitle} meaning={submitTitle} busy={form.busy} onPress={onSubmit} />
  );

  return (
    <Sheet visible title={title} onClose={onClose} footer={!outcome && button}>
      {outcome ?? children}
      <FailureBanner error={form.failure} onRetry={onSubmit} />
    </Sheet>
  );
}
