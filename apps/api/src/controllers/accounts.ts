import {
  linkRedeemSchema,
  linkRequestSchema,
  linkSentSchema,
  loginSchema,
  meSchema,
  profilePatchSchema,
  signInSchema,
  signupSchema,
} from '@footprint/core/contract/accounts';
import { deleteAccount, logIn, readMe, signUp, updateProfile } from '../services/accounts';
import { redeemLink, sendLink } from '../services/links';
import { endSession } from '../services/sessions';
import { controller } from './controller';

export const signup = controller(
  { summary: 'Create an account and sign in', body: signupSchema, reply: signInSchema },
  ({ backend, body }) => signUp(backend, body),
);

export const login = controller(
  { summary: 'Sign in with a password', body: loginSchema, reply: signInSchema },
  ({ backend, body }) => logIn(backend, body),
);

export const requestLink = controller(
  { summary: 'Mail a sign-in link', body: linkRequestSchema, reply: linkSentSchema, status: 202 },
  async ({ backend, body }) => {
    await sendLink(backend, body);
    return { delivery: backend.mailer.delivery };
  },
);

export const redeem = controller(
  { summary: 'Sign in with a mailed link’s token, once', body: linkRedeemSchema, reply: signInSchema },
  ({ backend, body }) => redeemLink(backend, body.token),
);

export const logout = controller({ summary: 'Revoke this token' }, ({ backend, actor }) => endSession(backend, actor));

export const show = controller(
  { summary: 'The caller, with their organization and role', reply: meSchema },
  ({ backend, actor }) => readMe(backend, actor),
);

export const update = controller(
  { summary: 'Change the name, language or password', body: profilePatchSchema, reply: meSchema },
  ({ backend, actor, body }) => updateProfile(backend, actor, body),
);

export const remove = controller({ summary: 'Delete the account; its entries stay' }, ({ backend, actor }) =>
  deleteAccount(backend, actor),
);
