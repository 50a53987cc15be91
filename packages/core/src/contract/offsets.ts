import * as z from 'zod/mini';
import { idField, keyField } from './fields';

const offsetTypeField = z.enum(['neutral', 'partial']);

/** The server sets Neutral's tonnes, whatever is sent. */
export const orderInputSchema = z.object({
  assessmentId: idField,
  type: offsetTypeField,
  tonnes: z.nullish(z.int()),
});
export const paymentInputSchema = z.object({ paymentToken: keyField });

export const orderSchema = z.object({
  id: z.string(),
  assessmentId: z.string(),
  type: offsetTypeField,
  tonnes: z.int(),
  priceThbPerTonne: z.int(),
  amountThb: z.int(),
  paymentRef: z.string(),
  status: z.enum(['pending', 'paid', 'failed']),
  createdAt: z.string(),
});

/** `GET /assessments/{id}/offset`: the price, and the pending or paid order to resume or show. */
export const offsetQuoteSchema = z.object({
  priceThbPerTonne: z.int(),
  /** While true, no money moves and no credit is retired. */
  testPayments: z.boolean(),
  order: z.nullable(orderSchema),
});

export const certificateKindField = z.enum(['declaration', 'receipt', 'summary']);

/** The documents of a paid order, the main one first. Only Neutral has a declaration. */
export const certificateKindsOf = (type: OffsetType): [CertificateKind, ...CertificateKind[]] =>
  type === 'neutral' ? ['declaration', 'receipt', 'summary'] : ['receipt', 'summary'];

export const certificateSchema = z.object({
  id: z.string(),
  assessmentId: z.string(),
  number: z.string(),
  type: offsetTypeField,
  issuedAt: z.string(),
  pdfKey: z.string(),
  supportingKeys: z.array(z.string()),
});

export type OffsetType = z.infer<typeof offsetTypeField>;
export type OrderInput = z.infer<typeof orderInputSchema>;
export type OffsetOrder = z.infer<typeof orderSchema>;
export type OffsetQuote = z.infer<typeof offsetQuoteSchema>;
export type CertificateKind = z.infer<typeof certificateKindField>;
export type Certificate = z.infer<typeof certificateSchema>;
