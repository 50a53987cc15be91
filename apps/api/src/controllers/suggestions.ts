import { suggestionSchema, suggestRequestSchema } from '@footprint/core/contract/documents';
import { controller } from './controller';

export const suggest = controller(
  { summary: 'The sources that such an organization usually has', body: suggestRequestSchema, reply: suggestionSchema },
  async ({ backend, body }) => ({ factorIds: await backend.suggest(body.sector, body.employeeCount) }),
);
