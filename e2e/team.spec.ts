import { electricity, finalize, newDraft, signUp } from '../apps/api/test/client';
import { entriesPage } from './support/entries';
import { expect, openAs, test } from './support/fixtures';
import { expectAccessible } from './support/screens';

test('an invited colleague joins, edits a draft and sees no Offset button', async ({
  page,
  owner,
  server,
  newDevice,
}) => {
  const draft = await newDraft(owner, [electricity('1000')], { scopeMode: '12' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, owner, '/team');
  await page.getByRole('button', { name: 'Invite a colleague' }).click();
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByRole('status')).toContainText('Code copied');
  const code = await page.evaluate(() => navigator.clipboard.readText());
  await expectAccessible(page);

  const colleague = await newDevice();
  await openAs(colleague, await signUp(server.url, 'Malee'));
  await colleague.getByRole('button', { name: 'I have an invite code' }).click();
  await colleague.getByRole('textbox', { name: 'Invite code' }).fill(` ${code.toLowerCase()} `);
  await colleague.getByRole('button', { name: 'Join' }).click();
  await colleague.getByRole('tab', { name: 'Team' }).click();
  await expect(colleague.getByText('Malee (you)')).toBeVisible();
  await expect(colleague.getByRole('button', { name: /Invite|Remove/ })).toHaveCount(0);

  await colleague.goto(`/assessment/${draft.id}/entries`);
  await entriesPage(colleague).typeTotal('electricity', '2,000');
  await expect.poll(async () => (await owner.ok('GET', draft.path)).totalKg).toBe('1000');
  await finalize(owner, draft.path);
  await colleague.goto(`/assessment/${draft.id}/review`);
  await expect(colleague.getByText('Finalized').first()).toBeVisible();
  await expect(colleague.getByRole('button', { name: /^Offset|Reopen/ })).toHaveCount(0);

  await page.getByRole('button', { name: 'Remove Malee' }).click();
  await expect(page.getByText(code)).toBeHidden();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Remove Malee' })).toBeHidden();
  await colleague.reload();
  await expect(colleague.getByRole('heading', { name: 'Your organization' })).toBeVisible();

  await page.goto(`/assessment/${draft.id}/review`);
  await expect(page.getByRole('button', { name: /^Offset/ })).toBeVisible();
});

test('a revoked code is refused with the reason, and inviting needs a connection', async ({
  page,
  owner,
  server,
  newDevice,
}) => {
  const { code } = await owner.ok('POST', '/invites');
  await openAs(page, owner, '/team');
  await page.getByRole('button', { name: 'Revoke' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByRole('heading', { name: 'Pending invites' })).toBeHidden();
  await page.context().setOffline(true);
  await expect(page.getByText('Managing the team needs a connection.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Invite a colleague' })).toBeDisabled();

  const late = await newDevice();
  await openAs(late, await signUp(server.url), '/join');
  await late.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await late.keyboard.press('Enter');
  await expect(late.getByRole('alert')).toContainText('This invite was revoked.');
  await expectAccessible(late);
});
