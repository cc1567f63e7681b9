// Lists of members, and what an owner or an admin may do to them. Each call rejects with the refusal.
import { ENDPOINTS } from '../../config/endpoints';
import { accountApi } from '../../store/accountApi';
import { usePagedList } from '../usePagedList';
import { useSession } from '../useSession';

const useList = (query) => ({ ...usePagedList(query), hasMore: query.hasNextPage });

export const useTeam = () => useList(accountApi.useTeamInfiniteQuery());

export const useStaffAccounts = () => useList(accountApi.useStaffAccountsInfiniteQuery());

/** What removing a member would void or leave. */
export function useRemoval(id) {
  const pathOf = useSession().can('administer')
    ? ENDPOINTS.accountRemoval
    : ENDPOINTS.teamMemberRemoval;
  const { data: removal, error, refetch } = accountApi.useRemovalQuery(pathOf(id));
  return { removal, error, refetch };
}

export const useOpenQuotesOf = (id) => accountApi.useMemberQuotesQuery(id);

function useMemberActions(paths, subject) {
  const [changeMember] = accountApi.useChangeMemberMutation();
  const call = (what, request) =>
    changeMember({ method: 'POST', ...request, action: { subject, what } }).unwrap();

  return {
    subject,
    invite: (data) => call(`the invitation to ${data.email.trim()}`, { url: paths.invite, data }),
    resend: ({ id, email }) => call(`the new invitation to ${email}`, { url: paths.resend(id) }),
    remove: ({ id, displayName }, version) =>
      call(`the removal of ${displayName}`, {
        method: 'DELETE',
        url: paths.remove(id),
        params: { version },
      }),
    limitQuotes:
      paths.limit &&
      (({ id, displayName }, data) =>
        call(`the limit for ${displayName}`, { method: 'PATCH', url: paths.limit(id), data })),
    issueResetLink:
      paths.resetLink &&
      (({ id, email }) => call(`the reset link for ${email}`, { url: paths.resetLink(id) })),
  };
}

export const useOwnerActions = () =>
  useMemberActions(
    {
      invite: ENDPOINTS.team,
      resend: ENDPOINTS.teamMemberResend,
      remove: ENDPOINTS.teamMember,
      limit: ENDPOINTS.teamMember,
    },
    'team',
  );

/** With a dealership's id, `invite` adds an owner to it. Without, it adds a staff member. */
export const useAdminActions = (dealershipId) =>
  useMemberActions(
    {
      invite: dealershipId ? ENDPOINTS.dealershipOwners(dealershipId) : ENDPOINTS.accounts,
      resend: ENDPOINTS.accountResend,
      remove: ENDPOINTS.account,
      resetLink: ENDPOINTS.accountResetLink,
    },
    `team:${dealershipId ?? 'staff'}`,
  );
