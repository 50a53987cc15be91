import * as z from 'zod/mini';
import { CATEGORIES, SCOPE3_CATEGORIES } from '../catalog/catalog';
import type { Category } from '../catalog/types';
import { unitTexts, type UnitId } from '../i18n/units';
import {
  dateField,
  idField,
  keyField,
  labelField,
  nameField,
  noteField,
  ownFactorField,
  problem,
  quantityField,
  rule,
  stampField,
} from './fields';

export const unitField = z.enum(Object.keys(unitTexts) as [UnitId], problem('unit_not_allowed'));
export const categoryField = z.enum(CATEGORIES as [Category], problem('category_not_allowed'));

/** A category's id, or a Scope 3 category's number. */
const categoryInputField = z.pipe(
  z.pipe(
    z.union([z.string(), z.int()]),
    z.transform((given): string => SCOPE3_CATEGORIES[Number(given) - 1] ?? String(given)),
  ),
  categoryField,
);

const ownFactorSchema = z.object({
  kgCO2ePerBaseUnit: ownFactorField,
  source: nameField,
  biogenicKgPerBaseUnit: z.optional(ownFactorField),
});

/** How a calculator reached the quantity. The inputs are kept, so the report words them in either language. */
const workingSchema = z.object({
  calculator: keyField,
  inputs: z
    .record(keyField, labelField)
    .check(rule((inputs: object) => (Object.keys(inputs).length > 20 ? 'invalid' : null))),
  estimated: z.boolean(),
});

const orNull = <T extends z.ZodMiniType>(schema: T): z.ZodMiniDefault<z.ZodMiniNullable<T>> =>
  z._default(z.nullable(schema), null);

const entryFields = {
  factorId: z.string(problem('unknown_factor')).check(z.regex(/^\w{1,80}$/, problem('unknown_factor'))),
  /** Null means the source's default. */
  category: orNull(categoryInputField),
  quantity: z.nullable(quantityField),
  unit: z.nullable(unitField),
  note: z._default(noteField, ''),
  suggested: z._default(z.boolean(), false),
  documentIds: z._default(z.array(idField).check(z.maxLength(50)), () => []),
  from: orNull(dateField),
  to: orNull(dateField),
  site: orNull(labelField),
  ownFactor: orNull(ownFactorSchema),
  working: orNull(workingSchema),
  /** What the bill came to. It enters no total: it lets a check notice baht typed as kWh or litres. */
  paidThb: orNull(quantityField),
  updatedAt: stampField,
};

/** The body of `PUT /assessments/{id}/entries/{entryId}`. `activityProblem` then holds it to the catalog. */
export const entryInputSchema = z.object(entryFields).check(
  rule(({ from, to }: { from: string | null; to: string | null }) => {
    if (from === null || to === null) return from === to ? null : 'dates_incomplete';
    return to < from ? 'dates_reversed' : null;
  }, 'to'),
);

/** Who wrote the version that stands. The name is null once that account is deleted. */
export const authorFields = { editedBy: z.string(), editedByName: z.nullable(z.string()) };

export const entrySchema = z.object({ id: z.string(), assessmentId: z.string(), ...entryFields, ...authorFields });
export const entryReplySchema = z.extend(entrySchema, { resultKg: z.string() });

/** What stands after a deletion, so that an older edit cannot bring the entry back. */
export const deletedEntrySchema = z.object({
  id: z.string(),
  deleted: z.literal(true),
  updatedAt: z.string(),
  ...authorFields,
});

export type Working = z.infer<typeof workingSchema>;
export type EntryInput = z.infer<typeof entryInputSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type EntryReply = z.infer<typeof entryReplySchema>;
export type DeletedEntry = z.infer<typeof deletedEntrySchema>;
