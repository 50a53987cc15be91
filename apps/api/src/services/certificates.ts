import { certificateKindsOf, type Certificate, type CertificateKind } from '@footprint/core/contract/offsets';
import { LOCALES, type Locale } from '@footprint/core/i18n/text';
import type { CertificateFacts } from '@footprint/core/report/certificate';
import { randomUUID } from 'node:crypto';
import { now } from '../clock';
import type { AssessmentRow, CertificateRow, Db, OrderRow } from '../db/tables';
import { inSnapshot } from '../db/transactions';
import { logFailure } from '../log';
import type { StoredFile } from '../providers/files';
import { orNotFound, Refusal } from '../refusal';
import { findAssessment } from './access';
import { meOf } from './accounts';
import type { Backend } from './backend';
import { inventoryOf } from './inventory';
import { orderOf, orderRow } from './orders';
import { newCode } from './secrets';
import type { Actor } from './sessions';

export type CertificateRenderer = (kind: CertificateKind, locale: Locale, facts: CertificateFacts) => Promise<Buffer>;

/** Each language's PDF is a file under this key. */
const keyOf = ({ orgId, id }: AssessmentRow, kind: CertificateKind): string => `${orgId}/${id}/certificate/${kind}`;

const certificateWith = (db: Db, column: 'id' | 'assessmentId', value: string): Promise<CertificateRow | undefined> =>
  db.selectFrom('certificates').selectAll().where(column, '=', value).executeTakeFirst();

/** Runs in the transaction that marks the order paid, so that neither exists without the other. */
export const issueCertificate = async (
  tx: Db,
  { id: orderId, assessmentId }: OrderRow,
  test: boolean,
): Promise<void> => {
  const issuedAt = now();
  const number = `${test ? 'TEST' : 'CF'}-${issuedAt.slice(0, 4)}-${newCode(10)}`;
  await tx
    .insertInto('certificates')
    .values({ id: randomUUID(), assessmentId, orderId, number, issuedAt, test: test ? 1 : 0, filesReady: 0 })
    .execute();
};

const makeFiles = async ({ db, files, renderCertificate }: Backend, certificate: CertificateRow): Promise<void> => {
  const { assessmentId, number, issuedAt } = certificate;
  const order = orderOf(await orderRow(db, certificate.orderId));
  const assessment = await db
    .selectFrom('assessments')
    .selectAll()
    .where('id', '=', assessmentId)
    .executeTakeFirstOrThrow();
  const inventory = await inSnapshot(db, (tx) => inventoryOf(tx, assessment));
  for (const kind of certificateKindsOf(order.type)) {
    for (const locale of LOCALES) {
      const pdf = await renderCertificate(kind, locale, {
        inventory,
        order,
        number,
        issuedAt,
        test: certificate.test === 1,
      });
      await files.write(`${keyOf(assessment, kind)}/${locale}.pdf`, pdf);
    }
  }
  const { numUpdatedRows } = await db
    .updateTable('certificates')
    .set({ filesReady: 1 })
    .where('id', '=', certificate.id)
    .executeTakeFirstOrThrow();
  // The organization was deleted while they were being written.
  if (numUpdatedRows === 0n) await files.remove(assessment.orgId);
};

const beingMade = new Map<string, Promise<boolean>>();

/** Whether the files are there now. A failure is logged and tried again later: it never undoes the payment. */
export const makeMissingFiles = async (backend: Backend, assessmentId: string): Promise<boolean> => {
  const certificate = await certificateWith(backend.db, 'assessmentId', assessmentId);
  if (!certificate || certificate.filesReady) return true;
  const making =
    beingMade.get(certificate.id) ??
    makeFiles(backend, certificate)
      .then(
        () => true,
        (error: unknown) => {
          logFailure(`Making certificate ${certificate.number}`, error);
          return false;
        },
      )
      .finally(() => beingMade.delete(certificate.id));
  beingMade.set(certificate.id, making);
  return making;
};

export const retryCertificates = async (backend: Backend): Promise<void> => {
  const unready = await backend.db
    .selectFrom('certificates')
    .select('assessmentId')
    .where('filesReady', '=', 0)
    .execute();
  for (const { assessmentId } of unready) await makeMissingFiles(backend, assessmentId);
};

export const readCertificate = async ({ db }: Backend, actor: Actor, assessmentId: string): Promise<Certificate> => {
  const assessment = await findAssessment(db, actor, assessmentId, 'member');
  const { id, orderId, number, issuedAt } = orNotFound(await certificateWith(db, 'assessmentId', assessmentId));
  const { type } = await orderRow(db, orderId);
  const [main, ...supporting] = certificateKindsOf(type);
  const supportingKeys = supporting.map((kind) => keyOf(assessment, kind));
  return { id, assessmentId, number, type, issuedAt, pdfKey: keyOf(assessment, main), supportingKeys };
};

/** Without a language, it is the caller's own. */
export const readCertificateFile = async (
  backend: Backend,
  actor: Actor,
  { id, kind, locale }: { id: string; kind: CertificateKind; locale?: Locale },
): Promise<StoredFile> => {
  const { db, files } = backend;
  const { assessmentId, orderId, number } = orNotFound(await certificateWith(db, 'id', id));
  const assessment = await findAssessment(db, actor, assessmentId, 'member');
  if (!certificateKindsOf((await orderRow(db, orderId)).type).includes(kind)) throw new Refusal('not_found');
  if (!(await makeMissingFiles(backend, assessmentId))) throw new Refusal('certificate_not_ready');
  const language = locale ?? (await meOf(db, actor.userId)).user.locale;
  const bytes = await files.read(`${keyOf(assessment, kind)}/${language}.pdf`);
  return { name: `${number}-${kind}-${language}.pdf`, mime: 'application/pdf', bytes };
};
