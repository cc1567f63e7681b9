// With no mail server, the admin passes many invitations on from a spreadsheet of their links.
import { toCsv } from '@dealer-car-buying/rules/csv';
import { formatCount } from '@dealer-car-buying/rules/formats';
import Download from 'lucide-react-native/icons/download';
import { saveCsv } from '../../services/paperwork';
import { toastFailure } from '../../services/toast';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';

const COLUMNS = {
  Dealership: (link) => link.dealershipName,
  Email: (link) => link.email,
  Link: (link) => link.inviteLink,
};

export default function UnmailedLinks({ links }) {
  if (links.length === 0) return null;

  const save = () => saveCsv('invitations.csv', toCsv(COLUMNS, links)).catch(toastFailure);

  return (
    <>
      <Banner
        rounded
        message={`${formatCount(links.length, 'invitation')} could not be emailed, as no mail server is set`}
        detail="Save the links and send each owner theirs. A link works once, within 7 days, and is not shown again."
      />
      <Button icon={Download} title="Save the links" onPress={save} />
    </>
  );
}
