// Open cars that anyone at the dealership has starred: those still to quote on, and those quoted.
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import ChipRow from '../../components/controls/ChipRow';
import CarListScreen from '../../components/dealer/CarListScreen';
import NewCard from '../../components/dealer/NewCard';
import QuoteCard from '../../components/dealer/QuoteCard';
import EmptyState from '../../components/feedback/EmptyState';
import { SHORTLIST } from '../../constants/dealerViews';
import { useCarList } from '../../hooks/dealer/useCarList';

const PARTS = [
  { value: 'new', label: 'To quote' },
  { value: 'quoted', label: 'Quoted' },
];

const EMPTY = (
  <EmptyState
    icon={Star}
    title="No starred cars here"
    hint="Star a car to share it with your team. You are reminded before a starred car closes."
  />
);

export default function ShortlistScreen() {
  const [tab, setTab] = useState('new');

  return (
    <CarListScreen
      key={tab}
      cars={useCarList(SHORTLIST[tab])}
      card={tab === 'new' ? NewCard : QuoteCard}
      from="shortlist"
      header={<ChipRow wrap label="Show" options={PARTS} value={tab} onChange={setTab} />}
      empty={EMPTY}
    />
  );
}
