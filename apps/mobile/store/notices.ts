import type { NotKept } from './device/records';
import { running, useSync } from './sync';

export type { NotKept };

export const useUnsentCount = (): number => useSync(({ unsentCount }) => unsentCount);

/** True while some edit is neither on the disk nor on the server. */
export const useWriteFailed = (): boolean => useSync(({ writeFailed }) => writeFailed);

/** Edits that the server refused or that lost to a later one, oldest first. They outlive a restart. */
export const useNotKept = (): readonly NotKept[] => useSync(({ notKept }) => notKept);

export const dismissNotKept = (edits: readonly NotKept[]): void =>
  running().device.workspace.dismiss(edits.map(({ key }) => key));
