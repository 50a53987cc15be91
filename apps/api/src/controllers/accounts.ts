import {
  loginSchema,
  meSchema,
  profilePatchSchema,
  signInSchema,
  signupSchema,
} from '@footprint/core/contract/accounts';
import { deleteAccount, logIn, readMe, signUp, updateProfile } from '../services/accounts';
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
