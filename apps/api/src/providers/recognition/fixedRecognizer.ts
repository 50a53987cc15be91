import type { Scan } from '@footprint/core/contract/documents';
import { heldToSource, type Recognizer } from './recognizer';

const RECORD: Scan = {
  quantity: '1250',
  unit: 'kWh',
  date: '2025-01-15',
  month: null,
  text: 'Electricity bill\nDate 15/01/2025\nEnergy used 1,250 kWh',
};

/** The stand-in for tests: every document reads the same. */
export const fixedRecognizer: Recognizer = {
  read: async (_file, source) => ({ scan: heldToSource(RECORD, source) }),
  close: async () => {},
};
