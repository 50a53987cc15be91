import { expect, test } from 'vitest';
import { inventoryOf } from '../../test/inventory';
import { finalizeBlocker, transition } from './status';

const blockerOf = (entries, options) => {
  const blocker = finalizeBlocker(inventoryOf(entries, options));
  return blocker && [blocker.code, ...blocker.cards.map((card) => card.key)];
};
const power = (quantity, more) => ({ factorId: 'electricity', quantity, ...more });

test('0 may be finalized, and so may a blank entry beside a filled one', () => {
  expect(blockerOf([power('0'), power(null)])).toBeNull();
});

test('an empty source blocks finalizing and is named', () => {
  expect(blockerOf([power('1'), { factorId: 'taxi' }])).toEqual(['empty_sources', 'taxi']);
});

test('a hidden Scope 3 source neither blocks nor counts as a source, and nor does a memo', () => {
  const taxi = { factorId: 'taxi' };
  expect(blockerOf([power('1'), taxi], { scopeMode: '12' })).toBeNull();
  expect(blockerOf([taxi, { factorId: 'memo_own_solar', quantity: '1' }], { scopeMode: '12' })).toEqual(['no_sources']);
});

test('a source that follows the electricity is never empty', () => {
  expect(blockerOf([power('1'), { factorId: 'electricity_upstream' }])).toBeNull();
});

test('a bill that a change of period left outside blocks finalizing', () => {
  const december = power('1', { from: '2025-12-01', to: '2025-12-31' });
  expect(blockerOf([december])).toEqual(['entries_outside_period', 'electricity']);
});

test.each([
  ['draft', 'finalize', { status: 'finalized' }],
  ['finalized', 'reopen', { status: 'draft' }],
  ['finalized', 'order', { status: 'offset_pending' }],
  ['offset_pending', 'pay', { status: 'offset' }],
  ['offset_pending', 'fail', { status: 'finalized' }],
  ['draft', 'order', { refused: 'not_finalized' }],
  ['finalized', 'finalize', { refused: 'not_draft' }],
  ['offset_pending', 'reopen', { refused: 'order_pending' }],
  ['offset', 'reopen', { refused: 'order_paid' }],
  ['offset', 'delete', { refused: 'order_paid' }],
])('%s on %s', (status, event, outcome) => {
  expect(transition(status, event)).toEqual(outcome);
});
