import type { Scan } from '@footprint/core/contract/documents';
import type { UnitId } from '@footprint/core/i18n/units';
import { availableParallelism } from 'node:os';
import { heldToSource, type DocumentFile, type Recognizer } from './recognizer';
import { createWorkerPool, workerScript } from './workerPool';

/** `units` are those that the source allows, or null when the caller named no source. */
export type RecognitionJob = DocumentFile & { units: UnitId[] | null };

/** Reads documents on this machine. Nothing starts until the first scan. */
export const createLocalRecognizer = (): Recognizer => {
  const pool = createWorkerPool<RecognitionJob, Scan>({
    script: workerScript('recognition'),
    // A worker holds a core and about 300 MB. The other cores are left to requests.
    size: availableParallelism() >= 4 ? 2 : 1,
    maxWaiting: 8,
    waitLimitMs: 8_000,
    // The app gives up after 15 s.
    timeLimitMs: 14_000,
  });
  return {
    read: async ({ bytes, mime }, source) => {
      const outcome = await pool.run({ bytes, mime, units: source?.allowedUnits.map(({ unit }) => unit) ?? null });
      return 'failure' in outcome
        ? { problem: `recognition_${outcome.failure}` }
        : { scan: heldToSource(outcome.result, source) };
    },
    close: pool.close,
  };
};
