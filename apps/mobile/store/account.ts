import { plainCharacters } from '@footprint/core/calculation/numbers';
import type { OrganizationInput } from '@footprint/core/contract/accounts';
import { api } from '@/lib/api';
import { RequestError } from '@/lib/requestError';
import { refreshSession, useSession } from './session';

export const organizationPath = (): string => `/orgs/${useSession.getState().organization?.id}`;

const thenRefresh = async (call: Promise<unknown>): Promise<void> => {
  await call.catch((error: unknown) => {
    // An earlier try went through, though its answer was lost.
    if (!(error instanceof RequestError && error.code === 'already_member')) throw error;
  });
  await refreshSession();
};

export const updateProfile = (patch: {
  displayName?: string;
  password?: string;
  currentPassword?: string;
}): Promise<void> => thenRefresh(api.patch('/me', patch));

export const createOrganization = (input: OrganizationInput): Promise<void> => thenRefresh(api.post('/orgs', input));

export const updateOrganization = (input: OrganizationInput): Promise<void> =>
  thenRefresh(api.patch(organizationPath(), input));

export const joinOrganization = (code: string): Promise<void> => thenRefresh(api.post(`/invites/${code}/join`));

export const leaveOrganization = (): Promise<void> =>
  thenRefresh(api.delete(`${organizationPath()}/members/${useSession.getState().user?.id}`));

// The same Thai syllable can be typed in two ways, which compatibility form makes one.
const comparable = (name = ''): string => plainCharacters(name).normalize('NFKC').toLowerCase();

/** Deletes nothing unless `typedName` is the organization's name. */
export const deleteOrganization = async (typedName: string): Promise<void> => {
  if (comparable(typedName) !== comparable(useSession.getState().organization?.name))
    throw new RequestError('name_mismatch');
  await thenRefresh(api.delete(organizationPath()));
};
