import { inviteSchema, memberSchema, type Invite, type Member } from '@footprint/core/contract/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import * as z from 'zod/mini';
import { api } from '@/lib/api';
import { organizationPath } from './account';
import { queryClient } from './queries';
import { useSession } from './session';

type Team = { members: Member[]; invites: Invite[] };

const POLL_MS = 5000;

const fetchTeam = async (owner: boolean): Promise<Team> => {
  const [members, invites] = await Promise.all([
    api.get(`${organizationPath()}/members`),
    owner ? api.get('/invites') : { data: [] },
  ]);
  return {
    members: z.array(memberSchema).parse(members.data),
    invites: z
      .array(inviteSchema)
      .parse(invites.data)
      .filter(({ status }) => status === 'open'),
  };
};

/** Polls while `watching`, so that the owner sees a colleague arrive. */
export const useTeam = (watching: boolean): UseQueryResult<Team> => {
  const { organization, role } = useSession();
  return useQuery({
    queryKey: ['team', organization?.id],
    queryFn: () => fetchTeam(role === 'owner'),
    enabled: watching && !!organization,
    refetchInterval: POLL_MS,
  });
};

const thenRefetch = async (call: Promise<unknown>): Promise<void> => {
  await call;
  await queryClient.invalidateQueries({ queryKey: ['team'] });
};

export const createInvite = (): Promise<void> => thenRefetch(api.post('/invites'));

export const revokeInvite = (code: string): Promise<void> => thenRefetch(api.delete(`/invites/${code}`));

export const removeMember = (userId: string): Promise<void> =>
  thenRefetch(api.delete(`${organizationPath()}/members/${userId}`));
