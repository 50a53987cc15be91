import type { Inventory } from '@footprint/core/contract/assessments';
import type { AnswerFields, DecisionFields, Editor, EntryPatch, EntryUpdate, NewEntry, StepOne } from './device/editor';
import { running } from './sync';

export type { EntryPatch, NewEntry };

// An edit shows at once and needs no network. It throws a RequestError for a value that the server would refuse.

const edit = <T>(change: (editor: Editor) => T): T => {
  const { device, scheduler } = running();
  const result = change(device.editor);
  scheduler.edited();
  return result;
};

export const saveAssessment = (id: string, fields: StepOne): void =>
  edit((editor) => editor.saveAssessment(id, fields));

export const addEntries = (id: string, entries: readonly NewEntry[]): string[] =>
  edit((editor) => editor.addEntries(id, entries));

/** False if one of the entries is gone. The others are still changed. */
export const updateEntries = (id: string, updates: readonly EntryUpdate[]): boolean =>
  edit((editor) => editor.updateEntries(id, updates));

export const updateEntry = (id: string, entryId: string, patch: EntryPatch): boolean =>
  updateEntries(id, [{ entryId, patch }]);

export const deleteEntries = (id: string, entryIds: readonly string[]): void =>
  edit((editor) => editor.deleteEntries(id, entryIds));

export const saveAnswer = (id: string, questionId: string, fields: AnswerFields): void =>
  edit((editor) => editor.saveAnswer(id, questionId, fields));

export const saveDecision = (id: string, findingKey: string, fields: DecisionFields): void =>
  edit((editor) => editor.saveDecision(id, findingKey, fields));

// These need the network.

/** `reviewed` is the inventory that was on screen. If the server's differs, it fails with `revision_changed`. */
export const finalize = async (reviewed: Inventory): Promise<void> => running().device.finalize(reviewed);

export const reopen = async (id: string): Promise<void> => running().device.reopen(id);

export const deleteAssessment = async (id: string): Promise<void> => running().device.deleteAssessment(id);
