import { inviteCodeField, inviteSchema, memberSchema, meSchema } from '@footprint/core/contract/accounts';
import { idField } from '@footprint/core/contract/fields';
import * as z from 'zod/mini';
import * as team from '../services/team';
import { controller } from './controller';
import { byId } from './params';

const byCode = z.object({ code: inviteCodeField });

export const members = controller(
  { summary: 'The members, in the order of joining', params: byId, reply: z.array(memberSchema) },
  ({ backend, actor, params }) => team.listMembers(backend, actor, params.id),
);

export const removeMember = controller(
  { summary: 'Remove a member (owner), or leave', params: z.extend(byId, { userId: idField }) },
  ({ backend, actor, params }) => team.removeMember(backend, actor, params.id, params.userId),
);

export const invite = controller(
  { summary: 'Make a code that admits one person within 7 days (owner)', reply: inviteSchema },
  ({ backend, actor }) => team.createInvite(backend, actor),
);

export const invites = controller(
  { summary: 'The invites that can still be used (owner)', reply: z.array(inviteSchema) },
  ({ backend, actor }) => team.listInvites(backend, actor),
);

export const revoke = controller(
  { summary: 'Revoke an invite (owner)', params: byCode },
  ({ backend, actor, params }) => team.revokeInvite(backend, actor, params.code),
);

export const join = controller(
  { summary: 'Join the organization that made the code', params: byCode, reply: meSchema },
  ({ backend, actor, params }) => team.join(backend, actor, params.code),
);
