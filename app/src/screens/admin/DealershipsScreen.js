// Staff's searchable list of dealerships: cards on a phone, a table on a desk.
import Building from 'lucide-react-native/icons/building';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DealershipFacts from '../../components/admin/DealershipFacts';
import { DealershipTableHead, DealershipTableRow } from '../../components/admin/DealershipTable';
import ResendInvitations from '../../components/admin/ResendInvitations';
import Button from '../../components/controls/Button';
import ChipRow from '../../components/controls/ChipRow';
import SearchBox from '../../components/controls/SearchBox';
import EmptyState from '../../components/feedback/EmptyState';
import UnknownOutcomes from '../../components/feedback/UnknownOutcomes';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import List from '../../components/lists/List';
import { SPACING } from '../../constants/theme';
import { ALL_DEALERSHIPS, useDealerships } from '../../hooks/admin/useDealerships';
import { useLayout } from '../../hooks/useLayout';
import { useSearch } from '../../hooks/useSearch';
import { useSession } from '../../hooks/useSession';

const CREATE_TITLE = 'New dealership';
const IMPORT_TITLE = 'Import';
const NEVER_SIGNED_IN = 'neverSignedIn';

const STATUSES = [
  { value: undefined, label: 'All' },
  { value: NEVER_SIGNED_IN, label: 'Never signed in' },
  { value: 'active', label: 'Active' },
  { value: 'suspended', label: 'Suspended' },
  { value: 'closed', label: 'Closed' },
];

export default function DealershipsScreen({ navigation }) {
  const { can } = useSession();
  const { wide } = useLayout();
  const { q, search } = useSearch();
  const [status, setStatus] = useState();
  const list = useDealerships(
    status === NEVER_SIGNED_IN ? { q, neverSignedIn: true } : { q, status },
  );

  const create = can('administer') && (() => navigation.navigate('Dealership'));
  const openImport = create && (() => navigation.navigate('ImportDealerships'));
  const renderItem = (dealership) => {
    const open = () => navigation.navigate('Dealership', { id: dealership.id });
    if (wide) return <DealershipTableRow dealership={dealership} onPress={open} />;
    return (
      <Card onPress={open}>
        <DealershipFacts dealership={dealership} />
      </Card>
    );
  };

  const empty =
    q || status ? (
      <EmptyState icon={SearchX} title="No dealerships match" hint="Try another name or status." />
    ) : (
      <EmptyState
        icon={Building}
        title="No dealerships yet"
        hint={
          create
            ? 'Add one or import a spreadsheet, and each owner is invited.'
            : 'An admin adds them.'
        }
        action={create ? { title: 'Add the first dealership', onPress: create } : undefined}
      />
    );

  return (
    <Screen
      scroll={false}
      width="page"
      actions={
        !wide && create
          ? [
              { icon: FileUp, label: IMPORT_TITLE, onPress: openImport },
              { icon: Plus, label: CREATE_TITLE, onPress: create },
            ]
          : []
      }
    >
      <View style={[styles.filters, wide && styles.deskFilters]}>
        <View style={wide && styles.deskSearch}>
          <SearchBox {...search} placeholder="Search name or licence" />
        </View>
        <ChipRow label="Status" options={STATUSES} value={status} onChange={setStatus} />
        {wide && create && (
          <Button
            compact
            variant="secondary"
            icon={FileUp}
            title={IMPORT_TITLE}
            onPress={openImport}
          />
        )}
        {wide && create && <Button compact icon={Plus} title={CREATE_TITLE} onPress={create} />}
        <View style={styles.notices}>
          <UnknownOutcomes subject={ALL_DEALERSHIPS} />
          {create && status === NEVER_SIGNED_IN && !q && <ResendInvitations />}
        </View>
      </View>
      {wide && list.items.length > 0 && <DealershipTableHead />}
      <List {...list} gap={wide ? 0 : undefined} renderItem={renderItem} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, gap: SPACING.sm },
  deskFilters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  notices: { width: '100%', gap: SPACING.sm },
  deskSearch: { flexGrow: 1, flexBasis: 240 },
});
