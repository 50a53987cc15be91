import { expect, it } from 'vitest';
import { clientOf, newOwner, outcomeOf, PASSWORD, signUp } from './client';
import { withDatabase } from './server';
import { PAST, tally, times, useApi } from './support';

const direct = useApi();
const proxied = useApi({ TRUST_PROXY: '1' });

// Addresses from the ranges kept for documentation. They are only ever text in a header.
const logIn = async ({ url }, email: string, password: string, address = '192.0.2.1') =>
  outcomeOf(
    await clientOf(url, undefined, { 'x-forwarded-for': address }).send('POST', '/auth/login', { email, password }),
  );

it('stops a password guesser after ten tries, whatever address they claim, and lets the rest of the office in', async () => {
  const [victim, colleague] = await times(2, () => signUp(direct.url));
  const guesses = await times(200, (n) => logIn(direct, victim.email, `guess ${n}`, `192.0.2.${n}`));
  expect(tally(guesses)).toEqual({ '401 wrong_credentials': 10, '429 rate_limited': 190 });
  const right = await clientOf(direct.url).send('POST', '/auth/login', {
    email: victim.email.toUpperCase(),
    password: PASSWORD,
  });
  expect([right.status, Number(right.headers.get('retry-after')) > 0]).toEqual([429, true]);
  expect(await logIn(direct, colleague.email, PASSWORD)).toBe('200');

  await withDatabase(direct.env, (db) => db.updateTable('attempts').set({ resetAt: PAST }).execute());
  expect(await logIn(direct, victim.email, PASSWORD)).toBe('200');
});

it('does not count sign-ins that succeed', async () => {
  const { email } = await signUp(direct.url);
  for (let count = 0; count < 12; count++) expect(await logIn(direct, email, PASSWORD)).toBe('200');
});

it('tells clients apart behind a configured proxy, by the address that the proxy added', async () => {
  const { email } = await signUp(proxied.url);
  const guesses = await times(11, (n) => logIn(proxied, email, 'a guess', `192.0.2.${n}, 198.51.100.7`));
  expect(tally(guesses)).toEqual({ '401 wrong_credentials': 10, '429 rate_limited': 1 });
  expect(await logIn(proxied, email, PASSWORD, '203.0.113.9')).toBe('200');
});

it('stops a guesser of invite codes, and lets a colleague join', async () => {
  const owner = await newOwner(direct.url);
  const [guesser, colleague] = await times(2, () => signUp(direct.url));
  const { code } = await owner.ok('POST', '/invites');
  const guesses = await times(12, async () => outcomeOf(await guesser.send('POST', '/invites/ZZZZZZZZ/join')));
  expect(tally(guesses)).toEqual({ '404 invite_unknown': 10, '429 rate_limited': 2 });
  expect((await guesser.send('POST', `/invites/${code}/join`)).status).toBe(429);
  expect((await colleague.send('POST', `/invites/${code}/join`)).status).toBe(200);
});

it('stops guesses at the current password, and a flood of mail to one address', async () => {
  const user = await signUp(direct.url);
  const repeat = async (method: string, path: string, body: object) =>
    tally(await times(11, async () => outcomeOf(await user.send(method, path, body))));
  expect(await repeat('PATCH', '/me', { password: PASSWORD, currentPassword: 'a guess' })).toEqual({
    '403 wrong_password': 10,
    '429 rate_limited': 1,
  });
  expect(await repeat('POST', '/auth/link', { email: user.email })).toEqual({ '202': 10, '429 rate_limited': 1 });
});
