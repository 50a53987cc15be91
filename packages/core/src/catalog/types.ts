import type * as z from 'zod/mini';
import type { catalogSchema, sourceSchema } from './schema';

export type Catalog = z.infer<typeof catalogSchema>;
export type Source = z.infer<typeof sourceSchema>;
export type Scope = Source['scope'];
export type Category = Source['categories'][number];
export type Gas = NonNullable<Source['gases']>[number]['gas'];
