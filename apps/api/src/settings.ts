import { isIP } from 'node:net';
import { join } from 'node:path';
import * as z from 'zod/mini';

/** A mistake of the operator's, told in one line with no stack. */
export class StartupError extends Error {}

const wholeNumber = (least: number, most: number): z.ZodMiniType<number, string> => {
  const error = `a whole number from ${least} to ${most}`;
  return z
    .pipe(z.string().check(z.regex(/^\d+$/, error)), z.transform(Number))
    .check(z.gte(least, error), z.lte(most, error));
};

const isProxyAddress = (text: string): boolean => {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text.trim()) ?? [];
  const maxBits = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return ['loopback', 'linklocal', 'uniquelocal'].includes(text.trim()) || (+bits >= 1 && +bits <= maxBits);
};

const isHopCount = (text: string): boolean => /^\d$/.test(text);

const proxyField = z.pipe(
  z
    .string()
    .check(
      z.refine(
        (text) => isHopCount(text) || text.split(',').every(isProxyAddress),
        'a number of proxies, or their addresses or subnets separated by commas',
      ),
    ),
  z.transform((text) => (isHopCount(text) ? Number(text) : text)),
);

const settingsSchema = z.object({
  PORT: z._default(wholeNumber(0, 65_535), 3000),
  HOST: z._default(z.string(), '127.0.0.1'),
  DATA_DIR: z._default(z.string(), 'data'),
  DATABASE_URL: z.optional(z.string().check(z.regex(/^postgres(ql)?:\/\//, 'a postgres:// address'))),
  SMTP_URL: z.optional(z.url({ protocol: /^smtps?$/, hostname: /./, error: 'an smtp:// or smtps:// address' })),
  MAIL_FROM: z.optional(z.string().check(z.includes('@', 'an e-mail address'))),
  PUBLIC_URL: z.optional(z.url({ protocol: /^https?$/, error: 'an http:// or https:// address' })),
  TRUST_PROXY: z._default(proxyField, 0),
  AI_PROVIDER: z._default(z.enum(['local', 'fixed'], 'local or fixed'), 'local'),
  PRICE_THB_PER_TONNE: z._default(wholeNumber(1, 1_000_000), 200),
});

export type Settings = z.infer<typeof settingsSchema>;

export const filesFolder = ({ DATA_DIR }: Pick<Settings, 'DATA_DIR'>): string => join(DATA_DIR, 'files');

const MEANINGS: Record<keyof Settings, string> = {
  PORT: 'Port to listen on; 0 picks a free one',
  HOST: 'Address to listen on; 0.0.0.0 serves the whole network',
  DATA_DIR: 'Folder for the SQLite file, uploads, certificates and outbox',
  DATABASE_URL: 'A PostgreSQL server to use instead of SQLite',
  SMTP_URL: 'Where mail goes; without it, to the outbox folder',
  MAIL_FROM: 'Sender of the mail; without it, no-reply at the public host',
  PUBLIC_URL: 'The address in mailed links; without it, the listening address',
  TRUST_PROXY: 'How many reverse proxies stand in front, or their addresses',
  AI_PROVIDER: 'local, or fixed for the stand-ins that tests use',
  PRICE_THB_PER_TONNE: 'Price of one tonne of credits, in whole baht',
};

/** A blank value counts as unset. A bad one is never quoted, because addresses hold passwords. */
export const readSettings = (environment: Record<string, string | undefined>): Settings => {
  const given = Object.keys(MEANINGS).map((name) => [name, environment[name]?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new StartupError(`${String(issue?.path[0])} must be ${issue?.message}.`);
};

export const describeSettings = (): string => {
  const defaults = readSettings({});
  return (Object.keys(MEANINGS) as (keyof Settings)[])
    .map(
      (name) =>
        `  ${name.padEnd(21)}${MEANINGS[name]}${defaults[name] !== undefined ? ` (default ${defaults[name]})` : ''}`,
    )
    .join('\n');
};
