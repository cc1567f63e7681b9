// Saves a month of every dealership's deals as a spreadsheet, from which the operator bills.
import { monthOf } from '@dealer-car-buying/rules/months';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { ENDPOINTS } from '../../config/endpoints';
import { usePaperwork } from '../../hooks/usePaperwork';
import { useServerNow } from '../../hooks/useServerNow';
import { monthOptions } from '../../utils/forms';
import Button from '../controls/Button';
import Sheet from '../feedback/Sheet';
import SelectField from '../forms/SelectField';
import Card from '../layout/Card';

function useDealsExport(onFetched) {
  const thisMonth = monthOf(useServerNow());
  const [month, setMonth] = useState(thisMonth);
  const { saving, downloadCsv } = usePaperwork();
  const file = { url: ENDPOINTS.staffDealsCsv, params: { month }, name: `deals-${month}.csv` };

  return {
    monthField: {
      label: 'Month',
      options: monthOptions(thisMonth),
      value: month,
      onChange: (chosen) => setMonth(chosen || month),
    },
    saveButton: { busy: saving, onPress: () => downloadCsv({ ...file, onFetched }) },
  };
}

export function BillingCard() {
  const { monthField, saveButton } = useDealsExport();
  return (
    <Card title="Billing" subtitle="Every dealership’s deals of a month, for your accounts package">
      <SelectField {...monthField} />
      <Button variant="secondary" icon={Download} title="Save deals as CSV" {...saveButton} />
    </Card>
  );
}

export function DealsExportSheet({ onClose }) {
  const { monthField, saveButton } = useDealsExport(onClose);
  const button = <Button title="Save CSV" guardKey="" {...saveButton} />;
  return (
    <Sheet visible title="Export deals" onClose={onClose} footer={button}>
      <SelectField {...monthField} />
    </Sheet>
  );
}
