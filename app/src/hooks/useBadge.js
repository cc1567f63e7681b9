// How many new cars the member has not read.
import { useSelector } from 'react-redux';
import { selectBadge } from '../store/sessionSlice';

export const useBadge = () => useSelector(selectBadge);
