import type { Source } from '@footprint/core/catalog/types';
import type { Scan } from '@footprint/core/contract/documents';

export type DocumentFile = { bytes: Uint8Array; mime: string };

type ScanOutcome = { scan: Scan } | { problem: 'recognition_busy' | 'recognition_failed' };

/** Proposes a quantity, unit and date from a document that `inspectFile` has accepted. */
export type Recognizer = {
  /** `source` is what the user is entering, when known. */
  read: (file: DocumentFile, source?: Source) => Promise<ScanOutcome>;
  close: () => Promise<void>;
};

/** Blanks a unit that the source does not allow. */
export const heldToSource = (scan: Scan, source: Source | undefined): Scan =>
  !source || source.allowedUnits.some(({ unit }) => unit === scan.unit) ? scan : { ...scan, unit: null };
