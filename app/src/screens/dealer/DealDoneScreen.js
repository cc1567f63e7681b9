// Cars that the dealership has won, with those still to be handed over first.
import { formatDollars, formatNumber } from '@dealer-car-buying/rules/formats';
import { formatMonth, monthOf } from '@dealer-car-buying/rules/months';
import Calendar from 'lucide-react-native/icons/calendar';
import Download from 'lucide-react-native/icons/download';
import Handshake from 'lucide-react-native/icons/handshake';
import { useMemo, useState } from 'react';
import CarListScreen from '../../components/dealer/CarListScreen';
import DealCard from '../../components/dealer/DealCard';
import ListingSheet from '../../components/dealer/ListingSheet';
import ListTools, { ChoiceTool, NoMatch, Tool, Totals } from '../../components/dealer/ListTools';
import { DEAL_COLUMNS } from '../../components/dealer/tableColumns';
import EmptyState from '../../components/feedback/EmptyState';
import { ENDPOINTS } from '../../config/endpoints';
import { useCarList } from '../../hooks/dealer/useCarList';
import { usePaperwork } from '../../hooks/usePaperwork';
import { useSearch } from '../../hooks/useSearch';
import { monthOptions } from '../../utils/forms';

const NO_DEALS = (
  <EmptyState
    icon={Handshake}
    title="No won deals yet"
    hint="When a seller accepts your quote, their name and phone number appear here."
  />
);

const monthsUpTo = (time) => [
  { value: undefined, label: 'All deals' },
  ...(time ? monthOptions(monthOf(time)) : []),
];

const figuresOf = ({ month, count, total }) => [
  { value: formatNumber(count), label: `Won in ${formatMonth(month)}` },
  { value: formatDollars(total), label: 'Total' },
];

export default function DealDoneScreen() {
  const [month, setMonth] = useState();
  const { q, search } = useSearch();
  const cars = useCarList(useMemo(() => ({ tab: 'done', q, month }), [q, month]));
  const { saving, downloadCsv } = usePaperwork();
  const [completing, setCompleting] = useState(null);
  const cardProps = useMemo(() => ({ onComplete: setCompleting }), []);

  const saveCsv = () =>
    downloadCsv({
      url: ENDPOINTS.dealsCsv,
      params: { month },
      name: `deals-${month ?? 'all'}.csv`,
    });

  const header = Boolean(cars.list.items.length || month || search.value || q) && (
    <ListTools search={search} below={cars.summary && <Totals figures={figuresOf(cars.summary)} />}>
      <ChoiceTool
        icon={Calendar}
        caption="Month"
        options={monthsUpTo(cars.updatedAt)}
        value={month}
        onChange={setMonth}
      />
      <Tool icon={Download} caption="CSV" disabled={cars.offline || saving} onPress={saveCsv} />
    </ListTools>
  );

  function whyEmpty() {
    if (q) return <NoMatch what="deals" search={search} />;
    if (!month) return NO_DEALS;
    const action = { title: 'Show all deals', onPress: () => setMonth(undefined) };
    return (
      <EmptyState icon={Handshake} title={`No deals in ${formatMonth(month)}`} action={action} />
    );
  }

  return (
    <CarListScreen
      cars={cars}
      card={DealCard}
      cardProps={cardProps}
      table={DEAL_COLUMNS}
      subtitle={month && formatMonth(month)}
      header={header}
      empty={whyEmpty()}
    >
      {completing && (
        <ListingSheet
          name="completeDeal"
          listing={completing}
          onClose={() => setCompleting(null)}
        />
      )}
    </CarListScreen>
  );
}
