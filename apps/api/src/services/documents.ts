import { sourcesFor } from '@footprint/core/catalog/catalog';
import type { Document, Scan, ScanRequest, UploadFields } from '@footprint/core/contract/documents';
import { randomUUID } from 'node:crypto';
import { now } from '../clock';
import type { AssessmentRow, Db } from '../db/tables';
import { inTransaction } from '../db/transactions';
import type { StoredFile } from '../providers/files';
import { inspectFile } from '../providers/recognition/inspectFile';
import { orNotFound, Refusal } from '../refusal';
import { findAssessment, lockAssessment, permitted } from './access';
import type { Backend } from './backend';
import { DOCUMENT_COLUMNS } from './inventory';
import { liveEntries } from './records';
import { sha256 } from './secrets';
import type { Actor } from './sessions';

const documentWith = (db: Db, id: string): Promise<Document | undefined> =>
  db.selectFrom('documents').select(DOCUMENT_COLUMNS).where('id', '=', id).executeTakeFirst();

/** The document that an earlier try of this same upload stored, if any. */
const earlierTry = async (
  db: Db,
  upload: Pick<Document, 'id' | 'assessmentId' | 'sha256'>,
): Promise<Document | undefined> => {
  const stored = await documentWith(db, upload.id);
  if (stored && stored.assessmentId !== upload.assessmentId) throw new Refusal('not_found', { field: 'id' });
  if (stored && stored.sha256 !== upload.sha256) throw new Refusal('document_id_taken', { field: 'id' });
  return stored;
};

/** A bill that was still waiting on a phone when the owner finalized is evidence for an entry, so it may arrive late. */
const requireRoom = async (tx: Db, assessment: AssessmentRow, documentId: string): Promise<void> => {
  if (assessment.status === 'draft') return;
  const entries = await liveEntries(tx, assessment.id);
  if (!entries.some((entry) => entry.documentIds.includes(documentId))) throw new Refusal('not_draft');
};

/** The name ends in what the file really is, so that no download is saved as a program or a page. */
const nameFor = (given: string | undefined, extension: string): string =>
  `${given?.replace(/\p{Cc}/gu, '').replace(/\.(jpe?g|png|webp|hei[cf]|pdf)$/i, '') || 'document'}.${extension}`;

export const storeDocument = async (
  { db, files }: Backend,
  actor: Actor,
  { assessmentId, id = randomUUID(), name }: UploadFields,
  bytes: Buffer,
): Promise<Document> => {
  const { orgId } = await findAssessment(db, actor, assessmentId, 'member');
  const upload = { id, assessmentId, sha256: sha256(bytes) };
  const earlier = await earlierTry(db, upload);
  if (earlier) return earlier;
  const type = await inspectFile(bytes);
  if ('problem' in type) throw new Refusal(type.problem, { field: 'file' });

  // The file is written first, so that a row never names a missing one.
  const storageKey = `${orgId}/${assessmentId}/documents/${randomUUID()}.${type.extension}`;
  await files.write(storageKey, bytes);
  const stored = await inTransaction(db, async (tx) => {
    await requireRoom(tx, permitted(actor, await lockAssessment(tx, assessmentId), 'member'), id);
    await tx
      .insertInto('documents')
      .values({
        ...upload,
        storageKey,
        name: nameFor(name, type.extension),
        mime: type.mime,
        ocrStatus: 'none',
        uploadedBy: actor.userId,
        createdAt: now(),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    return orNotFound(await earlierTry(tx, upload));
  }).catch(async (error: unknown) => {
    // After any other error, the commit may have gone through.
    if (error instanceof Refusal) await files.remove(storageKey);
    throw error;
  });
  if (stored.storageKey !== storageKey) await files.remove(storageKey);
  return stored;
};

const findDocument = async (db: Db, actor: Actor, id: string): Promise<[Document, AssessmentRow]> => {
  const document = orNotFound(await documentWith(db, id));
  return [document, await findAssessment(db, actor, document.assessmentId, 'member')];
};

export const readDocument = async ({ db, files }: Backend, actor: Actor, id: string): Promise<StoredFile> => {
  const [{ name, mime, storageKey }] = await findDocument(db, actor, id);
  return { name, mime, bytes: await files.read(storageKey) };
};

/** A proposal only: no entry changes. */
export const scanDocument = async (
  { db, files, recognizer }: Backend,
  actor: Actor,
  { documentId, factorId }: ScanRequest,
): Promise<Scan> => {
  const [{ mime, storageKey }, assessment] = await findDocument(db, actor, documentId);
  const source = factorId ? sourcesFor(assessment).get(factorId) : undefined;
  if (factorId && !source) throw new Refusal('unknown_factor', { field: 'factorId' });
  const outcome = await recognizer.read({ bytes: await files.read(storageKey), mime }, source);
  const record = (fields: { ocrStatus: Document['ocrStatus']; ocrResult?: string }): Promise<unknown> =>
    db.updateTable('documents').set(fields).where('id', '=', documentId).execute();
  if ('problem' in outcome) {
    if (outcome.problem === 'recognition_failed') await record({ ocrStatus: 'failed' });
    throw new Refusal(outcome.problem);
  }
  await record({ ocrStatus: 'done', ocrResult: JSON.stringify(outcome.scan) });
  return outcome.scan;
};
