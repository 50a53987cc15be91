import { join } from 'node:path';
import type { Db } from '../db/tables';
import { folderStore, type FileStore } from '../providers/files';
import { outboxMailer, smtpMailer, type Mailer } from '../providers/mail';
import { localGateway, type PaymentGateway } from '../providers/payment';
import { fixedRecognizer } from '../providers/recognition/fixedRecognizer';
import { createLocalRecognizer } from '../providers/recognition/localRecognizer';
import type { Recognizer } from '../providers/recognition/recognizer';
import { fixedSuggester, tableSuggester, type Suggester } from '../providers/suggestion';
import { filesFolder, type Settings } from '../settings';
import type { CertificateRenderer } from './certificates';
import { DraftTotals } from './draftTotals';
import { createEditQueue, type EditQueue } from './edits';
import { createSessionFinder, type SessionFinder } from './sessions';

export type Providers = {
  files: FileStore;
  mailer: Mailer;
  payments: PaymentGateway;
  recognizer: Recognizer;
  suggest: Suggester;
  renderCertificate: CertificateRenderer;
};

/** What every service works with. */
export type Backend = Providers & {
  db: Db;
  settings: Settings & { PUBLIC_URL: string };
  draftTotals: DraftTotals;
  editQueue: EditQueue;
  findSession: SessionFinder;
};

const providersFor = ({ DATA_DIR, SMTP_URL, MAIL_FROM, PUBLIC_URL, AI_PROVIDER }: Backend['settings']): Providers => ({
  files: folderStore(filesFolder({ DATA_DIR })),
  mailer: SMTP_URL
    ? smtpMailer(SMTP_URL, MAIL_FROM ?? `no-reply@${new URL(PUBLIC_URL).hostname}`)
    : outboxMailer(folderStore(join(DATA_DIR, 'outbox'))),
  payments: localGateway,
  recognizer: AI_PROVIDER === 'fixed' ? fixedRecognizer : createLocalRecognizer(),
  suggest: AI_PROVIDER === 'fixed' ? fixedSuggester : tableSuggester,
  // pdfkit loads with the first certificate, so that the server starts sooner.
  renderCertificate: async (...request) =>
    (await import('../providers/certificate/renderCertificate')).renderCertificate(...request),
});

export const createBackend = (db: Db, settings: Backend['settings'], replaced?: Partial<Providers>): Backend => ({
  db,
  settings,
  draftTotals: new DraftTotals(),
  editQueue: createEditQueue(db),
  findSession: createSessionFinder(db),
  ...providersFor(settings),
  ...replaced,
});
