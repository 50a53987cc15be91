import type { Assessment, Inventory } from '@footprint/core/contract/assessments';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { shallow } from 'zustand/shallow';
import { useOnline } from './connection';
import type { SaveState, Snapshot } from './device/workspace';
import { running, useSync, type ListState } from './sync';

export { refreshAssessments } from './sync';

export const useAssessmentId = (): string => useLocalSearchParams<{ id: string }>().id;

export const getInventory = (id: string): Inventory | undefined => useSync.getState().inventories[id];

/**
 * Part of an assessment that its layout has loaded. The component draws again only when that part changes, compared
 * one level deep. Should the assessment vanish, the last value stays until the layout takes the screen away.
 */
export const useInventory = <T>(id: string, selector: (inventory: Inventory) => T): T => {
  const last = useRef<{ inventory: Inventory; selector: typeof selector; selected: T }>(null);
  return useSync(({ inventories }) => {
    const known = last.current;
    const inventory = inventories[id] ?? known?.inventory;
    if (!inventory) throw new Error(`Assessment ${id} is not loaded`);
    if (known?.inventory === inventory && known.selector === selector) return known.selected;
    const next = selector(inventory);
    last.current = { inventory, selector, selected: known && shallow(known.selected, next) ? known.selected : next };
    return last.current.selected;
  });
};

/** Home and History stay mounted behind the wizard, and must not be drawn again at each of its keystrokes. */
const useWhileFocused = <T>(selector: (snapshot: Snapshot) => T): T => {
  const focused = useIsFocused();
  const last = useRef<{ selected: T }>(null);
  return useSync((snapshot) => {
    if (focused || !last.current) last.current = { selected: selector(snapshot) };
    return last.current.selected;
  });
};

/** The latest period first, with totals that include unsent edits. */
export const useAssessments = (): readonly Assessment[] => useWhileFocused(({ assessments }) => assessments);

/** With assessments on the device there is something to show, whatever the server says. */
export const useListState = (): ListState =>
  useSync(({ assessments, listState }) => (assessments.length > 0 ? 'ready' : listState));

/** Sends what is queued, then fetches what changed. */
export const pullAssessment = async (id: string): Promise<void> => {
  const { device } = running();
  await device.push();
  await device.pull(id);
};

/** For screens outside an assessment's layout. Fetches the details if the device lacks them. */
export const useOpenInventory = (id: string | undefined): Inventory | undefined => {
  const inventory = useWhileFocused(({ inventories }) => (id ? inventories[id] : undefined));
  const online = useOnline();
  const missing = !inventory;
  useEffect(() => {
    // The screen goes without, and this runs again when the server is back.
    if (id && missing && online) pullAssessment(id).catch(() => {});
  }, [id, missing, online]);
  return inventory;
};

/** The state of the least safe of these entries. */
export const useSaveState = (id: string, entryIds: readonly string[]): SaveState =>
  useSync((state) => state.running?.device.workspace.saveState(id, entryIds) ?? 'synced');

/** While `active`, a colleague's change to this entry waits, so that a field is not rewritten under the cursor. */
export const useHoldEntry = (id: string, entryId: string | undefined, active: boolean): void => {
  const workspace = useSync((state) => state.running?.device.workspace);
  useEffect(() => (active && entryId ? workspace?.hold(id, entryId) : undefined), [workspace, id, entryId, active]);
};
