// How texts to the dealer's own mobile stand, and the changes to that. Each rejects with the refusal.
import { textsApi } from '../../store/textsApi';

/** `options` are the query's. */
export function useTexts(options) {
  const { data, error, refetch } = textsApi.useMyTextsQuery(undefined, options);
  const [sendCode] = textsApi.useSendMobileCodeMutation();
  const [confirm] = textsApi.useConfirmMobileMutation();
  const [choose] = textsApi.useChooseTextsMutation();
  const [remove] = textsApi.useRemoveMobileMutation();

  return {
    texts: data,
    error,
    reload: refetch,
    sendCode: (phone) => sendCode({ phone }).unwrap(),
    confirm: (values) => confirm(values).unwrap(),
    choose: (values) => choose(values).unwrap(),
    remove: () => remove().unwrap(),
  };
}
