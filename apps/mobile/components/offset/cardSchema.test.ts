import { expect, test } from 'vitest';
import { cardSchema } from './cardSchema';

const CARD = { number: '4242424242424242', expiry: '08/99', securityCode: '123' };

test.each([
  { number: ' 4242 4242 4242 4242 ' },
  { number: '4242-4242-4242-4242' },
  { number: '๔๒๔๒๔๒๔๒๔๒๔๒๔๒๔๒' },
  { expiry: '0899' },
  { expiry: '8 / 99' },
  { expiry: '08-2099' },
])('a card is read as people type it: %o', (typed) => {
  expect(cardSchema.parse({ ...CARD, ...typed })).toEqual({ ...CARD, expiry: '2099-08' });
});

test.each([
  [{ number: '4242' }, 'number'],
  [{ expiry: '13/99' }, 'expiry'],
  [{ expiry: '01/21' }, 'expired'],
  [{ securityCode: '12' }, 'securityCode'],
])('%o is refused', (typed, problem) => {
  expect(cardSchema.safeParse({ ...CARD, ...typed }).error?.issues).toMatchObject([{ message: problem }]);
});
