// How the server is set up to reach sellers and dealers: {} until it is known.
import { SAFETY_POLL } from '../../constants/intake';
import { useIntakeStatusQuery } from '../../store/intakeApi';

export function useStaffStatus() {
  const { data } = useIntakeStatusQuery(undefined, SAFETY_POLL);
  return { ...data, canPractise: data?.smsGateway === 'local' };
}
