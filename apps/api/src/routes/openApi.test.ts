import { format, resolveConfig } from 'prettier';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { describeApi } from './openApi';

const FILE = fileURLToPath(new URL('../../../../docs/openapi.json', import.meta.url));

it('docs/openapi.json is current: rewrite it with `npx vitest run openApi --update`', async () => {
  const text = await format(JSON.stringify(describeApi()), { ...(await resolveConfig(FILE)), filepath: FILE });
  await expect(text).toMatchFileSnapshot(FILE);
});
