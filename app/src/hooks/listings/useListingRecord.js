// Prints a listing's whole history, with the seller's texts, as it stands on the server now.
import { showToast } from '../../services/toast';
import { fetchListingRecord } from '../../store/staffListingApi';
import { listingRecord } from '../../utils/listingRecord';
import { useForm } from '../useForm';
import { usePaperwork } from '../usePaperwork';

export function useListingRecord(id) {
  const { print } = usePaperwork();
  const { submit, busy } = useForm({});

  const printRecord = () =>
    submit(() =>
      fetchListingRecord(id).then(
        ({ listing, texts }) => print(listingRecord(listing, texts)),
        ({ message }) => showToast(message, { tone: 'error' }),
      ),
    );

  return { printRecord, busy };
}
