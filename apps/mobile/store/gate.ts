import { useSession } from './session';

/** Where this user belongs: the first screen of the only part of the app that is open to her. */
export const useGate = (): '/' | '/setup' | '/sign-in' =>
  useSession(({ user, organization }) => {
    if (!user) return '/sign-in';
    return organization ? '/' : '/setup';
  });
