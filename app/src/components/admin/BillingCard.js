// Saves a month's deals as a spreadsheet, from which the operator bills.
import { formatMonth, shiftMonth } from '@dealer-car-buying/rules/months';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { ENDPOINTS } from '../../config/endpoints';
import { usePaperwork } from '../../hooks/usePaperwork';
import Button from '../controls/Button';
import SelectField from '../forms/SelectField';
import Card from '../layout/Card';

const MONTHS_OFFERED = 24;

export default function BillingCard({ thisMonth }) {
  const [month, setMonth] = useState(thisMonth);
  const { saving, downloadCsv } = usePaperwork();
  const options = Array.from({ length: MONTHS_OFFERED }, (_, back) => {
    const value = shiftMonth(thisMonth, -back);
    return { value, label: formatMonth(value) };
  });
  const save = () =>
    downloadCsv({ url: ENDPOINTS.allDealsCsv, params: { month }, name: `deals-${month}.csv` });

  return (
    <Card title="Billing" subtitle="Every dealership’s deals of a month, for your accounts package">
      <SelectField
        label="Month"
        options={options}
        value={month}
        onChange={(chosen) => setMonth(chosen || month)}
      />
      <Button
        variant="secondary"
        icon={Download}
        title="Save deals as CSV"
        busy={saving}
        onPress={save}
      />
    </Card>
  );
}
