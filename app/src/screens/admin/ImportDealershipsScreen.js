// Imports dealerships from a spreadsheet, after a preview that names each row that will be left out.
import { formatCount } from '@dealer-car-buying/rules/formats';
import FileUp from 'lucide-react-native/icons/file-up';
import { Text } from 'react-native';
import ImportRows from '../../components/admin/ImportRows';
import UnmailedLinks from '../../components/admin/UnmailedLinks';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import FailureBanner from '../../components/feedback/FailureBanner';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import { TEXT } from '../../constants/theme';
import { useDealershipImport } from '../../hooks/admin/useDealershipImport';
import { saveCsv } from '../../services/paperwork';

const TEMPLATE = 'name,licence,phone,owner name,owner email,states,body types,makes\r\n';

const dealerships = (count) => formatCount(count, 'dealership');

function Summary({ outcome, goodCount }) {
  const { preview, created, links } = outcome;
  if (preview && goodCount > 0) return null;
  if (created === 0)
    return <Banner rounded tone="info" message="This file has nothing new to import" />;

  const mailed = links.length ? undefined : 'Their owners’ invitations are being emailed.';
  return (
    <>
      <Banner rounded tone="success" message={`Imported ${dealerships(created)}`} detail={mailed} />
      <UnmailedLinks links={links} />
    </>
  );
}

export default function ImportDealershipsScreen() {
  const { name, outcome, busy, failure, choose, proceed } = useDealershipImport();
  const rows = outcome?.rows ?? [];
  const good = rows.filter(({ problem }) => !problem);
  const canImport = outcome?.preview && good.length > 0;

  const footer = canImport && (
    <>
      <FailureBanner error={failure} onRetry={proceed} />
      <Button
        title={`Import ${dealerships(good.length)}`}
        meaning={good.length}
        busy={busy}
        onPress={proceed}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Card title={name ?? 'From a spreadsheet'}>
        {!outcome && (
          <Text style={TEXT.secondary}>
            Save it as CSV UTF-8, with the columns name, licence, phone, owner name, owner email,
            states, body types and makes. A cell can list several, as in “VIC, NSW”, or say “All”.
            Nothing is saved until you have seen a preview.
          </Text>
        )}
        <Row minWidth={180}>
          <Button
            variant={outcome ? 'secondary' : 'primary'}
            icon={FileUp}
            title={name ? 'Choose another file' : 'Choose a file'}
            busy={busy && !outcome}
            disabled={busy}
            onPress={choose}
          />
          {!outcome && (
            <Button
              variant="secondary"
              title="Save a blank sheet"
              onPress={() => saveCsv('dealerships.csv', TEMPLATE)}
            />
          )}
        </Row>
        {!outcome && <FailureBanner error={failure} onRetry={name && proceed} />}
      </Card>
      {outcome && <Summary outcome={outcome} goodCount={good.length} />}
      <ImportRows
        title="Rows to fix"
        subtitle="These are left out. Correct them and import the file again."
        rows={rows.filter(({ problem, isDuplicate }) => problem && !isDuplicate)}
      />
      <ImportRows
        title="Duplicates"
        subtitle="These are left out, and nothing about them is changed."
        rows={rows.filter(({ isDuplicate }) => isDuplicate)}
      />
      <ImportRows
        title={outcome?.preview ? 'Ready to import' : 'Imported'}
        subtitle={outcome?.preview && 'Each owner is invited, and gets the matching open cars.'}
        rows={good}
      />
    </Screen>
  );
}
