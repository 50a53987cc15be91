import { AppState } from 'react-native';
import { create } from 'zustand';
import { api } from '@/lib/api';
import { newId } from '@/lib/ids';
import { network } from '@/lib/network';
import { RequestError } from '@/lib/requestError';
import { storage } from '@/lib/storage';
import { Device } from './device/device';
import { Scheduler } from './device/scheduler';
import type { Member } from './device/view';
import { EMPTY_SNAPSHOT, type Snapshot } from './device/workspace';

/** Whether the server's list of assessments has been seen since signing in or starting. */
export type ListState = 'loading' | 'ready' | 'failed';

type Running = { device: Device; scheduler: Scheduler };
type SyncState = Snapshot & { listState: ListState; running: Running | null };

const STOPPED: SyncState = { ...EMPTY_SNAPSHOT, listState: 'loading', running: null };

/** The signed-in user's device, as React sees it. */
export const useSync = create<SyncState>(() => STOPPED);

export const running = (): Running => {
  const current = useSync.getState().running;
  if (!current) throw new RequestError('unauthenticated');
  return current;
};

export const refreshAssessments = async (): Promise<void> => {
  const { device } = running();
  if (!device.workspace.member.organization) return;
  const report = (listState: ListState): void => {
    const state = useSync.getState();
    if (state.running?.device === device && state.listState !== 'ready') useSync.setState({ listState });
  };
  await device.refresh().catch((error: unknown) => {
    report('failed');
    throw error;
  });
  report('ready');
};

export const stopSync = (): void => {
  const current = useSync.getState().running;
  current?.scheduler.stop();
  current?.device.close();
  useSync.setState(STOPPED);
};

/** `checkMembership` runs before each refresh of the list, so that a removed member finds out. */
export const startSync = async (member: Member, checkMembership: () => Promise<void>): Promise<void> => {
  stopSync();
  const device = await Device.open({ storage, http: api, nowMs: Date.now, newId, member, onChange: useSync.setState });
  const scheduler = new Scheduler({
    push: () => device.push(),
    pull: async (id) => {
      await device.pull(id);
      if (!device.workspace.views.has(id)) await checkMembership();
    },
    refresh: () => checkMembership().finally(refreshAssessments),
    inForeground: () => AppState.currentState !== 'background',
  });
  useSync.setState({ running: { device, scheduler } });
  scheduler.wake();
};

const wake = (): void => useSync.getState().running?.scheduler.wake();

AppState.addEventListener('change', wake);
network.subscribe((now, before) => now.connected && !before.connected && wake());
