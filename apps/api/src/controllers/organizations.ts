import {
  organizationInputSchema,
  organizationPatchSchema,
  organizationSchema,
} from '@footprint/core/contract/accounts';
import { createOrganization, deleteOrganization, updateOrganization } from '../services/organizations';
import { controller } from './controller';
import { byId } from './params';

export const create = controller(
  { summary: 'Create an organization, owned by the caller', body: organizationInputSchema, reply: organizationSchema },
  ({ backend, actor, body }) => createOrganization(backend, actor, body),
);

export const update = controller(
  { summary: 'Change its details (owner)', params: byId, body: organizationPatchSchema, reply: organizationSchema },
  ({ backend, actor, params, body }) => updateOrganization(backend, actor, params.id, body),
);

export const remove = controller(
  { summary: 'Delete it with all its assessments and files (owner)', params: byId },
  ({ backend, actor, params }) => deleteOrganization(backend, actor, params.id),
);
