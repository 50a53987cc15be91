import type { LinkRequest, SignIn } from '@footprint/core/contract/accounts';
import { mailTexts } from '@footprint/core/i18n/mail';
import { translators } from '@footprint/core/i18n/text';
import { instantIn, MINUTE_MS, now } from '../clock';
import { inTransaction } from '../db/transactions';
import { logFailure } from '../log';
import { Refusal } from '../refusal';
import { newUser, signInAs } from './accounts';
import type { Backend } from './backend';
import { newToken, sha256 } from './secrets';
import { endSessionsOf } from './sessions';

const LINK_LIFE_MS = 15 * MINUTE_MS;

/** Does the same whether or not the address has an account, so that asking reveals nothing. */
export const sendLink = async ({ db, mailer, settings }: Backend, { email, locale }: LinkRequest): Promise<void> => {
  const account = await db.selectFrom('users').select('locale').where('email', '=', email).executeTakeFirst();
  const token = newToken();
  const link = {
    tokenHash: sha256(token),
    email,
    locale: locale ?? account?.locale ?? 'th',
    expiresAt: instantIn(LINK_LIFE_MS),
  };
  await db.insertInto('links').values(link).execute();
  const t = translators[link.locale];
  const text = t(mailTexts.signInBody, {
    // A browser never sends a fragment, so the token stays out of every proxy's log.
    webLink: `${settings.PUBLIC_URL.replace(/\/+$/, '')}/link#token=${token}`,
    appLink: `carbonfootprint://link?token=${token}`,
  });
  await mailer.send({ to: email, subject: t(mailTexts.signInSubject), text }).catch((error: Error) => {
    // A spam filter's refusal may quote the link.
    logFailure('Sending mail', error.message.replaceAll(token, '…'));
    throw new Refusal('mail_failed');
  });
};

/** Signs in, and makes the account if the address has none. */
export const redeemLink = ({ db }: Backend, token: string): Promise<SignIn> =>
  inTransaction(db, async (tx) => {
    const link = await tx
      .deleteFrom('links')
      .where('tokenHash', '=', sha256(token))
      .where('expiresAt', '>', now())
      .returning(['email', 'locale'])
      .executeTakeFirstOrThrow(() => new Refusal('link_invalid'));
    const user = await tx
      .insertInto('users')
      .values(newUser(link))
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: link.email }))
      .returning(['id', 'provedAt'])
      .executeTakeFirstOrThrow();
    if (user.provedAt === null) {
      // Anyone could have signed up with this address before its holder came.
      await tx.updateTable('users').set({ provedAt: now(), passwordHash: null }).where('id', '=', user.id).execute();
      await endSessionsOf(tx, user.id);
    }
    return signInAs(tx, user.id);
  });
