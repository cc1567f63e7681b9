// What was done to accounts and dealerships, and each erasure, newest first.
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AuditEntry from '../../components/admin/AuditEntry';
import ChipRow from '../../components/controls/ChipRow';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import List from '../../components/lists/List';
import { SPACING } from '../../constants/theme';
import { useAuditTrail } from '../../hooks/admin/useOversight';

const AREAS = [
  { value: undefined, label: 'All' },
  { value: 'accounts', label: 'Accounts' },
  { value: 'dealerships', label: 'Dealerships' },
  { value: 'erasures', label: 'Erasures' },
];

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
