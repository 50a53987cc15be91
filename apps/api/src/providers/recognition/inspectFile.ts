import { LIMITS } from '@footprint/core/contract/limits';
import { fileTypeFromBuffer } from 'file-type';
import type { Defect } from './inspection.worker';
import type { DocumentFile } from './recognizer';
import { createWorkerPool, workerScript } from './workerPool';

type Inspection =
  | { mime: string; extension: string }
  | { problem: Defect | 'file_empty' | 'file_too_large' | 'file_type' | 'recognition_busy' };

const ACCEPTED = new Set(['image/jpeg', 'image/png', 'image/webp', 'application/pdf']);

// Apart from recognition's pool, so that an upload never waits behind a scan.
const pool = createWorkerPool<DocumentFile, { defect: Defect | null }>({
  script: workerScript('inspection'),
  size: 1,
  maxWaiting: 64,
  waitLimitMs: 6_000,
  timeLimitMs: 14_000,
});

/** What a file really is, whatever its name says, or why it is refused. Only `recognition_busy` is worth a retry. */
export const inspectFile = async (bytes: Uint8Array): Promise<Inspection> => {
  if (bytes.length === 0) return { problem: 'file_empty' };
  if (bytes.length > LIMITS.fileBytes) return { problem: 'file_too_large' };
  const type = await fileTypeFromBuffer(bytes);
  if (!type || !ACCEPTED.has(type.mime)) return { problem: 'file_type' };
  const outcome = await pool.run({ bytes, mime: type.mime });
  if ('failure' in outcome) return { problem: outcome.failure === 'busy' ? 'recognition_busy' : 'file_corrupt' };
  return outcome.result.defect ? { problem: outcome.result.defect } : { mime: type.mime, extension: type.ext };
};
