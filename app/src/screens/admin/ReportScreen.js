// The business over a range of days: how far cars got, and where dealerships are lacking.
import { MINUTE } from '@dealer-car-buying/rules/durations';
import { formatDay, formatDollars, formatDuration } from '@dealer-car-buying/rules/formats';
import { dayOf } from '@dealer-car-buying/rules/months';
import { STAGE_LABELS, recentDays } from '@dealer-car-buying/rules/report';
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import Clock from 'lucide-react-native/icons/clock';
import Handshake from 'lucide-react-native/icons/handshake';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import Bars from '../../components/admin/Bars';
import BillingCard from '../../components/admin/BillingCard';
import ReportRange from '../../components/admin/ReportRange';
import SupplyTable from '../../components/admin/SupplyTable';
import ChipRow from '../../components/controls/ChipRow';
import CountTile from '../../components/display/CountTile';
import FailureBanner from '../../components/feedback/FailureBanner';
import NotLoaded from '../../components/feedback/NotLoaded';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import { useReport } from '../../hooks/admin/useOversight';
import { useServerNow } from '../../hooks/useServerNow';

const STATE_OPTIONS = [undefined, ...STATE_CODES].map((value) => ({
  value,
  label: value ?? 'All',
}));

function Figures({ report }) {
  const { from, to, medianMsToPublish: median, quotesPerCar, acceptedValue } = report;
  const [state, setState] = useState();
  const byBodyType = state
    ? report.byStateAndBodyType.filter((row) => row.state === state)
    : report.byBodyType;

  return (
    <>
      <Card title="Cars" subtitle={`${formatDay(from)} to ${formatDay(to)}, on Sydney’s clock`}>
        <Bars
          bars={Object.entries(STAGE_LABELS).map(([name, label]) => ({
            label,
            count: report[name],
          }))}
        />
      </Card>
      <Row minWidth={150}>
        <CountTile
          icon={Clock}
          count={median === null ? '–' : formatDuration(median)}
          label="Median time to publish"
        />
        <CountTile icon={Tag} count={quotesPerCar?.toFixed(1) ?? '–'} label="Quotes a car" />
        <CountTile icon={Handshake} count={formatDollars(acceptedValue)} label="Offers accepted" />
      </Row>
      <Row minWidth={320}>
        <Card title="By state" subtitle="Cars published, and the dealerships that buy there today">
          <SupplyTable heading="State" by="state" rows={report.byState} />
        </Card>
        <Card title="By body type">
          <ChipRow label="State" options={STATE_OPTIONS} value={state} onChange={setState} />
          <SupplyTable heading="Body type" by="bodyType" rows={byBodyType} />
        </Card>
      </Row>
    </>
  );
}

export default function ReportScreen() {
  const today = dayOf(useServerNow(MINUTE));
  const [days, setDays] = useState(() => recentDays(today));
  const { report, error, refetch } = useReport(days);

  return (
    <Screen width="page" actions={[{ icon: RefreshCw, label: 'Refresh', onPress: refetch }]}>
      <ReportRange today={today} days={days} onChange={setDays} />
      {report && <FailureBanner error={error} onRetry={refetch} />}
      {report ? <Figures report={report} /> : <NotLoaded error={error} onRetry={refetch} />}
      <BillingCard thisMonth={today.slice(0, 7)} />
    </Screen>
  );
}
