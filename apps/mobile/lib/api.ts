import type { AxiosError, InternalAxiosRequestConfig } from 'axios';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createHttp } from './http';
import { network } from './network';
import type { RequestError } from './requestError';

const SLOW_AFTER_MS = 1000;

const serverOrigin = (): string => {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
  if (Platform.OS === 'web') return __DEV__ ? `http://${location.hostname}:3000` : location.origin;
  // In development the server runs on the computer that serves the bundle.
  return `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'}:3000`;
};

export const api = createHttp({ baseURL: `${serverOrigin()}/api/v1` });

let bearer: { token: string; onExpired: () => void } | null = null;

export const setBearer = (next: typeof bearer): void => {
  bearer = next;
};

const authHeaders = (): Record<string, string> => (bearer ? { Authorization: `Bearer ${bearer.token}` } : {});

const countSlow = (change: number): void => network.setState(({ slowCalls }) => ({ slowCalls: slowCalls + change }));

const stopwatches = new WeakMap<InternalAxiosRequestConfig, () => void>();

api.interceptors.request.use(
  (config) => {
    config.headers.set(authHeaders());
    let slow = false;
    const timer = setTimeout(() => {
      slow = true;
      countSlow(1);
    }, SLOW_AFTER_MS);
    stopwatches.set(config, () => (slow ? countSlow(-1) : clearTimeout(timer)));
    return config;
  },
  null,
  // Takes the token at the moment of the call, so that no call is sent as whoever signs in next.
  { synchronous: true },
);

api.interceptors.response.use(
  (response) => {
    stopwatches.get(response.config)?.();
    network.setState({ reachable: true });
    return response;
  },
  (error: RequestError) => {
    const { config } = error.cause as AxiosError;
    if (config) stopwatches.get(config)?.();
    network.setState({ reachable: error.code !== 'unreachable' && error.code !== 'timeout' });
    const sentAsCurrentUser = config?.headers.Authorization === authHeaders().Authorization;
    if (error.code === 'unauthenticated' && sentAsCurrentUser) bearer?.onExpired();
    throw error;
  },
);
