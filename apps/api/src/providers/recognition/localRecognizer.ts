import type { Source } from '@footprint/core/catalog/types';
import type { Scan } from '@footprint/core/contract/documents';
import { availableParallelism } from 'node:os';
import type { BillKind } from './extraction/vocabulary';
import type { RecognitionJob } from './recognition.worker';
import { heldToSource, type Recognizer } from './recognizer';
import { createWorkerPool, workerScript } from './workerPool';

/** The app gives up after 15 s. */
const TIME_LIMIT_MS = 14_000;

const kindFor = ({ id, baseUnit }: Source): BillKind => {
  if (baseUnit === 'kWh') return 'electricity';
  return id.startsWith('water_') ? 'water' : 'fuel';
};

/** Reads documents on this machine. Nothing starts until the first scan. */
export const createLocalRecognizer = (): Recognizer => {
  const pool = createWorkerPool<RecognitionJob, Scan>({
    script: workerScript('recognition'),
    // A worker holds a core and about 300 MB. The other cores are left to requests.
    size: availableParallelism() >= 4 ? 2 : 1,
    maxWaiting: 8,
    waitLimitMs: 8_000,
    timeLimitMs: TIME_LIMIT_MS,
  });
  return {
    read: async ({ bytes, mime }, source) => {
      const expected = source ? kindFor(source) : null;
      const outcome = await pool.run({ bytes, mime, expected, deadline: Date.now() + TIME_LIMIT_MS });
      return 'failure' in outcome
        ? { problem: `recognition_${outcome.failure}` }
        : { scan: heldToSource(outcome.result, source) };
    },
    close: pool.close,
  };
};
