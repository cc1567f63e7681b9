// Whom an invitation, reset or setup link is for, or why it will not work, before it is used.
import { accountApi } from '../../store/accountApi';

const DEAD_LINK_CODES = ['bad_code', 'email_in_use', 'dealership_inactive'];

/** With no answer the form is offered all the same, and submitting it gives the reason. */
export function useLink(code) {
  const { currentData: link, error } = accountApi.useLinkQuery(code, {
    skip: !code,
    refetchOnReconnect: false,
  });
  return { link, refusal: DEAD_LINK_CODES.includes(error?.code) ? error : null };
}
