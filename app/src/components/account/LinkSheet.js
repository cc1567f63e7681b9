// A LinkPanel in a sheet of its own.
import Sheet from '../feedback/Sheet';
import LinkPanel from './LinkPanel';

export default function LinkSheet(link) {
  const title = link.kind === 'reset' ? 'Password reset link' : 'Invitation link';

  return (
    <Sheet visible title={title} onClose={link.onClose}>
      <LinkPanel {...link} />
    </Sheet>
  );
}
