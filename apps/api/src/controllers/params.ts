import { idField } from '@footprint/core/contract/fields';
import * as z from 'zod/mini';

export const byId = z.object({ id: idField });
