// Saves a month of every dealership's deals as a spreadsheet.
import { formatMonth, monthOf, shiftMonth } from '@dealer-car-buying/rules/months';
import { useState } from 'react';
import { ENDPOINTS } from '../../../config/endpoints';
import { usePaperwork } from '../../../hooks/usePaperwork';
import { useServerNow } from '../../../hooks/useServerNow';
import Button from '../../controls/Button';
import Sheet from '../../feedback/Sheet';
import SelectField from '../../forms/SelectField';

const MONTHS_OFFERED = 24;
const CLOCK_TICK_MS = 60_000;

export default function DealsExport({ onClose }) {
  const thisMonth = monthOf(useServerNow(CLOCK_TICK_MS));
  const [month, setMonth] = useState(thisMonth);
  const { saving, downloadCsv } = usePaperwork();
  const options = Array.from({ length: MONTHS_OFFERED }, (_, back) =>
    shiftMonth(thisMonth, -back),
  ).map((value) => ({ value, label: formatMonth(value) }));

  const save = () =>
    downloadCsv({
      url: ENDPOINTS.staffDealsCsv,
      params: { month },
      name: `deals-${month}.csv`,
      onFetched: onClose,
    });

  const button = <Button title="Save CSV" busy={saving} meaning="" onPress={save} />;
  return (
    <Sheet visible title="Export deals" onClose={onClose} footer={button}>
      <SelectField
        label="Month"
        options={options}
        value={month}
        onChange={(next) => setMonth(next || thisMonth)}
      />
    </Sheet>
  );
}
