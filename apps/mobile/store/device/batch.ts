import { LIMITS } from '@footprint/core/contract/limits';
import { MAX_EDITS_PER_BATCH } from '@footprint/core/contract/sync';
import type { Queued } from './records';

const ENVELOPE_BYTES = '{"edits":[]}'.length;

const encoder = new TextEncoder();

/** The first edits that fit one request. Thai takes three bytes a character, so it is bytes that count. */
export const firstBatch = (unsent: readonly Queued[]): Queued[] => {
  const batch: Queued[] = [];
  let bytes = ENVELOPE_BYTES;
  for (const queued of unsent.slice(0, MAX_EDITS_PER_BATCH)) {
    bytes += encoder.encode(`${JSON.stringify(queued.edit)},`).length;
    if (bytes > LIMITS.jsonBodyBytes && batch.length > 0) break;
    batch.push(queued);
  }
  return batch;
};
