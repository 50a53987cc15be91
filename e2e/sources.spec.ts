import { electricity, newDraft, newMember, stamp } from '../apps/api/test/client';
import { entriesPage } from './support/entries';
import { expect, openAs, test } from './support/fixtures';
import { expectAccessible } from './support/screens';
import { stepPeriod } from './support/stepPeriod';
import { stepSources } from './support/stepSources';

const selected = (owner, path: string) => async () =>
  (await owner.ok('GET', path)).entries.map(({ factorId }) => factorId).sort();

test('with Scopes 1 and 2, no Scope 3 source is asked about, listed, found or suggested', async ({ page, owner }) => {
  const step = stepSources(page);
  await openAs(page, owner, '/assessment/new');
  await stepPeriod(page).complete({ scopeMode: '12' });
  await expect(step.question('electricity')).toBeVisible();
  await expect(step.question('flights')).toHaveCount(0);
  await expect(step.next).toBeDisabled();

  await step.suggest.click();
  await expect(step.row('electricity')).toBeChecked();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Scope 1', 'Scope 2']);
  await expect(page.getByTestId('footer-figure')).toHaveText('2 sources');
  await step.search.fill('flight');
  await expect(page.getByText('That is in Scope 3')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('the questions and the checklist are two views of one selection', async ({ page, owner }) => {
  const { id, path } = await newDraft(owner);
  const step = stepSources(page);
  await openAs(page, await newMember(owner), `/assessment/${id}/sources`);
  await step.yes('upstream');
  await step.yes('vehicles', 'ours', 'diesel_b7_road');
  await step.option('refrigerant', 'unsure').click();
  await expect(step.question('refrigerant')).toContainText('ask whoever services them');
  await expectAccessible(page);

  await step.show('checklist');
  await expect(step.row('upstream_diesel')).toBeChecked();
  await expect(step.row('gasohol_e20_road')).toHaveCount(0);
  await page.getByRole('button', { name: 'Fuel for your vehicles' }).click();
  await step.row('gasohol_e20_road').click();
  await step.row('diesel_b7_road').click();
  await step.search.fill('แท็กซี่');
  await step.row('taxi').click();
  await page.getByRole('checkbox', { name: 'Coming to work' }).click();
  await page.getByRole('checkbox', { name: 'Work trips' }).click();
  await expectAccessible(page);

  await step.show('questions');
  await expect(step.choice('vehicles', 'gasohol_e20_road')).toBeChecked();
  await expect(step.choice('commuting', 'taxi:s3_cat07')).toBeChecked();
  await expect.poll(selected(owner, path)).toEqual(['gasohol_e20_road', 'taxi', 'upstream_gasoline']);
});

test('No never deletes a figure unasked, and takes her own reason', async ({ page, owner }) => {
  const septic = { factorId: 'septic_tank', quantity: '6125', unit: 'person-day', updatedAt: stamp() };
  const { id, path } = await newDraft(owner, [septic]);
  const step = stepSources(page);
  await openAs(page, owner, `/assessment/${id}/sources?question=septic`);
  await expect(step.question('septic')).toBeInViewport({ ratio: 0.99 });

  await step.option('septic', 'no').click();
  await page.getByRole('button', { name: 'Keep it' }).click();
  await expect(step.option('septic', 'yes')).toBeChecked();

  await step.option('septic', 'no').click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await page.getByRole('button', { name: 'Give another reason' }).click();
  await page.getByRole('textbox', { name: 'Reason for the report' }).fill('We are on the city sewer.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => owner.ok('GET', path))
    .toMatchObject({ entries: [], answers: [{ id: 'septic', value: 'no', reason: 'We are on the city sewer.' }] });
});

test('Suggest marks what it ticks, drops unknown ids, and says when it cannot help', async ({ page, owner }) => {
  const { id, path } = await newDraft(owner);
  const step = stepSources(page);
  await openAs(page, owner, `/assessment/${id}/sources`);
  await step.yes('paper');

  const failure = { error: { code: 'server_error', message: '' } };
  await page.route('**/ai/suggest', (route) => route.fulfill({ status: 500, json: failure }), { times: 1 });
  await step.suggest.click();
  await expect(page.getByRole('alert')).toContainText('No suggestions came.');

  const asked = page.waitForRequest('**/ai/suggest');
  await page.route('**/ai/suggest', (route) => route.fulfill({ json: { factorIds: ['unicorn', 'electricity'] } }));
  await step.suggest.click();
  expect((await asked).postDataJSON()).toEqual({ sector: 'office', employeeCount: 12 });
  await expect(step.row('electricity')).toContainText('Suggested');
  await expect(step.row('paper_office')).toBeChecked();
  await expect(step.row('paper_office')).not.toContainText('Suggested');
  await expect.poll(selected(owner, path)).toEqual(['electricity', 'paper_office']);

  await page.context().setOffline(true);
  await expect(step.suggest).toBeDisabled();
  await expect(page.getByText('Suggest needs a connection.')).toBeVisible();
  await step.tick('septic_tank');
});

test('a Not sure comes back at Review, which leads to its question', async ({ page, owner }) => {
  const { id } = await newDraft(owner, [electricity('100000')], { scopeMode: '12' });
  const step = stepSources(page);
  await openAs(page, owner, `/assessment/${id}/sources`);
  await step.option('extinguishers', 'unsure').click();
  await step.next.click();
  await entriesPage(page).review();
  await page.getByRole('button', { name: 'Still to answer: Was a fire extinguisher' }).click();
  await expect(page.getByRole('dialog')).toContainText('Ask the safety officer');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /answer/i })
    .click();
  await expect(step.option('extinguishers', 'unsure')).toBeInViewport();
});
