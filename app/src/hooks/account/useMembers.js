// Lists of members, and what an owner or an admin may do to them. Each call rejects with the refusal.
import { ENDPOINTS } from '../../config/endpoints';
import {
  useChangeMemberMutation,
  useStaffAccountsInfiniteQuery,
  useTeamInfiniteQuery,
} from '../../store/accountApi';
import { usePagedList } from '../usePagedList';

const useList = (query) => ({ ...usePagedList(query), hasMore: query.hasNextPage });

export const useTeam = () => useList(useTeamInfiniteQuery());

export const useStaffAccounts = () => useList(useStaffAccountsInfiniteQuery());

function useMemberActions(paths) {
  const [changeMember] = useChangeMemberMutation();
  const call = (method, url, data) => changeMember({ method, url, data }).unwrap();

  return {
    invite: (invitee) => call('POST', paths.invite, invitee),
    resend: ({ id }) => call('POST', paths.resend(id)),
    remove: ({ id }) => call('DELETE', paths.remove(id)),
    issueResetLink: paths.resetLink && (({ id }) => call('POST', paths.resetLink(id))),
  };
}

export const useOwnerActions = () =>
  useMemberActions({
    invite: ENDPOINTS.team,
    resend: ENDPOINTS.teamMemberResend,
    remove: ENDPOINTS.teamMember,
  });

/** With a dealership's id, `invite` adds an owner to it. Without, it adds a staff member. */
export const useAdminActions = (dealershipId) =>
  useMemberActions({
    invite: dealershipId ? ENDPOINTS.dealershipOwners(dealershipId) : ENDPOINTS.accounts,
    resend: ENDPOINTS.accountResend,
    remove: ENDPOINTS.account,
    resetLink: ENDPOINTS.accountResetLink,
  });
