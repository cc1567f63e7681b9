// The operator's public details, or an empty object until they have loaded.
import { useOperatorQuery } from '../../store/operatorApi';

export const useOperator = () => useOperatorQuery().data ?? {};
