import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { configure, fireEvent, render, screen, within } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { api } from '@/lib/api';
import { queryClient } from '@/store/queries';
import { stopSync } from '@/store/sync';

configure({ asyncUtilTimeout: 20_000 });

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1)!);

const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

// Not renderRouter: it turns on fake timers, under which a real server's answer never arrives.
const open = (location: string) =>
  render(<ExpoRoot context={getMockContext(join(__dirname, '../app'))} location={location} />);

afterAll(() => {
  stopSync();
  queryClient.clear();
});

test('a newcomer takes the four steps to a finalized total on the real server', async () => {
  open('/');
  await press(/Create an account/);
  await screen.findByText('New account');
  await type('E-mail', `${randomUUID()}@example.com`);
  await type('Password', 'correct horse battery');
  await press('Sign up');

  await type('Organization name', 'Siam Test');
  await press(/^Sector/);
  await press('Office', 'radio');
  await type('Number of employees', '25');
  await press('Create organization');
  await press('New assessment');

  await type('From', '1/1/2568');
  await type('To', '31 Dec 2025');
  await press(/The essentials/, 'radio');
  await press('Next');

  await press('Checklist', 'tab');
  await type('Search sources', 'electricity');
  fireEvent.press((await screen.findAllByRole('checkbox', { name: /^Electricity/ }))[0]!);
  await screen.findByText('1 source');
  await press('Next');

  const quantity = within(await screen.findByTestId('card-electricity')).getAllByDisplayValue('')[0]!;
  fireEvent.changeText(quantity, '๘๔,๓๐๐');
  await screen.findByText(/^40\.04 tCO/);
  await press('Review');

  await press('Finalize');
  while (screen.queryByText('Leave it open')) await press('Leave it open');
  await press('Finalize now');
  await screen.findByText(/^Finalized by/);
  // 84,300 kWh at TGO's 0.4750 kg.
  expect((await api.get('/assessments')).data).toMatchObject([
    { status: 'finalized', periodStart: '2025-01-01', periodEnd: '2025-12-31', scopeMode: '12', totalKg: '40042.5' },
  ]);
});

test('a sign-in link that the server does not know is refused with the reason', async () => {
  open('/link?token=not-a-real-token');
  await press('Sign in here');
  expect(await screen.findByText(/This link has expired or was already used/)).toBeOnTheScreen();
});
