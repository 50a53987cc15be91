import type { Request, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { MINUTE_MS } from '../clock';
import { Refusal } from '../refusal';
import { countAttempt, forgetAttempts, uncountAttempt } from '../services/attempts';
import type { Guard } from './guards';

const WINDOW_MS = 15 * MINUTE_MS;

const SUBJECTS = {
  address: (request: Request) => ipKeyGenerator(request.ip ?? ''),
  email: ({ body }: Request) => (typeof body?.email === 'string' ? body.email.trim().toLowerCase() : ''),
  user: (_request: Request, response: Response) => response.locals.actor.userId,
};

type Allowance = {
  limit: number;
  per: (keyof typeof SUBJECTS)[];
  counts: 'failures' | 'all';
  skip?: (request: Request) => boolean;
};

/** Allowances are tried in order. Put the narrowest first, so that one guesser cannot use up the whole office's. */
const limited =
  (name: string, ...allowances: Allowance[]): Guard =>
  (backend) =>
    allowances.map(({ limit, per, counts, skip = () => false }) =>
      rateLimit({
        windowMs: WINDOW_MS,
        limit,
        skip,
        skipSuccessfulRequests: counts === 'failures',
        // A value that fails validation is no guess.
        requestWasSuccessful: (_request, { statusCode }) => statusCode < 400 || statusCode === 422,
        keyGenerator: (request, response) =>
          [name, ...per.map((subject) => `${subject}=${SUBJECTS[subject](request, response)}`)].join(' '),
        store: {
          increment: async (key) => {
            const { hits, resetAt } = await countAttempt(backend, key, WINDOW_MS);
            return { totalHits: hits, resetTime: new Date(resetAt) };
          },
          decrement: (key) => uncountAttempt(backend, key),
          resetKey: (key) => forgetAttempts(backend, key),
        },
        handler: (_request, _response, next) => next(new Refusal('rate_limited')),
      }),
    );

export const signupLimit = limited('signup', { limit: 2000, per: ['address'], counts: 'all' });

export const loginLimit = limited(
  'login',
  { limit: 10, per: ['email', 'address'], counts: 'failures' },
  { limit: 50, per: ['email'], counts: 'failures' },
  { limit: 150, per: ['address'], counts: 'failures' },
);

export const linkLimit = limited(
  'link',
  { limit: 10, per: ['email'], counts: 'all' },
  { limit: 600, per: ['address'], counts: 'all' },
);

export const redeemLimit = limited('redeem', { limit: 150, per: ['address'], counts: 'failures' });

export const passwordChangeLimit = limited('password', {
  limit: 10,
  per: ['user'],
  counts: 'failures',
  skip: ({ body }) => body?.password === undefined,
});

export const joinLimit = limited(
  'join',
  { limit: 10, per: ['user'], counts: 'failures' },
  { limit: 150, per: ['address'], counts: 'failures' },
);
