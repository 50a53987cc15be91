import {
  linkSentSchema,
  meSchema,
  signInSchema,
  type Me,
  type Organization,
  type Role,
  type User,
} from '@footprint/core/contract/accounts';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { api, setBearer } from '@/lib/api';
import { storage } from '@/lib/storage';
import { forgetToken, readToken, writeToken } from '@/lib/token';
import { Disk, parseRow } from './device/disk';
import { saysTheSame } from './device/records';
import { restoreLanguage, useLanguage } from './language';
import { running, startSync, stopSync, useSync } from './sync';
import { unsentWork } from './unsentWork';

type Session = {
  status: 'loading' | 'signedOut' | 'signedIn';
  user: User | null;
  organization: Organization | null;
  role: Role | null;
  /** Whose sign-in the server ended. Her unsent edits wait on the device until she signs in again. */
  expiredEmail: string | null;
};

const SIGNED_OUT: Session = { status: 'signedOut', user: null, organization: null, role: null, expiredEmail: null };
const ME_ROW = 'me';
const LOGOUT_TIMEOUT_MS = 3000;

// The token is kept with its user's id, so that it can never be paired with another user's queue.
const credentialSchema = z.object({ userId: z.string(), token: z.string() });

export const useSession = create<Session>(() => ({ ...SIGNED_OUT, status: 'loading' }));

const leave = (expiredEmail: string | null): Promise<void> => {
  setBearer(null);
  useSession.setState({ ...SIGNED_OUT, expiredEmail });
  stopSync();
  return forgetToken();
};

const remember = (me: Me): Promise<boolean> => running().device.disk.write([[ME_ROW, JSON.stringify(me)]]);

/** The account's language is that of its mail. A device where none was chosen takes the account's. */
const shareLanguage = async ({ locale: accountLocale }: User): Promise<void> => {
  const { locale, chosenHere } = useLanguage.getState();
  if (!chosenHere) useLanguage.setState({ locale: accountLocale });
  // The next refresh tries again.
  else if (locale !== accountLocale) await api.patch('/me', { locale }).catch(() => {});
};

let latestRefresh = 0;
let appliedRefresh = 0;

/** Asks the server who the user is now. Call it after changing the profile or the organization. */
export const refreshSession = async (): Promise<void> => {
  const { device, scheduler } = running();
  const turn = ++latestRefresh;
  const me = meSchema.parse((await api.get('/me')).data);
  const before = useSession.getState();
  if (useSync.getState().running?.device !== device) return;
  // An answer that was asked for earlier may predate a change.
  if (turn < appliedRefresh) return;
  appliedRefresh = turn;
  void shareLanguage(me.user);
  if (saysTheSame(me, before)) return;
  device.setMember(me);
  useSession.setState(me);
  if (me.organization?.id !== before.organization?.id) scheduler.wake();
  await remember(me);
};

const enter = async (token: string, me: Me): Promise<void> => {
  stopSync();
  setBearer({ token, onExpired: () => void leave(me.user.email) });
  await startSync(me, refreshSession);
  if (!useLanguage.getState().chosenHere) useLanguage.setState({ locale: me.user.locale });
  useSession.setState({ ...me, status: 'signedIn', expiredEmail: null });
};

const authenticate = async (path: string, body: object): Promise<void> => {
  const { token, ...me } = signInSchema.parse((await api.post(path, body)).data);
  await writeToken(JSON.stringify({ userId: me.user.id, token }));
  await enter(token, me);
  await remember(me);
};

/** Opens the app from the disk alone. The server is asked afterwards. */
export const restoreSession = async (): Promise<void> => {
  try {
    const [stored] = await Promise.all([readToken(), restoreLanguage()]);
    const credential = parseRow(credentialSchema, stored);
    // The iOS keychain outlives the app, so a token may be all that is left.
    const me = credential && parseRow(meSchema, (await new Disk(storage, credential.userId).read(ME_ROW)).get(ME_ROW));
    if (me) await enter(credential.token, me);
  } finally {
    if (useSession.getState().status === 'loading') useSession.setState(SIGNED_OUT);
  }
};

type Credentials = { email: string; password: string };

export const signIn = (credentials: Credentials): Promise<void> => authenticate('/auth/login', credentials);

export const signUp = (account: Credentials & { displayName?: string }): Promise<void> =>
  authenticate('/auth/signup', { ...account, locale: useLanguage.getState().locale });

export const requestLink = async (email: string): Promise<z.infer<typeof linkSentSchema>> =>
  linkSentSchema.parse((await api.post('/auth/link', { email, locale: useLanguage.getState().locale })).data);

export const redeemLink = (token: string): Promise<void> => authenticate('/auth/link/redeem', { token });

/** How many edits and uploads signing out would lose. */
export const countUnsent = async (): Promise<number> => {
  const { outbox, member } = running().device.workspace;
  const counts = await Promise.all([
    outbox.countUnsent(),
    ...[...unsentWork].map((work) => work.count(member.user.id)),
  ]);
  return counts.reduce((total, count) => total + count);
};

const clearDeviceAfter = async (call: () => Promise<unknown>): Promise<void> => {
  const { disk, workspace } = running().device;
  await call();
  await Promise.all([
    leave(null),
    disk.erase(),
    ...[...unsentWork].map((work) => work.clear(workspace.member.user.id)),
  ]);
};

/** Works offline too: the token cannot be revoked then, but it leaves the device with everything else. */
export const signOut = (): Promise<void> =>
  clearDeviceAfter(() => api.post('/auth/logout', undefined, { timeout: LOGOUT_TIMEOUT_MS }).catch(() => {}));

export const deleteAccount = (): Promise<void> => clearDeviceAfter(() => api.delete('/me'));
