import { expect, test } from 'vitest';
import root from '../../../package.json' with { type: 'json' };
import api from '../package.json' with { type: 'json' };

test('the installable package brings everything that the server imports, but for the bundled core', () => {
  const { '@footprint/core': _bundled, ...imported } = api.dependencies;
  expect(root.dependencies).toEqual(imported);
});
