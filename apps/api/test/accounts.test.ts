import { signInSchema } from '@footprint/core/contract/accounts';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { clientOf, electricity, newDraft, newMember, newOwner, outcomeOf, PASSWORD, signUp } from './client';
import { withDatabase } from './server';
import { everythingStored, PAST, useApi } from './support';

const api = useApi();
const logIn = (email: string, password = PASSWORD) =>
  clientOf(api.url).send('POST', '/auth/login', { email, password });

it('ignores the case of an address and the spaces around it', async () => {
  const created = await clientOf(api.url).ok('POST', '/auth/signup', {
    email: ' Malee@Example.COM ',
    password: PASSWORD,
  });
  expect(signInSchema.parse(created)).toEqual(created);
  expect(created).toMatchObject({ user: { email: 'malee@example.com', displayName: 'malee' }, organization: null });
  expect((await logIn('MALEE@example.com')).body.user.id).toBe(created.user.id);
  const again = await clientOf(api.url).send('POST', '/auth/signup', {
    email: 'malee@example.com',
    password: PASSWORD,
  });
  expect(outcomeOf(again)).toBe('409 email_taken');
});

it('answers a wrong password and an unknown address alike', async () => {
  const { email } = await signUp(api.url);
  const wrong = await logIn(email, 'not the password');
  expect(outcomeOf(wrong)).toBe('401 wrong_credentials');
  expect((await logIn('nobody@example.com')).body).toEqual(wrong.body);
});

it('takes a Thai password however the keyboard spells sara am', async () => {
  const email = 'nam@example.com';
  await clientOf(api.url).ok('POST', '/auth/signup', { email, password: 'รหัสผ่านประจ\u0e33' });
  expect((await logIn(email, 'รหัสผ่านประจ\u0e4d\u0e32')).status).toBe(200);
});

it('stores passwords as argon2id, and tokens only hashed', async () => {
  const { token } = await signUp(api.url);
  const stored = await everythingStored(api.env);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(token);
});

it('signs out one device and leaves the other', async () => {
  const phone = await signUp(api.url);
  const laptop = clientOf(api.url, (await logIn(phone.email)).body.token);
  await phone.ok('POST', '/auth/logout');
  expect(outcomeOf(await phone.send('GET', '/me'))).toBe('401 unauthenticated');
  expect((await laptop.send('GET', '/me')).status).toBe(200);
});

it('renews a session that is used, and ends one left idle', async () => {
  const user = await signUp(api.url);
  const expireAt = (expiresAt: string) =>
    withDatabase(api.env, (db) =>
      db.updateTable('sessions').set({ expiresAt }).where('userId', '=', user.userId).execute(),
    );
  const soon = new Date(Date.now() + 60_000).toISOString();
  await expireAt(soon);
  await user.ok('GET', '/me');
  expect(await everythingStored(api.env)).not.toContain(soon);
  await expireAt(PAST);
  expect((await user.send('GET', '/me')).status).toBe(401);
});

it('changes a password only with the current one, and ends the other sign-ins', async () => {
  const phone = await signUp(api.url);
  const laptop = clientOf(api.url, (await logIn(phone.email)).body.token);
  const password = 'another long one';
  expect(outcomeOf(await phone.send('PATCH', '/me', { password }))).toBe('403 wrong_password');
  await phone.ok('PATCH', '/me', { password, currentPassword: PASSWORD });
  expect((await phone.send('GET', '/me')).status).toBe(200);
  expect((await laptop.send('GET', '/me')).status).toBe(401);
  expect((await logIn(phone.email)).status).toBe(401);
  expect((await logIn(phone.email, password)).status).toBe(200);
});

it('changes the profile and nothing else that a client sends', async () => {
  const user = await signUp(api.url);
  const me = await user.ok('PATCH', '/me', { displayName: 'มาลี', locale: 'en', email: 'x@example.com', role: 'owner' });
  expect(me).toMatchObject({
    user: { displayName: 'มาลี', locale: 'en', email: user.email, hasPassword: true },
    role: null,
  });
});

it('keeps a deleted account’s entries, with no name', async () => {
  const owner = await newOwner(api.url);
  const member = await newMember(owner, 'Leaving Soon');
  const { path } = await newDraft(owner);
  await member.ok('PUT', `${path}/entries/${randomUUID()}`, electricity('100'));
  await member.ok('DELETE', '/me');
  expect(await owner.ok('GET', path)).toMatchObject({ totalKg: '50', entries: [{ editedByName: null }] });
  expect((await member.send('GET', '/me')).status).toBe(401);
  expect(await everythingStored(api.env)).not.toMatch(new RegExp(`Leaving Soon|${member.email}`));
});

it('makes an owner delete the organization before leaving or deleting the account', async () => {
  const owner = await newOwner(api.url);
  for (const path of ['/me', `/orgs/${owner.orgId}/members/${owner.userId}`]) {
    expect(outcomeOf(await owner.send('DELETE', path))).toBe('409 owner_must_delete_organization');
  }
  await owner.ok('DELETE', `/orgs/${owner.orgId}`);
  expect(outcomeOf(await owner.send('DELETE', '/me'))).toBe('204');
});
