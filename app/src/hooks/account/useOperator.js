// The operator's public details, or an empty object until they have loaded.
import { accountApi } from '../../store/accountApi';

export const useOperator = () => accountApi.useOperatorQuery().data ?? {};
