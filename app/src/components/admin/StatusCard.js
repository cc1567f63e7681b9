// Suspends, reinstates or closes a dealership, after saying what will follow.
import { formatCount } from '@dealer-car-buying/rules/formats';
import { DEALERSHIP_CHANGES } from '@dealer-car-buying/rules/lifecycle';
import { useState } from 'react';
import Button from '../controls/Button';
import ConfirmAction from '../feedback/ConfirmAction';
import Card from '../layout/Card';
import Row from '../layout/Row';

const EXPLANATIONS = {
  active: 'Active. Its members can sign in, and matching cars reach it.',
  suspended: 'Suspended. Its members cannot sign in, and no cars reach it.',
  closed: 'Closed for good. Its name stays on its quotes and deals.',
};

function lossOfAccess({ openQuoteCount, unfinishedDeals }) {
  return [
    'Its members lose access at once, and no more cars reach it.',
    openQuoteCount > 0 &&
      `${formatCount(openQuoteCount, 'open quote')} will be withdrawn from sellers’ menus.`,
    unfinishedDeals.length > 0 &&
      `${formatCount(unfinishedDeals.length, 'unfinished deal')} will be flagged for staff.`,
  ]
    .filter(Boolean)
    .join(' ');
}

const CHANGES = {
  active: {
    verb: 'Reinstate',
    done: 'reinstated',
    explain: () =>
      'Its members can sign in again, and it gets the matching cars that are open. Quotes that were withdrawn stay withdrawn.',
  },
  suspended: {
    verb: 'Suspend',
    done: 'suspended',
    explain: (dealership) => `${lossOfAccess(dealership)} You can reinstate it later.`,
  },
  closed: {
    verb: 'Close',
    confirmTitle: 'Close for good',
    done: 'closed',
    explain: (dealership) =>
      `${lossOfAccess(dealership)} Its name stays on its records. Closing cannot be undone.`,
  },
};

export default function StatusCard({ dealership, onChange }) {
  const [{ wanted, seenStatus }, setAsking] = useState({});
  const nextStatuses = DEALERSHIP_CHANGES[dealership.status];
  const change = CHANGES[wanted];

  return (
    <Card title="Status" subtitle={EXPLANATIONS[dealership.status]}>
      {nextStatuses.length > 0 && (
        <Row minWidth={200}>
          {nextStatuses.map((status) => (
            <Button
              key={status}
              variant={status === 'closed' ? 'danger' : 'secondary'}
              title={`${CHANGES[status].verb} dealership`}
              guardKey={dealership.status}
              onPress={() => setAsking({ wanted: status, seenStatus: dealership.status })}
            />
          ))}
        </Row>
      )}
      {change && (
        <ConfirmAction
          danger={wanted !== 'active'}
          title={`${change.verb} ${dealership.name}?`}
          message={change.explain(dealership)}
          guardKey={change.explain(dealership)}
          confirmTitle={change.confirmTitle ?? change.verb}
          doneMessage={`${dealership.name} was ${change.done}`}
          action={() => onChange(wanted, seenStatus)}
          onClose={() => setAsking({})}
        />
      )}
    </Card>
  );
}
