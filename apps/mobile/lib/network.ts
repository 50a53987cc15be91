import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

type Network = {
  /** The device has some connection. */
  connected: boolean;
  /** The last call got as far as our server. */
  reachable: boolean;
  /** Calls that have been waiting for over a second. */
  slowCalls: number;
};

export const network = createStore<Network>(() => ({ connected: true, reachable: true, slowCalls: 0 }));

// NetInfo's own probe asks Google, which says nothing about our server.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) => network.setState({ connected: isConnected !== false }));
