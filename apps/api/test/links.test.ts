import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { clientOf, outcomeOf, PASSWORD, signUp } from './client';
import { startApi, withDatabase } from './server';
import { everythingStored, latestMail, PAST, tokenIn, useApi } from './support';

const api = useApi();
const ask = async (email: string) => {
  await clientOf(api.url).ok('POST', '/auth/link', { email });
  return tokenIn(await latestMail(api.env));
};
const redeem = (token: string) => clientOf(api.url).send('POST', '/auth/link/redeem', { token });

/** A server whose mail goes to a real SMTP server on loopback, which answers each mail with `reply`. */
const startWithSmtp = async (reply) => {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onData: async (stream, _session, done) => done(reply(await simpleParser(stream))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://office:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  const server = await startApi({ SMTP_URL, PUBLIC_URL: 'https://footprint.example/' });
  onTestFinished(async () => {
    await server.stop();
    await new Promise((resolve) => smtp.close(resolve));
  });
  return clientOf(server.url);
};

it('mails a link in Thai through an SMTP server, and signs in with it', async () => {
  const received = [];
  const visitor = await startWithSmtp((mail) => void received.push(mail));
  const asked = await visitor.send('POST', '/auth/link', { email: 'Malee@example.com', locale: 'th' });
  expect(asked).toMatchObject({ status: 202, body: { delivery: 'smtp' } });
  const [mail] = received;
  const token = tokenIn(mail.text);
  expect([mail.to.text, mail.from.text]).toEqual(['malee@example.com', 'no-reply@footprint.example']);
  expect(mail.subject).toContain('เข้าสู่ระบบ');
  expect(mail.text).toContain(`https://footprint.example/link#token=${token}`);
  expect(mail.text).toContain(`carbonfootprint://link?token=${token}`);
  const { user } = await visitor.ok('POST', '/auth/link/redeem', { token });
  expect(user).toMatchObject({ email: 'malee@example.com', hasPassword: false });
});

it('says so when the mail is refused, and logs no link even if the refusal quotes it', async () => {
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => logged.mockRestore());
  let token = '';
  const visitor = await startWithSmtp((mail) => new Error(`Spam: ${(token = tokenIn(mail.text))}`));
  expect(outcomeOf(await visitor.send('POST', '/auth/link', { email: 'a@example.com' }))).toBe('503 mail_failed');
  expect(logged.mock.calls.join()).toContain('Spam');
  expect(logged.mock.calls.join()).not.toContain(token);
});

it('never reveals whether an address has an account', async () => {
  for (const email of [(await signUp(api.url)).email, 'unknown@example.com']) {
    const { status, body } = await clientOf(api.url).send('POST', '/auth/link', { email });
    expect([status, body]).toEqual([202, { delivery: 'outbox' }]);
  }
});

it('stores a link hashed, and takes it once', async () => {
  const token = await ask('once@example.com');
  expect(await everythingStored(api.env)).not.toContain(token);
  expect((await redeem(token)).status).toBe(200);
  expect(outcomeOf(await redeem(token))).toBe('401 link_invalid');
});

it('lets a link lapse after 15 minutes', async () => {
  const token = await ask('late@example.com');
  await withDatabase(api.env, async (db) => {
    const link = await db
      .selectFrom('links')
      .selectAll()
      .where('email', '=', 'late@example.com')
      .executeTakeFirstOrThrow();
    expect(Math.round((Date.parse(link.expiresAt) - Date.now()) / 60_000)).toBe(15);
    await db.updateTable('links').set({ expiresAt: PAST }).execute();
  });
  expect(outcomeOf(await redeem(token))).toBe('401 link_invalid');
});

it('shuts out whoever signed up with the address before it was proved, and only the first time', async () => {
  const squatter = await signUp(api.url);
  const logIn = () => clientOf(api.url).send('POST', '/auth/login', { email: squatter.email, password: PASSWORD });
  const { body } = await redeem(await ask(squatter.email));
  expect(body.user).toMatchObject({ id: squatter.userId, hasPassword: false });
  expect((await squatter.send('GET', '/me')).status).toBe(401);
  expect((await logIn()).status).toBe(401);

  const holder = clientOf(api.url, body.token);
  await holder.ok('PATCH', '/me', { password: PASSWORD });
  await redeem(await ask(squatter.email));
  expect((await holder.send('GET', '/me')).status).toBe(200);
  expect((await logIn()).status).toBe(200);
});
