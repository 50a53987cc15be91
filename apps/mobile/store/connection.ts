import { useStore } from 'zustand';
import { network } from '@/lib/network';

/** False with no connection, and also when the server did not answer the last call. */
export const useOnline = (): boolean => useStore(network, ({ connected, reachable }) => connected && reachable);

/** True while some call has been waiting for over a second. */
export const useSlowCall = (): boolean => useStore(network, ({ slowCalls }) => slowCalls > 0);
