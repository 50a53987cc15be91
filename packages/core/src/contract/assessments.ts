import * as z from 'zod/mini';
import { periodProblem } from '../calculation/dates';
import { SCOPE_MODES, type Footprint } from '../calculation/footprint';
import { countryField, employeeCountField, localeField, sectorField } from './accounts';
import { documentSchema, type Document } from './documents';
import { authorFields, categoryField, entryReplySchema, type Entry } from './entries';
import { dateField, keyField, noteField, rule, stampField, titleField } from './fields';
import { answerSchema, decisionSchema, findingSchema, type Answer, type Decision } from './responses';

const scopeField = z.literal([1, 2, 3]);
const boundaryField = z.enum(['operational', 'financial']);

const stepOneFields = {
  title: titleField,
  periodStart: dateField,
  periodEnd: dateField,
  scopeMode: z.enum(SCOPE_MODES),
  updatedAt: stampField,
};

/** Left out of a write, each keeps its value; a new assessment takes the organization's and the latest catalog. */
const fixedFields = {
  boundary: boundaryField,
  /** Which places and vehicles count, in the user's words. */
  boundaryNote: noteField,
  country: countryField,
  employeeCount: employeeCountField,
  factorVersion: keyField,
};

/** The body of `PUT /assessments/{id}`: Step 1. */
export const assessmentInputSchema = z
  .object({ ...stepOneFields, ...z.partial(z.object(fixedFields)).shape })
  .check(rule(periodProblem, 'periodEnd'));

export const finalizeInputSchema = z.object({ revision: z.int() });

export const assessmentSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  ...stepOneFields,
  ...fixedFields,
  ...authorFields,
  status: z.enum(['draft', 'finalized', 'offset_pending', 'offset']),
  /** Rises with every accepted change, of status too. */
  revision: z.int(),
  finalizedAt: z.nullable(z.string()),
  totalKg: z.string(),
  scope1Kg: z.string(),
  scope2Kg: z.string(),
  scope3Kg: z.string(),
  biogenicKg: z.string(),
  nonKyotoKg: z.string(),
});

/** Another period's result, cut down to what a comparison needs. */
const periodResultSchema = z.object({
  ...z.pick(assessmentSchema, {
    id: true,
    title: true,
    periodStart: true,
    periodEnd: true,
    scopeMode: true,
    boundary: true,
    factorVersion: true,
    employeeCount: true,
    totalKg: true,
    scope1Kg: true,
    scope2Kg: true,
    scope3Kg: true,
  }).shape,
  cards: z.array(
    z.object({
      key: z.string(),
      factorId: z.string(),
      scope: scopeField,
      counted: z.boolean(),
      name: z.object({ en: z.string(), th: z.string() }),
      baseQuantity: z.string(),
      kg: z.string(),
    }),
  ),
});

const reporterSchema = z.object({ name: z.string(), sector: sectorField });

const exclusionSchema = z.object({
  scope: scopeField,
  category: z.nullable(categoryField),
  subject: z.string(),
  reason: z.string(),
});

/** What finalizing stores. Nothing later changes it. */
export const finalRecordSchema = z.object({
  footprint: z.custom<Footprint>((footprint) => footprint instanceof Object && 'cards' in footprint),
  findings: z.array(findingSchema),
  exclusions: z.record(localeField, z.array(exclusionSchema)),
  organization: reporterSchema,
  previous: z.nullable(periodResultSchema),
  baseYear: z.nullable(periodResultSchema),
  finalizedByName: z.string(),
});

/** `GET /assessments/{id}`. */
export const assessmentDetailSchema = z.extend(assessmentSchema, {
  entries: z.array(entryReplySchema),
  answers: z.array(answerSchema),
  decisions: z.array(decisionSchema),
  documents: z.array(documentSchema),
  findings: z.array(findingSchema),
  marketBasedScope2Kg: z.nullable(z.string()),
});

export type Boundary = z.infer<typeof boundaryField>;
export type AssessmentInput = z.infer<typeof assessmentInputSchema>;
export type Assessment = z.infer<typeof assessmentSchema>;
export type AssessmentDetail = z.infer<typeof assessmentDetailSchema>;
export type PeriodResult = z.infer<typeof periodResultSchema>;
export type FinalRecord = z.infer<typeof finalRecordSchema>;

/**
 * Everything known about one assessment: what guidance and the report read, on the phone and on the server.
 * Once it is finalized, `organization`, `footprint`, `previous` and `baseYear` come from `final`.
 */
export type Inventory = {
  assessment: Assessment;
  organization: z.infer<typeof reporterSchema>;
  /** Live entries, those that the scope mode hides included. */
  entries: readonly Entry[];
  answers: readonly Answer[];
  decisions: readonly Decision[];
  documents: readonly Document[];
  footprint: Footprint;
  /** The last comparable period: see `previousPeriod`. */
  previous: PeriodResult | null;
  /** Null when no finalized full year comes before this one: see `baseYearFor`. */
  baseYear: PeriodResult | null;
  final: FinalRecord | null;
};
