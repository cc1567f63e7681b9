// The business over a range of days: how far cars got, and where dealerships are lacking.
import { dayOf } from '@dealer-car-buying/rules/months';
import { recentDays } from '@dealer-car-buying/rules/report';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { BillingCard } from '../../components/admin/DealsExport';
import ReportFigures from '../../components/admin/ReportFigures';
import ReportRange from '../../components/admin/ReportRange';
import FailureBanner from '../../components/feedback/FailureBanner';
import NotLoaded from '../../components/feedback/NotLoaded';
import Screen from '../../components/layout/Screen';
import { useReport } from '../../hooks/admin/useOversight';
import { useServerNow } from '../../hooks/useServerNow';

export default function ReportScreen() {
  const today = dayOf(useServerNow());
  const [days, setDays] = useState(() => recentDays(today));
  const { report, error, refetch } = useReport(days);

  return (
    <Screen width="page" actions={[{ icon: RefreshCw, label: 'Refresh', onPress: refetch }]}>
      <ReportRange today={today} days={days} onChange={setDays} />
      {report && <FailureBanner error={error} onRetry={refetch} />}
      {report ? <ReportFigures report={report} /> : <NotLoaded error={error} onRetry={refetch} />}
      <BillingCard />
    </Screen>
  );
}
