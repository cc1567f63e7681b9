// A short form in a sheet, with its refusal and its button. A failed save keeps what was typed.
import Button from '../controls/Button';
import FailureBanner from '../feedback/FailureBanner';
import Sheet from '../feedback/Sheet';

export default function FormSheet({ title, form, submitTitle, onSubmit, onClose, children }) {
  const button = <Button title={submitTitle} busy={form.busy} onPress={onSubmit} />;

  return (
    <Sheet visible title={title} onClose={onClose} footer={button}>
      {children}
      <FailureBanner error={form.failure} onRetry={onSubmit} />
    </Sheet>
  );
}
