// What was done to accounts and dealerships, and each erasure, newest first.
import { formatDate, formatMoment } from '@dealer-car-buying/rules/formats';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import ChipRow from '../../components/controls/ChipRow';
import DealershipName from '../../components/display/DealershipName';
import EmptyState from '../../components/feedback/EmptyState';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import { OldToNew } from '../../components/listings/history/ValueChange';
import List from '../../components/lists/List';
import { SPACING, TEXT } from '../../constants/theme';
import { useAuditTrail } from '../../hooks/admin/useOversight';
import { describeAction, describeChange, describeExtras } from '../../utils/auditWording';
import { joinFacts } from '../../utils/joinFacts';

const AREAS = [
  { value: undefined, label: 'All' },
  { value: 'accounts', label: 'Accounts' },
  { value: 'dealerships', label: 'Dealerships' },
  { value: 'erasures', label: 'Erasures' },
];

/** One entry of the audit trail: who did what, when, and old → new. */
function AuditEntry({ entry }) {
  const { at, dealershipName, dealershipStatus, changes = [] } = entry;
  const [, timeOfDay] = formatMoment(at).split(', ');

  return (
    <Card>
      <Text style={TEXT.value}>{describeAction(entry)}</Text>
      {dealershipName ? (
        <DealershipName name={dealershipName} status={dealershipStatus} textStyle={TEXT.label} />
      ) : null}
      {changes.map(describeChange).map(({ label, from, to }) => (
        <Text key={label} style={TEXT.secondary}>
          {label}: <OldToNew from={from} to={to} />
        </Text>
      ))}
      <Text style={TEXT.secondary}>
        {joinFacts(`${formatDate(at)}, ${timeOfDay}`, ...describeExtras(entry))}
      </Text>
    </Card>
  );
}

const renderItem = (entry) => <AuditEntry entry={entry} />;

export default function AuditTrailScreen({ route }) {
  const dealershipId = route.params?.dealershipId;
  const [area, setArea] = useState();
  const list = useAuditTrail({ area, dealershipId });

  return (
    <Screen scroll={false} subtitle={dealershipId && list.items[0]?.dealershipName}>
      {!dealershipId && (
        <ChipRow
          label="Area"
          options={AREAS}
          value={area}
          onChange={setArea}
          style={styles.areas}
        />
      )}
      <List
        {...list}
        renderItem={renderItem}
        empty={
          <EmptyState icon={ScrollText} title="Nothing recorded yet" hint="Try another area." />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  areas: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
