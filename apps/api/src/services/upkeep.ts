import { schedule } from 'node-cron';
import { now } from '../clock';
import { logFailure } from '../log';
import type { Backend } from './backend';
import { retryCertificates } from './certificates';
import { expireOrders } from './orders';
import { resumeCharges } from './payments';

const forgetExpired = async ({ db }: Backend): Promise<void> => {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('links').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('attempts').where('resetAt', '<=', now()).execute();
};

/** Each is safe to run in several processes at once. */
const CHORES = [expireOrders, resumeCharges, retryCertificates, forgetExpired];

/** Does the chores now and every minute. The function that it returns stops them, and waits for a round under way. */
export const startUpkeep = (backend: Backend): (() => Promise<void>) => {
  let round: Promise<void> | undefined;
  const doChores = async (): Promise<void> => {
    for (const chore of CHORES) await chore(backend).catch((error: unknown) => logFailure(chore.name, error));
    round = undefined;
  };
  const startRound = (): void => void (round ??= doChores());
  const task = schedule('* * * * *', startRound);
  startRound();
  return async () => {
    await task.destroy();
    await round;
  };
};
