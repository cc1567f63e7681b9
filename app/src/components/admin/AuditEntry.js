// One entry of the audit trail: who did what, when, and old → new.
import { formatDate, formatMoment } from '@dealer-car-buying/rules/formats';
import { Text } from 'react-native';
import { TEXT } from '../../constants/theme';
import { describeChange, describeDeed, describeExtras } from '../../utils/auditWording';
import { joinFacts } from '../../utils/joinFacts';
import DealershipName from '../display/DealershipName';
import Card from '../layout/Card';
import { OldToNew } from '../listings/history/ValueChange';

export default function AuditEntry({ entry }) {
  const { at, dealershipName, dealershipStatus, changes = [] } = entry;
  const [, timeOfDay] = formatMoment(at).split(', ');

  return (
    <Card>
      <Text style={TEXT.value}>{describeDeed(entry)}</Text>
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
