import type { Role, Sector, Invite } from '@footprint/core/contract/accounts';
import type { Assessment } from '@footprint/core/contract/assessments';
import type { Document } from '@footprint/core/contract/documents';
import type { OffsetOrder } from '@footprint/core/contract/offsets';
import type { Locale } from '@footprint/core/i18n/text';
import type { Kysely } from 'kysely';

// Decimals, dates, instants and JSON are text and flags are 0 or 1, so that one set of queries serves both engines.

export type UserRow = {
  id: string;
  email: string;
  displayName: string;
  locale: Locale;
  passwordHash: string | null;
  /** When a mailed link first proved the address. */
  provedAt: string | null;
  createdAt: string;
};

export type OrganizationRow = {
  id: string;
  name: string;
  sector: Sector;
  employeeCount: number;
  country: string;
  ownerId: string;
  createdAt: string;
};

export type AssessmentRow = Omit<Assessment, `${string}Kg` | 'editedByName'> & {
  /** Live entries, kept here so that the limit costs no count. */
  entryCount: number;
  /** A deleted assessment keeps its row, so that a replayed write cannot bring it back. */
  deletedAt: string | null;
};

export type RecordKind = 'entry' | 'answer' | 'decision';

/** The version that stands of one entry, answer or decision. */
export type RecordRow = {
  assessmentId: string;
  kind: RecordKind;
  id: string;
  /** The JSON that was written, or null for a deleted entry. */
  body: string | null;
  updatedAt: string;
  editedBy: string;
  /** The assessment's revision at the latest write, and at the first. */
  revision: number;
  firstRevision: number;
};

export type DocumentRow = Document & { ocrResult: string | null; createdAt: string };

export type OrderRow = Omit<OffsetOrder, 'tonnes' | 'amountThb'> & {
  tonnes: string;
  amountThb: string;
  /** Set from the start of a charge until it settles. Money may have moved, so the order cannot simply be failed. */
  paymentToken: string | null;
  /** Until then, one process is making the charge and the others wait. */
  chargingUntil: string | null;
};

export type CertificateRow = {
  id: string;
  assessmentId: string;
  orderId: string;
  number: string;
  issuedAt: string;
  test: 0 | 1;
  filesReady: 0 | 1;
};

export type Tables = {
  users: UserRow;
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  links: { tokenHash: string; email: string; locale: Locale; expiresAt: string };
  attempts: { key: string; hits: number; resetAt: string };
  organizations: OrganizationRow;
  memberships: { userId: string; orgId: string; role: Role; joinedAt: string };
  invites: Invite;
  assessments: AssessmentRow;
  records: RecordRow;
  /** A FinalRecord, and its totals apart so that a list need not parse it. */
  finals: { assessmentId: string; totals: string; record: string };
  documents: DocumentRow;
  orders: OrderRow;
  certificates: CertificateRow;
};

/** The database, or a transaction on it. SQLite has one connection, so inside a transaction use only its handle. */
export type Db = Kysely<Tables>;
