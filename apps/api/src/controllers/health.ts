import * as z from 'zod/mini';
import { requireDatabase } from '../services/health';
import { controller } from './controller';

export const health = controller(
  { summary: 'Answers once the server and its database are ready', reply: z.object({ status: z.literal('ok') }) },
  async ({ backend }) => {
    await requireDatabase(backend);
    return { status: 'ok' as const };
  },
);
