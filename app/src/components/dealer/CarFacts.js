// Everything that is known of the car: its identity, then its condition and history.
import { formatDay, formatKilometres } from '@dealer-car-buying/rules/formats';
import { LISTING_FIELDS } from '@dealer-car-buying/rules/listingFields';
import { PPSR_RESULTS } from '@dealer-car-buying/rules/vehicles';
import { Text, View } from 'react-native';
import { TEXT } from '../../constants/theme';
import Banner from '../feedback/Banner';
import DetailSection, { FactRow } from './DetailSection';

// prettier-ignore
const VEHICLE = [
  'year', 'make', 'model', 'variant', 'bodyType', 'odometerKm', 'transmission', 'fuel', 'colour',
];
const HISTORY = ['serviceHistory', 'keyCount', 'regoExpiry'];
const FORMATS = { odometerKm: formatKilometres, regoExpiry: formatDay };

const rowsOf = (listing, names) =>
  names
    .filter((name) => (listing[name] ?? null) !== null)
    .map((name) => (
      <FactRow
        key={name}
        label={LISTING_FIELDS[name].label}
        value={(FORMATS[name] ?? String)(listing[name])}
      />
    ));

export function VehicleFacts({ listing }) {
  const { registration, state, vin } = listing;

  return (
    <DetailSection title="Vehicle">
      <View>
        <FactRow label="Rego" value={`${registration} (${state})`} copies={registration} />
        <FactRow label="VIN" value={vin} copies={vin} />
        {rowsOf(listing, VEHICLE)}
      </View>
    </DetailSection>
  );
}

export function ConditionFacts({ listing }) {
  const { ppsrResult, ppsrDate, conditionNotes, sellerConditionWords: sellersWords } = listing;
  const rows = rowsOf(listing, HISTORY);
  // A search shows only what was recorded on its day, so a result never stands without its date.
  const hasSearch = Boolean(ppsrResult && ppsrDate);
  if (!hasSearch && !conditionNotes && !sellersWords && rows.length === 0) return null;

  return (
    <DetailSection title="Condition and history">
      {hasSearch && (
        <Banner
          rounded
          tone={ppsrResult === PPSR_RESULTS[0] ? 'success' : 'warning'}
          message={`PPSR: ${ppsrResult}`}
          detail={`Searched on ${formatDay(ppsrDate)}`}
        />
      )}
      {conditionNotes ? <Text style={TEXT.body}>{conditionNotes}</Text> : null}
      {sellersWords ? <Text style={TEXT.body}>{`The seller says: “${sellersWords}”`}</Text> : null}
      {rows.length > 0 && <View>{rows}</View>}
    </DetailSection>
  );
}
