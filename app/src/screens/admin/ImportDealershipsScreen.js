// Imports dealerships from a spreadsheet, after a preview that names each row that will be left out.
import { formatCount, formatNumber } from '@dealer-car-buying/rules/formats';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import UnmailedLinks from '../../components/admin/UnmailedLinks';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import FailureBanner from '../../components/feedback/FailureBanner';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { useDealershipImport } from '../../hooks/admin/useDealershipImport';
import { saveCsv } from '../../services/paperwork';

const TEMPLATE = 'name,licence,phone,owner name,owner email,states,body types,makes\r\n';

const ROWS_AT_A_TIME = 20;

/** Some rows of an imported file, each with its line and any problem, a screenful at a time. */
function ImportRows({ title, subtitle, rows }) {
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  if (rows.length === 0) return null;

  return (
    <Card title={`${title} (${formatNumber(rows.length)})`} subtitle={subtitle}>
      <View role="list">
        {rows.slice(0, limit).map(({ line, name, problem }) => (
          <View key={line} role="listitem" style={styles.row}>
            <Text style={styles.line}>Line {line}</Text>
            <View style={styles.words}>
              <Text style={TEXT.value}>{name || 'No name'}</Text>
              {problem ? <Text style={styles.problem}>{problem}</Text> : null}
            </View>
          </View>
        ))}
      </View>
      {rows.length > limit && (
        <Button variant="secondary" title="Show more" onPress={() => setLimit(limit * 3)} />
      )}
    </Card>
  );
}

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
        guardKey={good.length}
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  line: { ...TEXT.secondary, minWidth: 64 },
  words: { flex: 1, gap: 2 },
  problem: { ...TEXT.secondary, color: COLORS.danger },
});
