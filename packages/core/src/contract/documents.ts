import * as z from 'zod/mini';
import { employeeCountField, sectorField } from './accounts';
import { unitField } from './entries';
import { idField, keyField, labelField } from './fields';

/** The text fields of `POST /documents`. The name travels apart because phones percent-encode a file's own. */
export const uploadFieldsSchema = z.object({
  assessmentId: idField,
  id: z.optional(idField),
  name: z.optional(labelField),
});

export const documentSchema = z.object({
  id: z.string(),
  assessmentId: z.string(),
  storageKey: z.string(),
  name: z.string(),
  mime: z.string(),
  sha256: z.string(),
  ocrStatus: z.enum(['none', 'pending', 'done', 'failed']),
  uploadedBy: z.string(),
});

export const scanRequestSchema = z.object({ documentId: idField, factorId: z.nullish(keyField) });

/** A proposal, never a value: only the user's confirmation writes an entry. */
export const scanSchema = z.object({
  quantity: z.nullable(z.string()),
  unit: z.nullable(unitField),
  date: z.nullable(z.string()),
  /** The month that the bill is for, as YYYY-MM, where it names one. */
  month: z.nullable(z.string()),
  text: z.string(),
});

export const suggestRequestSchema = z.object({ sector: sectorField, employeeCount: employeeCountField });
export const suggestionSchema = z.object({ factorIds: z.array(z.string()) });

export type Document = z.infer<typeof documentSchema>;
export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type ScanRequest = z.infer<typeof scanRequestSchema>;
export type Scan = z.infer<typeof scanSchema>;
