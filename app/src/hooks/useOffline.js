// True while the device has no network or the server cannot be reached.
import { useSelector } from 'react-redux';
import { selectOffline } from '../store/connectionSlice';

export const useOffline = () => useSelector(selectOffline);
